import { z } from 'zod/v3';

import { timestampSchema } from './fields';

export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

export const settingsSchema = z.object({
  language: z.enum(['system', ...LANGUAGES]),
  appearance: z.enum(['system', 'light', 'dark']),
  demoMode: z.boolean(),
  confirmState: z.boolean(),
  instantSnap: z.boolean(),
  lastSyncAt: timestampSchema.nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  language: 'system',
  appearance: 'system',
  demoMode: false,
  confirmState: true,
  instantSnap: false,
  lastSyncAt: null,
};
