import { randomUUID } from 'node:crypto';
import { rename, rm, stat, writeFile } from 'node:fs/promises';
import { MILLISECONDS_PER_DAY } from '@matside/domain/dates';
import { fileTypeFromFile } from 'file-type';
import { ApiError, createFieldError } from '../errors.js';
import { deleteUnreferencedMedia, findMedia, insertMedia } from '../models/media.js';
import { encodeImage } from './images.js';
import { consumeRateLimit } from './rateLimits.js';
import { eraseVideoMetadata } from './videos.js';

// A phone may upload a file and then stay offline before it sends the record that refers to it.
const UNATTACHED_LIFETIME_MILLISECONDS = 30 * MILLISECONDS_PER_DAY;

const KINDS_BY_CONTENT_TYPE = {
    'image/jpeg': 'image',
    'image/png': 'image',
    'image/webp': 'image',
    'video/mp4': 'video',
    'video/quicktime': 'video',
    'video/x-m4v': 'video',
};

const detectContentType = async filePath => {
    const contentType = (await fileTypeFromFile(filePath))?.mime;
    if (!KINDS_BY_CONTENT_TYPE[contentType]) {
        throw createFieldError({
            code: 'unsupported_media',
            field: 'file',
            detail: `file has type=${contentType ?? 'unknown'}, expected one of ${Object.keys(KINDS_BY_CONTENT_TYPE).join(', ')}`,
            message: 'We can’t use that file. Choose a JPEG, PNG or WebP photo, or an MP4 or MOV video.',
        });
    }
    return contentType;
};

const writeImage = async (mediaStore, key, filePath) => {
    const { original, thumbnail, width, height } = await encodeImage(filePath);
    await writeFile(mediaStore.getPath(key), original);
    await writeFile(mediaStore.getThumbnailPath(key), thumbnail);
    return { byteCount: original.length, width, height };
};

const writeVideo = async (mediaStore, key, filePath) => {
    await eraseVideoMetadata(filePath);
    await rename(filePath, mediaStore.getPath(key));
    return { byteCount: (await stat(mediaStore.getPath(key))).size };
};

/** Stores a file of the incoming directory, and removes it from there whether or not it is accepted. */
export const storeUpload = async (context, uploaderId, filePath) => {
    const { pool, mediaStore, clock } = context;
    const key = randomUUID();
    try {
        await consumeRateLimit(context, 'uploads', uploaderId);
        const contentType = await detectContentType(filePath);
        const kind = KINDS_BY_CONTENT_TYPE[contentType];
        const size = await (kind === 'image' ? writeImage : writeVideo)(mediaStore, key, filePath);
        const createdAt = new Date(clock.now());
        await insertMedia(pool, { key, uploaderId, kind, contentType, createdAt, ...size });
        return { key };
    } catch (error) {
        await mediaStore.remove(key);
        throw error;
    } finally {
        await rm(filePath, { force: true });
    }
};

/** Throws a 400 unless `key` is absent or is an upload of `user` of this `kind` ('image' or 'video'). */
export const assertAttachable = async (database, user, key, kind) => {
    if (!key) {
        return;
    }
    const media = await findMedia(database, key);
    if (media?.uploaderId !== user.id || media.kind !== kind) {
        throw new ApiError({
            status: 400,
            code: 'media_unavailable',
            detail: `key=${key} is not an upload of the caller with kind=${kind}`,
            message: `That ${kind === 'image' ? 'photo' : 'video'} isn’t available. Add it again.`,
        });
    }
};

export const removeUnreferencedUploads = async ({ pool, mediaStore, clock }) => {
    const createdBefore = new Date(clock.now() - UNATTACHED_LIFETIME_MILLISECONDS);
    for (const key of await deleteUnreferencedMedia(pool, createdBefore)) {
        await mediaStore.remove(key);
    }
    await mediaStore.removeIncomingFiles(clock.now() - MILLISECONDS_PER_DAY);
};
