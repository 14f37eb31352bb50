import { Buffer } from 'node:buffer';
import keyValueStore from '../../src/native/keyValueStore';

// Rows are UTF-8, as in SQLite, where half of a surrogate pair does not survive.
const mockRows = new Map();

jest.mock('@react-native-async-storage/async-storage', () => {
    const { Buffer: MockBuffer } = require('node:buffer');
    const checkKeyCount = keys => {
        if (keys.length > 999) {
            throw new Error('too many SQL variables');
        }
    };
    const readRow = key => {
        if (mockRows.get(key)?.length > 2 * 1024 * 1024) {
            throw new Error('Row too big to fit into CursorWindow');
        }
        return mockRows.get(key)?.toString() ?? null;
    };
    return {
        getAllKeys: async () => [...mockRows.keys()],
        getMany: async keys => {
            checkKeyCount(keys);
            return Object.fromEntries(keys.map(key => [key, readRow(key)]));
        },
        setMany: async texts =>
            Object.entries(texts).forEach(([key, text]) => mockRows.set(key, MockBuffer.from(text))),
        removeMany: async keys => {
            checkKeyCount(keys);
            keys.forEach(key => mockRows.delete(key));
        },
    };
});

const LONG_TEXT = `x${'💪'.repeat(1_000_000)}`;
const MANY_TEXTS = Object.fromEntries(
    Array.from({ length: 2500 }, (_, index) => [`key${index}`, `${index}`]),
);

beforeEach(() => mockRows.clear());

test('a value that was stored directly in AsyncStorage is read unchanged', async () => {
    mockRows.set('user', Buffer.from('{"formatVersion":1}'));

    expect(await keyValueStore.getMany(['user', 'missing'])).toEqual({
        user: '{"formatVersion":1}',
        missing: null,
    });
});

test('a value larger than a row is read whole', async () => {
    await keyValueStore.setMany({ library: LONG_TEXT });

    const { library } = await keyValueStore.getMany(['library']);

    expect(library === LONG_TEXT).toBe(true);
});

test('a value larger than a row is listed under one key', async () => {
    await keyValueStore.setMany({ library: LONG_TEXT });

    expect(await keyValueStore.getAllKeys()).toEqual(['library']);
});

test('removing a key removes the parts of its earlier value too', async () => {
    await keyValueStore.setMany({ library: LONG_TEXT, user: 'Nora' });
    await keyValueStore.setMany({ library: 'short' });

    await keyValueStore.removeMany(['library']);

    expect([...mockRows.keys()]).toEqual(['user']);
});

test('more keys than one statement takes are read', async () => {
    await keyValueStore.setMany(MANY_TEXTS);

    expect(await keyValueStore.getMany(Object.keys(MANY_TEXTS))).toEqual(MANY_TEXTS);
});

test('more keys than one statement takes are removed', async () => {
    await keyValueStore.setMany(MANY_TEXTS);

    await keyValueStore.removeMany(Object.keys(MANY_TEXTS));

    expect(mockRows.size).toBe(0);
});
