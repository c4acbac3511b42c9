import { z } from 'zod';

import { idSchema, timestampSchema } from './fields';
import { GESTURE_KINDS } from './trigger';

export const gestureProfileSchema = z.object({
  id: idSchema,
  kind: z.enum(GESTURE_KINDS),
  /** In m/s², on the high-passed acceleration. */
  peakThreshold: z.number().nonnegative(),
  minGapMs: z.int().nonnegative(),
  windowMinMs: z.int().nullable(),
  windowMaxMs: z.int().nullable(),
  templateVector: z.array(z.number()),
  sampleCount: z.int().nonnegative(),
  quality: z.number().min(0).max(1),
  trainedAt: timestampSchema,
});

export type GestureProfile = z.infer<typeof gestureProfileSchema>;
