import NetInfo from '@react-native-community/netinfo';
import networkMonitor from '../../src/native/networkMonitor';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));

test('the reachability probe, which calls a third party, never runs', () => {
    const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;

    expect(reachabilityShouldRun()).toBe(false);
});

test.each([
    [true, true],
    [false, false],
    [null, true],
])('isConnected=%s is reported as isOnline=%s', (isConnected, isOnline) => {
    const listener = jest.fn();
    networkMonitor.subscribe(listener);

    NetInfo.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable: false });

    expect(listener).toHaveBeenCalledWith(isOnline);
});

test('subscribing returns the function that unsubscribes', () => {
    const unsubscribe = jest.fn();
    NetInfo.addEventListener.mockReturnValueOnce(unsubscribe);

    expect(networkMonitor.subscribe(jest.fn())).toBe(unsubscribe);
});
