import { NativeModules } from 'react-native';

const READ_METHODS = ['readSteps', 'readWorkouts', 'readSleep', 'readNutrition', 'readBodyMeasurements'];

const nativeModule = Object.fromEntries(
    ['connect', 'getAccess', ...READ_METHODS].map(name => [name, jest.fn()]),
);
NativeModules.HealthSource = nativeModule;

const healthSource = require('../../src/native/healthSource').default;

test('on iOS the provider is Apple Health', () => {
    expect(healthSource.provider).toBe('appleHealth');
});

test.each(['connect', 'getAccess'])('%s returns the access to the data group', async method => {
    nativeModule[method].mockImplementation(async dataGroup => (dataGroup === 'body' ? 'denied' : 'granted'));

    expect(await healthSource[method]('body')).toBe('denied');
});

test.each(READ_METHODS)('%s passes the range as two numbers', async method => {
    await healthSource[method]({ startTime: 1000, endTime: 2000 });

    expect(nativeModule[method]).toHaveBeenCalledWith(1000, 2000);
});
