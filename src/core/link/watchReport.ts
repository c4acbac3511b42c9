import { z } from 'zod/v3';

import { SENSOR_AVAILABILITIES } from '../sensors/samples';

const routeSchema = z.enum(['direct', 'relay', 'demo', 'offline']);

/** The path that the watch's next action takes to the hub. */
export type Route = z.infer<typeof routeSchema>;

/** What the phone displays about the watch. */
export const watchReportSchema = z.object({
  roomName: z.string().nullable(),
  route: routeSchema,
  /** Null until the watch has started its sensors once. */
  sensorAvailability: z.enum(SENSOR_AVAILABILITIES).nullable(),
  sampleRateHz: z.number().finite().nonnegative().nullable(),
  roomCount: z.number().int().nonnegative(),
  deviceCount: z.number().int().nonnegative(),
  mappingCount: z.number().int().nonnegative(),
  profileCount: z.number().int().nonnegative(),
  /** The watch found a corrupt or newer stored document at its last launch. */
  hasUnreadableData: z.boolean(),
});

export type WatchReport = z.infer<typeof watchReportSchema>;
