import { z } from 'zod/v3';

import { actionMappingSchema } from './actionMapping';
import { deviceSchema } from './device';
import { gestureProfileSchema } from './gestureProfile';
import { MAX_DEVICE_COUNT, MAX_ROOM_COUNT } from './limits';
import { positionSchema, roomSchema } from './room';

/** Everything that the user sets up. It is stored, synced and backed up as one document. */
export const homeSchema = z.object({
  rooms: z.array(roomSchema).max(MAX_ROOM_COUNT),
  positions: z.array(positionSchema),
  devices: z.array(deviceSchema).max(MAX_DEVICE_COUNT),
  mappings: z.array(actionMappingSchema),
  profiles: z.array(gestureProfileSchema),
});

export type Home = z.infer<typeof homeSchema>;

export const EMPTY_HOME: Home = {
  rooms: [],
  positions: [],
  devices: [],
  mappings: [],
  profiles: [],
};
