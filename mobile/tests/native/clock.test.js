import { getTimeZone } from 'react-native-localize';
import clock from '../../src/native/clock';

jest.mock('react-native-localize', () => ({ getTimeZone: jest.fn() }));

test('the time zone is read from the platform on every call', () => {
    getTimeZone.mockReturnValueOnce('America/New_York').mockReturnValueOnce('America/Los_Angeles');

    expect([clock.getTimezone(), clock.getTimezone()]).toEqual(['America/New_York', 'America/Los_Angeles']);
});

test('the time is in epoch milliseconds', () => {
    const earlierTime = Date.now();

    expect(clock.now()).toBeGreaterThanOrEqual(earlierTime);
});
