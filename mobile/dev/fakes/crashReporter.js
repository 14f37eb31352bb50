/** Writes each report to the console, which fails a Jest or e2e test. */
export const createCrashReporter = () => ({
    reportError: error => console.error('Crash report:', error),
});
