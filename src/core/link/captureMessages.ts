import { z } from 'zod/v3';

import { REJECTION_REASONS } from '../gestures/pipelineTypes';
import { idSchema } from '../model/fields';
import { GESTURE_KINDS } from '../model/trigger';
import { directionSchema } from '../model/zone';
import { trainingSampleSchema } from '../training/trainingSample';

/*
 * A capture session carries state instead of commands, so any message can be lost, repeated or
 * reordered. The phone repeats `capture_request` while the session is open. The watch answers
 * with `capture_report`, which repeats every event that the phone has not acknowledged.
 */

const captureRequestSchema = z.discriminatedUnion('mode', [
  z.object({
    mode: z.literal('direction'),
    /** The name of the device or landmark to point at. */
    label: z.string(),
    /** roomId and positionId select the Re-align offset that is subtracted from the heading. */
    roomId: idSchema.nullable(),
    positionId: idSchema.nullable(),
    /** The zero-based index of this capture in a guided series. */
    step: z
      .object({ index: z.number().int().nonnegative(), count: z.number().int().positive() })
      .optional(),
  }),
  z.object({ mode: z.literal('training'), kind: z.enum(GESTURE_KINDS) }),
  z.object({ mode: z.literal('practice') }),
]);

export type CaptureRequest = z.infer<typeof captureRequestSchema>;
export type DirectionRequest = Extract<CaptureRequest, { mode: 'direction' }>;

const practiceAttemptSchema = z.object({
  kind: z.enum(GESTURE_KINDS),
  /** Null for a recognized gesture. */
  rejectionReason: z.enum(REJECTION_REASONS).nullable(),
  /** The device that was engaged, and the direction of the arm, at the onset. */
  deviceId: idSchema.nullable(),
  direction: directionSchema.nullable(),
});

export type PracticeAttempt = z.infer<typeof practiceAttemptSchema>;

const captureEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('direction'), direction: directionSchema }),
  z.object({ type: z.literal('sample'), sample: trainingSampleSchema }),
  z.object({ type: z.literal('attempt'), attempt: practiceAttemptSchema }),
]);

export type CaptureEvent = z.infer<typeof captureEventSchema>;

const capturePhaseSchema = z.enum([
  'starting',
  'paused',
  'lower_arm',
  'countdown',
  'recording',
  'done',
  'cancelled',
  'no_sensors',
  'no_compass',
]);

export type CapturePhase = z.infer<typeof capturePhaseSchema>;

const captureLocationSchema = z.object({ roomId: idSchema, positionId: idSchema.nullable() });

export type CaptureLocation = z.infer<typeof captureLocationSchema>;

const captureVerdictSchema = z.enum(['done', 'try_again', 'cancelled']);

export type CaptureVerdict = z.infer<typeof captureVerdictSchema>;

const captureRequestMessageSchema = z.object({
  type: z.literal('capture_request'),
  sessionId: idSchema,
  /** On the phone's clock. A late request cannot replace a session that started after it. */
  startTimeMs: z.number().finite(),
  request: captureRequestSchema,
  /** A watch that has lost the session resumes from these two counters. */
  receivedEventCount: z.number().int().nonnegative(),
  receivedSequenceNumber: z.number().int().nonnegative(),
});

export type CaptureRequestMessage = z.infer<typeof captureRequestMessageSchema>;

const captureReportMessageSchema = z.object({
  type: z.literal('capture_report'),
  sessionId: idSchema,
  sequenceNumber: z.number().int().positive(),
  phase: capturePhaseSchema,
  sampleRateHz: z.number().finite().nonnegative().nullable(),
  direction: directionSchema.nullable(),
  /** The room and position that the watch has selected. */
  location: captureLocationSchema.nullable(),
  firstEventIndex: z.number().int().nonnegative(),
  events: z.array(captureEventSchema),
});

export type CaptureReportMessage = z.infer<typeof captureReportMessageSchema>;

export const captureMessageSchemas = [
  captureRequestMessageSchema,
  captureReportMessageSchema,
  z.object({ type: z.literal('capture_end'), sessionId: idSchema, verdict: captureVerdictSchema }),
  z.object({ type: z.literal('capture_recording_request'), sessionId: idSchema }),
  z.object({ type: z.literal('capture_recording'), sessionId: idSchema, csv: z.string() }),
] as const;
