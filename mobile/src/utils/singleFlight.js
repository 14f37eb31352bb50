/**
 * Wraps `run` so that one call is in progress at a time. Calls made meanwhile cause one more run,
 * and resolve when it has finished.
 */
export const createSingleFlight = run => {
    let pendingRun = null;
    let isRunRequested = false;

    const runUntilIdle = async () => {
        try {
            while (isRunRequested) {
                isRunRequested = false;
                await run();
            }
        } finally {
            pendingRun = null;
        }
    };

    return () => {
        isRunRequested = true;
        pendingRun ??= Promise.resolve().then(runUntilIdle);
        return pendingRun;
    };
};
