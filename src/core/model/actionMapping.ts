import { z } from 'zod';

import { idSchema, timestampSchema } from './fields';
import { TRIGGERS } from './trigger';

export const serviceNameSchema = z.string().regex(/^[a-z0-9_]+\.[a-z0-9_]+$/);

export const mappingDataSchema = z.record(z.string(), z.unknown());

export type MappingData = z.infer<typeof mappingDataSchema>;

export const actionMappingSchema = z.object({
  id: idSchema,
  deviceId: idSchema,
  trigger: z.enum(TRIGGERS),
  service: serviceNameSchema,
  data: mappingDataSchema,
  updatedAt: timestampSchema,
});

export type ActionMapping = z.infer<typeof actionMappingSchema>;
