export const createPermissions = () => ({});
