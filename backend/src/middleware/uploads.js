import { rm } from 'node:fs/promises';
import { MAX_IMAGE_MEGABYTES, MAX_VIDEO_BYTES, MAX_VIDEO_MEGABYTES } from '@matside/domain/media';
import { ApiError } from '../errors.js';
import { getIncomingDirectory } from '../mediaStore.js';

const MAX_FORM_OVERHEAD_BYTES = 64 * 1024;

// The validator reports these faults of the caller, raised by multer and busboy, as status 500.
const BROKEN_FORM_PATTERN = /^(Request (aborted|closed)|aborted|Unexpected end of|Malformed)/;

/** Returns the multer options for multipart operations. */
export const getUploadOptions = config => ({
    dest: getIncomingDirectory(config.mediaDirectory),
    limits: { fileSize: MAX_VIDEO_BYTES, files: 1, fields: 10, fieldSize: 1024 },
});

const createTooLargeError = detail =>
    new ApiError({
        status: 413,
        code: 'too_large',
        detail,
        message: `That file is too large. A video can be up to ${MAX_VIDEO_MEGABYTES} MB, and a photo up to ${MAX_IMAGE_MEGABYTES} MB.`,
    });

/** Precedes the validator, which would read the whole body before it refuses it. */
export const rejectOversizedUpload = (request, _response, next) => {
    const byteCount = Number(request.headers['content-length']);
    if (request.is('multipart') && byteCount > MAX_VIDEO_BYTES + MAX_FORM_OVERHEAD_BYTES) {
        throw createTooLargeError(`Content-Length=${byteCount} exceeds ${MAX_VIDEO_BYTES} bytes`);
    }
    next();
};

const toUploadError = error => {
    if (error.status === 413) {
        return createTooLargeError(`${error.message}: the limit is one file of ${MAX_VIDEO_BYTES} bytes`);
    }
    if (BROKEN_FORM_PATTERN.test(error.message)) {
        const message = 'The file didn’t arrive in full. Try again.';
        return new ApiError({ status: 400, code: 'bad_request', detail: error.message, message });
    }
    return error;
};

/** Follows the validator, which stores the file before it checks the rest of the request. */
export const handleUploadError = async (error, request, _response, next) => {
    if (!request.is('multipart') || error instanceof ApiError) {
        return next(error);
    }
    const storedFiles = (request.files ?? []).filter(file => file.path);
    await Promise.all(storedFiles.map(file => rm(file.path, { force: true })));
    next(toUploadError(error));
};
