export const loadContent = async () => {};
