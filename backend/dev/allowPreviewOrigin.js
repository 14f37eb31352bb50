import cors from 'cors';

/** Lets the browser preview, which has its own loopback origin, call the API. */
export const allowPreviewOrigin = cors({ origin: /^http:\/\/(127\.0\.0\.1|localhost):\d+$/, maxAge: 600 });
