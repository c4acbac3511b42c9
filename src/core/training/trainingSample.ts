import { z } from 'zod/v3';

import { poseMotionSchema, templateVectorSchema } from '../model/gestureProfile';

/** In m/s², on the high-passed acceleration. */
const peakSchema = z.number().finite().nonnegative();

const snapFeaturesSchema = z.object({
  peak: peakSchema,
  envelope: templateVectorSchema,
  pose: poseMotionSchema,
  wristRollDeg: z.number().min(0).max(180).nullable(),
});

/** What the watch measured for one prompt. Raw sensor samples stay on the watch. */
export const trainingSampleSchema = z.discriminatedUnion('type', [
  snapFeaturesSchema.extend({ type: z.literal('snap') }),
  z.object({
    type: z.literal('non_snap'),
    peak: peakSchema,
    /** The strongest spikes that could be taken for a snap. */
    spikes: z.array(snapFeaturesSchema),
  }),
  z.object({
    type: z.literal('double_snap'),
    /** Null when no second snap followed. */
    gapMs: z.number().finite().nonnegative().nullable(),
    pose: poseMotionSchema,
  }),
  z.object({
    type: z.literal('movement'),
    peakRadPerS: z.number().finite().nonnegative(),
    angleDeg: z.number().finite().nonnegative(),
    durationMs: z.number().finite().nonnegative(),
    axisShares: templateVectorSchema,
    pose: poseMotionSchema,
  }),
]);

export type TrainingSample = z.infer<typeof trainingSampleSchema>;

export type SampleOfType<Type extends TrainingSample['type']> = Extract<
  TrainingSample,
  { type: Type }
>;
