import type { watchLink as english } from '../en/watchLink';

export const watchLink: typeof english = {};
