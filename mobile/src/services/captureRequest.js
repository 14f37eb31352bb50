// Route parameters must be serializable, so the Camera screen returns its photo through this module.
let resolveRequest = null;

/** Resolves to the URI of the next photo, or to null if the Camera screen closes without one. */
export const waitForCapture = () =>
    new Promise(resolve => {
        resolveRequest = resolve;
    });

export const settleCapture = uri => {
    resolveRequest?.(uri);
    resolveRequest = null;
};
