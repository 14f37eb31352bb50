export const createCrashReporter = () => ({});
