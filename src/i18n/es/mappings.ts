import type { mappings as english } from '../en/mappings';

export const mappings: typeof english = {};
