import { z } from 'zod/v3';

import { idSchema, timestampSchema } from './fields';

export const temperatureUnitSchema = z.enum(['°C', '°F']);
export type TemperatureUnit = z.infer<typeof temperatureUnitSchema>;

export const hubConnectionSchema = z.object({
  id: idSchema,
  baseUrl: z.string().min(1),
  /** The secure-storage key of the token. */
  tokenRef: z.string().min(1),
  lastCheckedAt: timestampSchema,
  status: z.enum(['ok', 'unauthorized', 'unreachable', 'unknown']),
  temperatureUnit: temperatureUnitSchema,
});

export type HubConnection = z.infer<typeof hubConnectionSchema>;
