import { stat } from 'node:fs/promises';
import { MAX_IMAGE_BYTES, MAX_IMAGE_MEGABYTES, MAX_IMAGE_MEGAPIXELS } from '@matside/domain/media';
import sharp from 'sharp';
import { createFieldError } from '../errors.js';

const MAX_EDGE_PIXELS = 2560;
const THUMBNAIL_EDGE_PIXELS = 480;

// Each file is read once, and the cache would keep deleted files open.
sharp.cache(false);

const createTooLargeError = (detail, limit) =>
    createFieldError({
        status: 413,
        code: 'too_large',
        field: 'file',
        detail,
        message: `That photo is too large. Choose one of up to ${limit}.`,
    });

const throwUndecodableError = error => {
    throw createFieldError({
        code: 'unsupported_media',
        field: 'file',
        detail: `file is not a decodable image: ${error.message}`,
        message: 'That photo is damaged. Choose another one.',
    });
};

const assertWithinLimits = async filePath => {
    const { size } = await stat(filePath);
    if (size > MAX_IMAGE_BYTES) {
        const detail = `file has ${size} bytes, the limit for an image is ${MAX_IMAGE_BYTES}`;
        throw createTooLargeError(detail, `${MAX_IMAGE_MEGABYTES} MB`);
    }
    // This reads the header only.
    const { width, height } = await sharp(filePath, { limitInputPixels: false })
        .metadata()
        .catch(throwUndecodableError);
    if (width * height > MAX_IMAGE_MEGAPIXELS * 1e6) {
        const detail = `file has ${width}×${height} pixels, the limit is ${MAX_IMAGE_MEGAPIXELS} megapixels`;
        throw createTooLargeError(detail, `${MAX_IMAGE_MEGAPIXELS} megapixels`);
    }
};

const fitWithin = edgePixels => ({
    width: edgePixels,
    height: edgePixels,
    fit: 'inside',
    withoutEnlargement: true,
});

/** Re-encodes the image at `filePath` upright and without metadata, in its own format, at two sizes. */
export const encodeImage = async filePath => {
    await assertWithinLimits(filePath);
    const { data, info } = await sharp(filePath, { failOn: 'error' })
        .autoOrient()
        .resize(fitWithin(MAX_EDGE_PIXELS))
        .toBuffer({ resolveWithObject: true })
        .catch(throwUndecodableError);
    const thumbnail = await sharp(data).resize(fitWithin(THUMBNAIL_EDGE_PIXELS)).toBuffer();
    return { original: data, thumbnail, width: info.width, height: info.height };
};
