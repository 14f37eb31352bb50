import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import screenWakeLock from '../../src/native/screenWakeLock';

jest.mock('@sayem314/react-native-keep-awake', () => ({
    activateKeepAwake: jest.fn(),
    deactivateKeepAwake: jest.fn(),
}));

test('acquiring keeps the screen awake', () => {
    screenWakeLock.acquire();

    expect(activateKeepAwake).toHaveBeenCalledTimes(1);
});

test('releasing lets the screen sleep', () => {
    screenWakeLock.release();

    expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});
