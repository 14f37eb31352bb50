import { mkdirSync } from 'node:fs';
import { readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';

/** Uploads are received here, on the volume of the stored files, so that storing one is a rename. */
export const getIncomingDirectory = mediaDirectory => path.resolve(mediaDirectory, 'incoming');

/** Stores uploaded files in `directory`, named by media key. */
export const createMediaStore = directory => {
    const incomingDirectory = getIncomingDirectory(directory);
    mkdirSync(incomingDirectory, { recursive: true });

    const getPath = key => path.resolve(directory, key);
    const getThumbnailPath = key => `${getPath(key)}.thumbnail`;

    return {
        incomingDirectory,
        getPath,
        getThumbnailPath,

        remove: async key => {
            await rm(getPath(key), { force: true });
            await rm(getThumbnailPath(key), { force: true });
        },

        /** Removes the partial uploads that a killed process left, if last written before `timestamp`. */
        removeIncomingFiles: async timestamp => {
            for (const fileName of await readdir(incomingDirectory)) {
                const filePath = path.join(incomingDirectory, fileName);
                // An upload that finishes meanwhile has left the directory.
                const stats = await stat(filePath).catch(() => null);
                if (stats && stats.mtimeMs < timestamp) {
                    await rm(filePath, { force: true });
                }
            }
        },
    };
};
