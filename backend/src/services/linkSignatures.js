import { createHmac, timingSafeEqual } from 'node:crypto';
import { ApiError } from '../errors.js';

const computeSignature = ({ config }, subject, expires) =>
    createHmac('sha256', config.mediaSigningSecret).update(`${subject}:${expires}`).digest('hex');

const createLinkError = detail =>
    new ApiError({ status: 403, code: 'invalid_link', detail, message: 'This link no longer works.' });

/** Returns the query string that grants access to `subject` until `expires`, in epoch seconds. */
export const signLink = (context, subject, expires) =>
    new URLSearchParams({ expires, signature: computeSignature(context, subject, expires) }).toString();

/** Throws a 403 unless the query is a current grant for `subject`. Returns the seconds that it has left. */
export const verifyLink = (context, subject, { expires, signature }) => {
    const expectedSignature = Buffer.from(computeSignature(context, subject, expires));
    const actualSignature = Buffer.from(signature);
    if (
        actualSignature.length !== expectedSignature.length ||
        !timingSafeEqual(actualSignature, expectedSignature)
    ) {
        throw createLinkError(`signature does not match ${subject}, expires=${expires}`);
    }
    const remainingSeconds = Math.floor(expires - context.clock.now() / 1000);
    if (remainingSeconds < 0) {
        throw createLinkError(`expires=${expires} has passed`);
    }
    return remainingSeconds;
};
