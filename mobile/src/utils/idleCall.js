const MAX_DELAY_MILLISECONDS = 200;

/** `request()` runs `callback` once the current frame is drawn and the app is idle. Requests share one run. */
export const createIdleCall = callback => {
    let callbackId = null;
    const run = () => {
        callbackId = null;
        callback();
    };
    return {
        request: () => {
            callbackId ??= requestIdleCallback(run, { timeout: MAX_DELAY_MILLISECONDS });
        },
        cancel: () => {
            if (callbackId !== null) {
                cancelIdleCallback(callbackId);
                callbackId = null;
            }
        },
    };
};

/** Calls `listener` when the app is idle after an event of any of `subscribers`. Returns the unsubscriber. */
export const subscribeWhenIdle = (subscribers, listener) => {
    const idleCall = createIdleCall(listener);
    const unsubscribers = subscribers.map(subscribe => subscribe(idleCall.request));
    return () => {
        unsubscribers.forEach(unsubscribe => unsubscribe());
        idleCall.cancel();
    };
};
