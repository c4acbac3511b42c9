import { z } from 'zod/v3';

import { entityIdSchema, idSchema, nameSchema } from './fields';
import { checkPitchOrder, zoneFieldsSchema } from './zone';

export const DEVICE_DOMAINS = ['light', 'media_player', 'climate', 'switch', 'other'] as const;
export type DeviceDomain = (typeof DEVICE_DOMAINS)[number];

export const ZONE_COLOR_COUNT = 8;

const deviceFieldsSchema = zoneFieldsSchema.extend({
  id: idSchema,
  roomId: idSchema.nullable(),
  name: nameSchema,
  /** Null after leaving demo mode, until the device is relinked. */
  entityId: entityIdSchema.nullable(),
  /** The last entityId on a real hub, which Relink restores. */
  lastHubEntityId: entityIdSchema.nullable(),
  domain: z.enum(DEVICE_DOMAINS),
  /** The entity's `device_class`, which marks garage, door and gate covers. */
  deviceClass: z.string().nullable(),
  enabled: z.boolean(),
  /** The user's hold-to-confirm setting. Some services need the hold regardless of it. */
  requiresHold: z.boolean(),
  colorIndex: z.number().int().min(0).lt(ZONE_COLOR_COUNT),
});

export const deviceSchema = deviceFieldsSchema.superRefine(checkPitchOrder);

export type Device = z.infer<typeof deviceSchema>;

/** Returns the prefix before the dot: `cover` for `cover.garage_door`. */
export function getEntityDomain(entityId: string): string {
  return entityId.slice(0, entityId.indexOf('.'));
}

export function getDeviceDomain(entityId: string): DeviceDomain {
  const entityDomain = getEntityDomain(entityId);
  return DEVICE_DOMAINS.find((domain) => domain === entityDomain) ?? 'other';
}
