export const addDemoData = async () => {};
