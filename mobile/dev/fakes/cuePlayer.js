export const createCuePlayer = () => ({});
