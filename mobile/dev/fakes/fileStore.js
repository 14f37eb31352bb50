export const createFileStore = () => ({});
