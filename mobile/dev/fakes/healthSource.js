export const createHealthSource = () => ({});
