export const mappings = {};
