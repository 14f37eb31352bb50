export const createScreenWakeLock = () => {
    const wakeLock = {
        isHeld: false,
        acquire: () => {
            wakeLock.isHeld = true;
        },
        release: () => {
            wakeLock.isHeld = false;
        },
    };
    return wakeLock;
};
