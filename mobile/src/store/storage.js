// The phone's stored data: one JSON entry per `matside/<userId>/<section>/<name>` key.

const FORMAT_VERSION = 1;

// Characters of JSON. It bounds the time to launch and to persist, however long the app has been in use.
const MAX_CACHE_LENGTH = 300_000;

const getUserPrefix = userId => `matside/${userId}/`;

const getKey = (userId, section, name) => `${getUserPrefix(userId)}${section}/${name}`;

const listKeys = async (keyValueStore, prefix) =>
    (await keyValueStore.getAllKeys()).filter(key => key.startsWith(prefix));

const parseEntry = text => {
    try {
        const { formatVersion, value } = JSON.parse(text);
        return formatVersion === FORMAT_VERSION ? value : undefined;
    } catch {
        return undefined;
    }
};

/** Returns the readable entries of a section by name, and whether any other was unreadable. */
export const loadEntries = async (keyValueStore, userId, section) => {
    const prefix = getKey(userId, section, '');
    const texts = await keyValueStore.getMany(await listKeys(keyValueStore, prefix));
    const entries = Object.entries(texts).map(([key, text]) => [key.slice(prefix.length), parseEntry(text)]);
    const readableEntries = entries.filter(([, value]) => value !== undefined);
    return {
        values: Object.fromEntries(readableEntries),
        isCorrupt: readableEntries.length < entries.length,
    };
};

export const saveEntries = (keyValueStore, userId, section, valuesByName) =>
    keyValueStore.setMany(
        Object.fromEntries(
            Object.entries(valuesByName).map(([name, value]) => [
                getKey(userId, section, name),
                JSON.stringify({ formatVersion: FORMAT_VERSION, value }),
            ]),
        ),
    );

/** Returns as many of the first `items` as fit in an entry that only caches the server's data. */
export const limitCacheLength = items => {
    let length = 0;
    const endIndex = items.findIndex(item => (length += JSON.stringify(item).length) > MAX_CACHE_LENGTH);
    return endIndex === -1 ? items : items.slice(0, endIndex);
};

export const removeEntries = (keyValueStore, userId, section, names) =>
    keyValueStore.removeMany(names.map(name => getKey(userId, section, name)));

export const clearSection = async (keyValueStore, userId, section) =>
    keyValueStore.removeMany(await listKeys(keyValueStore, getKey(userId, section, '')));

export const clearUserData = async (keyValueStore, userId) =>
    keyValueStore.removeMany(await listKeys(keyValueStore, getUserPrefix(userId)));
