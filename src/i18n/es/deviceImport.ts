import type { deviceImport as english } from '../en/deviceImport';

export const deviceImport: typeof english = {};
