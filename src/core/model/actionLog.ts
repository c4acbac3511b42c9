import { z } from 'zod/v3';

import { actionOutcomeSchema } from './actionOutcome';
import { idSchema, nameSchema, timestampSchema } from './fields';
import { TRIGGERS } from './trigger';

/** Holds deviceName and a message code, so it survives a deletion and a language change. */
export const actionLogEntrySchema = actionOutcomeSchema.extend({
  id: idSchema,
  deviceId: idSchema,
  deviceName: nameSchema,
  trigger: z.enum(TRIGGERS),
  at: timestampSchema,
});

export type ActionLogEntry = z.infer<typeof actionLogEntrySchema>;
