// AsyncStorage within the limits of Android's SQLite: a row over 2 MB can be written but never read,
// and before Android 12 a statement takes at most 999 keys.
import AsyncStorage from '@react-native-async-storage/async-storage';

const MAX_KEY_COUNT = 900;
// A UTF-16 code unit takes up to 3 bytes.
const MAX_PART_LENGTH = 600_000;
const PART_SEPARATOR = '#';
const PART_COUNT_PATTERN = /^parts:(\d+)$/;

const splitIntoBatches = keys =>
    Array.from({ length: Math.ceil(keys.length / MAX_KEY_COUNT) }, (_, index) =>
        keys.slice(index * MAX_KEY_COUNT, (index + 1) * MAX_KEY_COUNT),
    );

const splitIntoParts = text => {
    if (text.length <= MAX_PART_LENGTH) {
        return [text];
    }
    const isInsideSurrogatePair = text.codePointAt(MAX_PART_LENGTH - 1) > 0xffff;
    const length = isInsideSurrogatePair ? MAX_PART_LENGTH - 1 : MAX_PART_LENGTH;
    return [text.slice(0, length), ...splitIntoParts(text.slice(length))];
};

const getPartKey = (key, index) => `${key}${PART_SEPARATOR}${index}`;

/** A long text is stored as `parts:<count>`, with its parts under `<key>#<index>`. */
const toRows = ([key, text]) => {
    const parts = splitIntoParts(text);
    return parts.length === 1
        ? [[key, text]]
        : [[key, `parts:${parts.length}`], ...parts.map((part, index) => [getPartKey(key, index), part])];
};

const joinParts = async ([key, text]) => {
    const [, partCount] = text?.match(PART_COUNT_PATTERN) ?? [];
    if (!partCount) {
        return [key, text];
    }
    const partKeys = Array.from({ length: Number(partCount) }, (_, index) => getPartKey(key, index));
    const parts = await AsyncStorage.getMany(partKeys);
    return [key, partKeys.map(partKey => parts[partKey]).join('')];
};

const keyValueStore = {
    getAllKeys: async () => (await AsyncStorage.getAllKeys()).filter(key => !key.includes(PART_SEPARATOR)),

    getMany: async keys => {
        const batches = await Promise.all(splitIntoBatches(keys).map(batch => AsyncStorage.getMany(batch)));
        return Object.fromEntries(await Promise.all(batches.flatMap(Object.entries).map(joinParts)));
    },

    setMany: textsByKey =>
        AsyncStorage.setMany(Object.fromEntries(Object.entries(textsByKey).flatMap(toRows))),

    removeMany: async keys => {
        const removedKeys = new Set(keys);
        const rowKeys = (await AsyncStorage.getAllKeys()).filter(rowKey =>
            removedKeys.has(rowKey.split(PART_SEPARATOR)[0]),
        );
        await Promise.all(splitIntoBatches(rowKeys).map(batch => AsyncStorage.removeMany(batch)));
    },
};

export default keyValueStore;
