export const collections = [];

export const writeTypes = {};
