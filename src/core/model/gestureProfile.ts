import { z } from 'zod/v3';

import { idSchema, timestampSchema } from './fields';
import { GESTURE_KINDS } from './trigger';

const MAX_TEMPLATE_LENGTH = 64;

export const templateVectorSchema = z.array(z.number().finite()).max(MAX_TEMPLATE_LENGTH);

/** How much the arm moved around a gesture, weighted up for a weak gesture. Less is steadier. */
export const poseMotionSchema = z.object({
  /** The turn of the forearm axis from 400 to 100 ms before the onset. */
  turnDeg: z.number().finite().nonnegative(),
  /** The highest angular velocity in that interval. */
  angularVelocityRadPerS: z.number().finite().nonnegative(),
  /**
   * What accompanies the gesture, as a share of its peak: the snap signal before a snap, or the
   * angular velocity about the two other axes at the end of a movement.
   */
  noiseRatio: z.number().finite().nonnegative(),
  /** The turn between the pose and a movement's main stroke, or around a snap's peak. */
  windUpDeg: z.number().finite().nonnegative(),
});

export type PoseMotion = z.infer<typeof poseMotionSchema>;

export const gestureProfileSchema = z.object({
  id: idSchema,
  kind: z.enum(GESTURE_KINDS),
  /** In m/s², on the high-passed acceleration. 0 for a movement. */
  peakThreshold: z.number().finite().nonnegative(),
  /** 0 for a snap and a double snap. */
  angularVelocityThresholdRadPerS: z.number().finite().nonnegative(),
  /** The largest angle of a movement's first stroke. 0 for a snap and a double snap. */
  maxAngleDeg: z.number().finite().nonnegative(),
  /** The refractory period after the gesture. */
  minGapMs: z.number().int().nonnegative(),
  /** The range of a double snap's gap or of a movement's duration. Null for a snap. */
  windowMinMs: z.number().int().nullable(),
  windowMaxMs: z.number().int().nullable(),
  /** A snap's envelope, or a movement's shares of roll, pitch and yaw. */
  templateVector: templateVectorSchema,
  /** The least similarity to templateVector that counts as a match. */
  minCorrelation: z.number().min(-1).max(1),
  poseLimits: poseMotionSchema,
  /** The accepted wrist roll: 0 with the screen facing up, 180 with the screen facing down. */
  wristRollMinDeg: z.number().min(0).max(180),
  wristRollMaxDeg: z.number().min(0).max(180),
  sampleCount: z.number().int().nonnegative(),
  quality: z.number().min(0).max(1),
  trainedAt: timestampSchema,
});

export type GestureProfile = z.infer<typeof gestureProfileSchema>;
