export const deviceImport = {};
