const PENDING_PREFIX = 'fake-file:pending:';
const CACHE_PREFIX = 'fake-file:cache:';

// Web Storage holds about 5 MB in all, so a larger file stays in memory and does not survive a reload.
const MAX_STORED_LENGTH = 1_000_000;

const readBlob = async uri => {
    const response = await fetch(uri);
    if (!response.ok) {
        throw new Error(`Reading ${uri} failed with status=${response.status}`);
    }
    return response.blob();
};

const readDataUri = async uri => {
    const blob = await readBlob(uri);
    const bytes = new Uint8Array(await blob.arrayBuffer());
    return `data:${blob.type};base64,${btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''))}`;
};

const countBytes = dataUri => atob(dataUri.split(',')[1]).length;

/** Keeps files as data URIs in a Web Storage object. */
export const createFileStore = storage => {
    const largeFiles = new Map();

    const readFile = key => largeFiles.get(key) ?? storage.getItem(key);

    const copyFile = async (uri, key) => {
        const dataUri = await readDataUri(uri);
        if (dataUri.length > MAX_STORED_LENGTH) {
            largeFiles.set(key, dataUri);
        } else {
            storage.setItem(key, dataUri);
        }
    };

    const removeFile = async key => {
        largeFiles.delete(key);
        storage.removeItem(key);
    };

    const listKeys = () => [
        ...largeFiles.keys(),
        ...Array.from({ length: storage.length }, (_, index) => storage.key(index)),
    ];

    const getUri = file => (file.storedName ? readFile(PENDING_PREFIX + file.storedName) : file.uri);

    return {
        persist: async ({ uri, name, type }) => {
            const storedName = crypto.randomUUID();
            await copyFile(uri, PENDING_PREFIX + storedName);
            return { storedName, name, type };
        },
        getUri,
        remove: ({ storedName }) => removeFile(PENDING_PREFIX + storedName),
        toFormPart: file => readBlob(getUri(file)),
        listCachedFiles: async () =>
            listKeys()
                .filter(key => key.startsWith(CACHE_PREFIX))
                .map(key => ({ name: key.slice(CACHE_PREFIX.length), byteCount: countBytes(readFile(key)) })),
        findCachedUri: async name => readFile(CACHE_PREFIX + name),
        downloadToCache: (name, url) => copyFile(url, CACHE_PREFIX + name),
        removeCachedFile: name => removeFile(CACHE_PREFIX + name),
    };
};
