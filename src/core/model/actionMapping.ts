import { z } from 'zod/v3';

import { idSchema, timestampSchema } from './fields';
import { MAX_MAPPING_DATA_DEPTH, MAX_MAPPING_DATA_LENGTH } from './limits';
import { TRIGGERS } from './trigger';

const MAX_SERVICE_NAME_LENGTH = 255;

/** The keys with which Home Assistant selects entities. Only the device may set the target. */
const TARGET_KEYS = new Set(['entity_id', 'device_id', 'area_id', 'floor_id', 'label_id']);

export type MappingData = Record<string, unknown>;

export type MappingDataErrorCode = 'sets_target' | 'too_deep' | 'too_large';

export function isTargetKey(key: string): boolean {
  return TARGET_KEYS.has(key.trim().toLowerCase());
}

function exceedsDepth(value: unknown, maxDepth: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return maxDepth === 0 || Object.values(value).some((child) => exceedsDepth(child, maxDepth - 1));
}

/** Returns the first rule that data violates, or null. */
export function findMappingDataError(data: MappingData): MappingDataErrorCode | null {
  if (Object.keys(data).some(isTargetKey)) return 'sets_target';
  // Depth precedes length because JSON.stringify overflows the stack on deeply nested data.
  if (exceedsDepth(data, MAX_MAPPING_DATA_DEPTH)) return 'too_deep';
  if (JSON.stringify(data).length > MAX_MAPPING_DATA_LENGTH) return 'too_large';
  return null;
}

export const serviceNameSchema = z
  .string()
  .max(MAX_SERVICE_NAME_LENGTH)
  .regex(/^[a-z0-9_]+\.[a-z0-9_]+$/);

export const mappingDataSchema = z
  .record(z.string(), z.unknown())
  .refine((data) => findMappingDataError(data) === null, {
    message: 'data must not set a target or exceed the length and depth limits',
  });

export const actionMappingSchema = z.object({
  id: idSchema,
  deviceId: idSchema,
  trigger: z.enum(TRIGGERS),
  service: serviceNameSchema,
  data: mappingDataSchema,
  updatedAt: timestampSchema,
});

export type ActionMapping = z.infer<typeof actionMappingSchema>;

/** What a mapping does, without its device and trigger. */
export type ServiceAction = Pick<ActionMapping, 'service' | 'data'>;
