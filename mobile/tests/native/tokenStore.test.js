import { setGenericPassword } from 'react-native-keychain';
import tokenStore from '../../src/native/tokenStore';

const mockKeychain = new Map();
const mockStorage = new Map();

jest.mock('react-native-keychain', () => ({
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly' },
    setGenericPassword: jest.fn(async (_username, password, { service }) =>
        mockKeychain.set(service, { password }),
    ),
    getGenericPassword: async ({ service }) => mockKeychain.get(service) ?? false,
    resetGenericPassword: async ({ service }) => mockKeychain.delete(service),
}));

jest.mock('@react-native-async-storage/async-storage', () => ({
    getItem: async key => mockStorage.get(key) ?? null,
    setItem: async (key, value) => mockStorage.set(key, value),
}));

const TOKENS = { accessToken: 'access', refreshToken: 'refresh', userId: 'nora' };

beforeEach(() => tokenStore.save(TOKENS));

test('saved tokens load', async () => {
    expect(await tokenStore.load()).toEqual(TOKENS);
});

test('cleared tokens do not load', async () => {
    await tokenStore.clear();

    expect(await tokenStore.load()).toBeNull();
});

test('tokens that outlive an uninstall do not load', async () => {
    mockStorage.clear();

    expect(await tokenStore.load()).toBeNull();
});

test('tokens are readable while the phone is locked, and stay on it', () => {
    expect(setGenericPassword.mock.lastCall[2].accessible).toBe('afterFirstUnlockThisDeviceOnly');
});
