export const createScreenWakeLock = () => ({});
