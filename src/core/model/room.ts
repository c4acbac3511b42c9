import { z } from 'zod/v3';

import { headingDegSchema, idSchema, nameSchema, timestampSchema } from './fields';
import { zoneSchema } from './zone';

const referenceFields = {
  /** The heading of the landmark that Re-align measures again; null until it is set. */
  referenceHeadingDeg: headingDegSchema.nullable(),
  /** The landmark's name, which the watch shows during Re-align. */
  referenceName: nameSchema.nullable(),
};

export const roomSchema = z.object({
  id: idSchema,
  name: nameSchema,
  ...referenceFields,
  sortOrder: z.number().int(),
  createdAt: timestampSchema,
});

export type Room = z.infer<typeof roomSchema>;

/**
 * An additional location to point from. The default position has no record: its reference is on
 * the Room, its zones are on the Devices, and its positionId is null.
 */
export const positionSchema = z.object({
  id: idSchema,
  roomId: idSchema,
  name: nameSchema,
  ...referenceFields,
  /** A device without an entry has no direction from this position. */
  zonesByDeviceId: z.record(idSchema, zoneSchema),
});

export type Position = z.infer<typeof positionSchema>;
