export const createMediaPicker = () => ({});
