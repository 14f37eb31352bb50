/** Stores uploaded files in `directory`. */
export const createMediaStore = directory => ({ directory });
