export const openSystemSettings = null;
