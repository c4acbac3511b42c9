import type { demo as english } from '../en/demo';

export const demo: typeof english = {};
