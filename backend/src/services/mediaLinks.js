import { assertFound } from '../errors.js';
import { findMedia, findReadableMedia } from '../models/media.js';
import { signLink, verifyLink } from './linkSignatures.js';

// A streamed video makes range requests for as long as it plays.
const LIFETIME_SECONDS = { image: 15 * 60, video: 2 * 60 * 60 };

// The expiry is rounded up, so that repeated requests give one URL and hit the phone's image cache.
const EXPIRY_STEP_SECONDS = 5 * 60;

const getLinkPath = (key, variant) => `/media/${key}/${variant}`;

/** Returns signed URLs under `origin` for an upload that `user` may read. */
export const createMediaLinks = async (context, user, key, origin) => {
    const media = assertFound(await findReadableMedia(context.pool, user, key), 'Media', key);
    const earliestExpiry = context.clock.now() / 1000 + LIFETIME_SECONDS[media.kind];
    const expires = Math.ceil(earliestExpiry / EXPIRY_STEP_SECONDS) * EXPIRY_STEP_SECONDS;
    const buildUrl = variant => {
        const linkPath = getLinkPath(key, variant);
        return `${origin}${linkPath}?${signLink(context, linkPath, expires)}`;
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

/** Verifies the parts of a signed URL, and returns the file that it names. */
export const resolveMediaLink = async (context, { key, variant, ...grant }) => {
    const remainingSeconds = verifyLink(context, getLinkPath(key, variant), grant);
    const { contentType } = assertFound(await findMedia(context.pool, key), 'Media', key);
    const { getPath, getThumbnailPath } = context.mediaStore;
    const filePath = variant === 'thumbnail' ? getThumbnailPath(key) : getPath(key);
    return { filePath, contentType, remainingSeconds };
};
