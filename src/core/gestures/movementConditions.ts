import type { GestureParameters } from './gestureParameters';
import type { MovementCandidate, MovementFeatures } from './movementCandidate';
import type { RejectionReason } from './pipelineTypes';
import { isPoseSteady } from './poseMotion';
import { getProjection } from './similarity';

const MAX_HANGING_PITCH_DEG = -70;

/** Returns the conditions of parameters that a movement fails. */
export function listMovementFailures(
  { peakRadPerS, angleDeg, durationMs, axisShares, pose }: MovementFeatures,
  parameters: GestureParameters,
): RejectionReason[] {
  const reasons: RejectionReason[] = [];
  if (
    peakRadPerS < parameters.angularVelocityThresholdRadPerS ||
    durationMs > (parameters.windowMaxMs ?? Infinity)
  ) {
    reasons.push('too_slow');
  }
  if (
    getProjection(axisShares, parameters.templateVector) < parameters.minCorrelation ||
    angleDeg > parameters.maxAngleDeg ||
    durationMs < (parameters.windowMinMs ?? 0)
  ) {
    reasons.push('wrong_shape');
  }
  if (!isPoseSteady(pose, parameters.poseLimits)) reasons.push('arm_moving');
  return reasons;
}

/** Returns whether a stroke raises the arm from hanging or drops it there. Neither is a flick. */
export function isArmRaiseOrDrop({
  kind,
  sign,
  angleDeg,
  startPitchDeg,
}: MovementCandidate): boolean {
  const lowestPitchDeg = Math.min(startPitchDeg, startPitchDeg + sign * angleDeg);
  return kind !== 'rotate' && lowestPitchDeg < MAX_HANGING_PITCH_DEG;
}

/** Returns whether a stroke only undoes its wind-up. A flick goes on past the pose. */
export function isReturnToPose({ kind, angleDeg, pose }: MovementCandidate): boolean {
  return kind !== 'rotate' && pose.windUpDeg >= angleDeg;
}
