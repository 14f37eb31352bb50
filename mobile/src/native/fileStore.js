import {
    copyFile,
    DocumentDirectoryPath,
    downloadFile,
    exists,
    mkdir,
    moveFile,
    readDir,
    unlink,
} from '@dr.pogodin/react-native-fs';
import { v4 as generateId } from 'uuid';

// The system may purge the pickers' output and the caches directory at any time, but not these.
const PENDING_DIRECTORY = `${DocumentDirectoryPath}/pending-uploads`;
const CACHE_DIRECTORY = `${DocumentDirectoryPath}/downloads`;

const ensureStoreDirectory = directory => mkdir(directory, { NSURLIsExcludedFromBackupKey: true });

const removeFile = async filePath => {
    if (await exists(filePath)) {
        await unlink(filePath);
    }
};

// A stored file holds no absolute path, because iOS moves the app's directories on an update.
const getPendingPath = ({ storedName }) => `${PENDING_DIRECTORY}/${storedName}`;

const getCachePath = name => `${CACHE_DIRECTORY}/${name}`;

const getUri = file => (file.storedName ? `file://${getPendingPath(file)}` : file.uri);

export default {
    /** Copies a picked file to where it survives restarts, and returns a JSON-safe stored file. */
    persist: async ({ uri, name, type }) => {
        const storedFile = { storedName: `${generateId()}.${type.split('/')[1]}`, name, type };
        await ensureStoreDirectory(PENDING_DIRECTORY);
        await copyFile(uri, getPendingPath(storedFile));
        return storedFile;
    },

    getUri,

    remove: storedFile => removeFile(getPendingPath(storedFile)),

    /** Returns what `FormData.append` takes for a picked or stored file. */
    toFormPart: async file => ({ uri: getUri(file), name: file.name, type: file.type }),

    listCachedFiles: async () => {
        const entries = (await exists(CACHE_DIRECTORY)) ? await readDir(CACHE_DIRECTORY) : [];
        return entries.map(({ name, size }) => ({ name, byteCount: size }));
    },

    findCachedUri: async name => ((await exists(getCachePath(name))) ? `file://${getCachePath(name)}` : null),

    /** The file gets `name` only once it is complete. */
    downloadToCache: async (name, url) => {
        const partialPath = getCachePath(`${name}.partial`);
        await ensureStoreDirectory(CACHE_DIRECTORY);
        try {
            const { statusCode } = await downloadFile({ fromUrl: url, toFile: partialPath, cacheable: false })
                .promise;
            if (statusCode !== 200) {
                throw new Error(`Download of ${name} failed with statusCode=${statusCode}`);
            }
            await moveFile(partialPath, getCachePath(name));
        } finally {
            await removeFile(partialPath);
        }
    },

    removeCachedFile: name => removeFile(getCachePath(name)),
};
