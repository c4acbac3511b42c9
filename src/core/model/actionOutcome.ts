import { z } from 'zod/v3';

import { temperatureUnitSchema } from './hubConnection';

/** The language-independent parts of an entity's state that a status line shows. */
const entitySummarySchema = z.object({
  entityDomain: z.string(),
  state: z.string(),
  /** Brightness, volume, fan speed or cover position. */
  levelPct: z.number().finite().optional(),
  isMuted: z.boolean().optional(),
  /** The unit of a numeric state, such as a sensor's `kWh`. */
  stateUnit: z.string().optional(),
  /** One target temperature, or the two ends of a range. */
  temperatures: z.array(z.number().finite()).max(2).optional(),
  temperatureUnit: temperatureUnitSchema.optional(),
});

export type EntitySummary = z.infer<typeof entitySummarySchema>;

const actionMessageSchema = z.discriminatedUnion('code', [
  z.object({ code: z.literal('state'), summary: entitySummarySchema }),
  z.object({ code: z.literal('hub_rejected'), detail: z.string().nullable() }),
  z.object({
    code: z.enum([
      'sent',
      'hub_unreachable',
      'check_token',
      'hub_forbidden',
      'hub_not_responding',
      'unexpected_response',
      'no_hub',
      'entity_unlinked',
      'entity_missing',
      'entity_unavailable',
      'thermostat_off',
      'no_target_temperature',
    ]),
  }),
]);

export type ActionMessage = z.infer<typeof actionMessageSchema>;

export const actionOutcomeSchema = z.object({
  result: z.enum(['ok', 'failed', 'offline', 'demo']),
  message: actionMessageSchema,
});

export type ActionOutcome = z.infer<typeof actionOutcomeSchema>;

export function isSuccessfulOutcome({ result }: ActionOutcome): boolean {
  return result === 'ok' || result === 'demo';
}
