import type { GestureProfile } from '../model/gestureProfile';
import type { GestureKind, RotationSign } from '../model/trigger';
import type { Direction } from '../model/zone';
import type { PointingTarget } from '../pointing/findCandidateDevice';
import type { PointingCalibration } from '../pointing/forearmDirection';
import type { Engagement } from '../pointing/pointingTracker';
import type { SensorSink } from '../sensors/samples';

export interface PipelineConfig extends PointingCalibration {
  /** The devices of the current room, with the zones of the current position. */
  devices: readonly PointingTarget[];
  /** A kind without a profile uses its default parameters. */
  profiles: readonly GestureProfile[];
  /** On a watch without a compass, the device that every gesture acts on. */
  fixedDeviceId: string | null;
  /** The devices on which a single snap fires without the wait for a second one. */
  instantSnapDeviceIds: readonly string[];
}

/** Where the forearm pointed when a gesture began. */
export interface GestureOnset {
  onsetPitchDeg: number;
  /** Null without orientation samples. */
  onsetDirection: Direction | null;
  /** The device that was engaged, or null. */
  deviceId: string | null;
}

export interface GestureEvent extends GestureOnset {
  kind: GestureKind;
  /** The onset, on the sensor clock. */
  timeMs: number;
  /** Set for `rotate` only. */
  rotationSign?: RotationSign;
}

export const REJECTION_REASONS = [
  /** A snap's peak was under the threshold. */
  'too_soft',
  /** A movement's angular velocity was under the threshold, or its stroke lasted too long. */
  'too_slow',
  /** The pose was not steady. */
  'arm_moving',
  /** A spike did not match the snap template, or a movement turned about another axis. */
  'wrong_shape',
  /** A snap was made with the wrist rolled far from where it was in training. */
  'wrist_turned',
  /** A rotation had no return stroke. */
  'no_return',
  /** A second snap came before or after the double-snap window. */
  'outside_window',
] as const;
export type RejectionReason = (typeof REJECTION_REASONS)[number];

/** A motion that resembled the gesture `kind` and failed one of its conditions. */
export interface RejectedAttempt extends GestureOnset {
  kind: GestureKind;
  timeMs: number;
  reason: RejectionReason;
}

export interface PipelineListener {
  /** Called at the orientation rate, with the heading offset already subtracted. */
  onDirection?(direction: Direction): void;
  onEngagementChange?(engagement: Engagement): void;
  /** Called when a snap starts the wait for a second one. Instant snap does not call it. */
  onFirstSnap?(onset: GestureOnset): void;
  onGesture(gesture: GestureEvent): void;
  onRejectedAttempt?(attempt: RejectedAttempt): void;
}

export interface GesturePipeline extends SensorSink {
  /** Keeps the engagement and a pending snap, unless their device or the axis sign changes. */
  setConfig(config: PipelineConfig): void;
  /** Ignores snaps from shortly before the latest sample until durationMs after it. */
  suppressSnaps(durationMs: number): void;
  /** Discards the sample history, the engagement and a pending snap. */
  resetState(): void;
  /** Returns the accelerometer's delivered rate, or null before a second of samples. */
  getSampleRateHz(): number | null;
}
