import { randomUUID } from 'node:crypto';
import { copyFile } from 'node:fs/promises';
import path from 'node:path';
import { storeUpload } from '../../src/services/media.js';

/** Stores a copy of any local file. */
export const storeMediaFile = async (context, uploaderId, filePath) => {
    const copyPath = path.join(context.mediaStore.incomingDirectory, randomUUID());
    await copyFile(filePath, copyPath);
    return storeUpload(context, uploaderId, copyPath);
};
