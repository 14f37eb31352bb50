import { createHmac, timingSafeEqual } from 'node:crypto';
import { ApiError, assertFound } from '../errors.js';
import { findMedia, findReadableMedia } from '../models/media.js';

// A streamed video makes range requests for as long as it plays.
const LIFETIME_SECONDS = { image: 15 * 60, video: 2 * 60 * 60 };

// The expiry is rounded up, so that repeated requests give one URL and hit the phone's image cache.
const EXPIRY_STEP_SECONDS = 5 * 60;

const computeSignature = ({ config }, { key, variant, expires }) =>
    createHmac('sha256', config.mediaSigningSecret).update(`${key}:${variant}:${expires}`).digest('hex');

/** Returns signed URLs under `origin` for an upload that `user` may read. */
export const createMediaLinks = async (context, user, key, origin) => {
    const media = assertFound(await findReadableMedia(context.pool, user, key), 'Media', key);
    const earliestExpiry = context.clock.now() / 1000 + LIFETIME_SECONDS[media.kind];
    const expires = Math.ceil(earliestExpiry / EXPIRY_STEP_SECONDS) * EXPIRY_STEP_SECONDS;
    const buildUrl = variant => {
        const signature = computeSignature(context, { key, variant, expires });
        return `${origin}/media/${key}/${variant}?${new URLSearchParams({ expires, signature })}`;
    };
    return {
        url: buildUrl('original'),
        thumbnailUrl: media.kind === 'image' ? buildUrl('thumbnail') : null,
        expiresAt: new Date(expires * 1000).toISOString(),
        byteCount: media.byteCount,
        width: media.width,
        height: media.height,
    };
};

const createLinkError = detail =>
    new ApiError({ status: 403, code: 'invalid_link', detail, message: 'This link no longer works.' });

/** Verifies the parts of a signed URL, and returns the file that it names. */
export const resolveMediaLink = async (context, { key, variant, expires, signature }) => {
    const expectedSignature = Buffer.from(computeSignature(context, { key, variant, expires }));
    const actualSignature = Buffer.from(signature);
    if (
        actualSignature.length !== expectedSignature.length ||
        !timingSafeEqual(actualSignature, expectedSignature)
    ) {
        throw createLinkError(`signature does not match key=${key}, variant=${variant}, expires=${expires}`);
    }
    const remainingSeconds = Math.floor(expires - context.clock.now() / 1000);
    if (remainingSeconds < 0) {
        throw createLinkError(`expires=${expires} has passed`);
    }
    const { contentType } = assertFound(await findMedia(context.pool, key), 'Media', key);
    const { getPath, getThumbnailPath } = context.mediaStore;
    const filePath = variant === 'thumbnail' ? getThumbnailPath(key) : getPath(key);
    return { filePath, contentType, remainingSeconds };
};
