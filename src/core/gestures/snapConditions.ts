import type { GestureParameters } from './gestureParameters';
import type { RejectionReason } from './pipelineTypes';
import { isPoseSteady } from './poseMotion';
import { getCorrelation } from './similarity';
import type { SnapFeatures } from './snapCandidate';

/** Returns the conditions on the spike itself that snap fails: threshold and correlation. */
export function listSpikeFailures(
  snap: SnapFeatures,
  { peakThreshold, templateVector, minCorrelation }: GestureParameters,
): RejectionReason[] {
  const reasons: RejectionReason[] = [];
  if (snap.peak < peakThreshold) reasons.push('too_soft');
  if (getCorrelation(snap.envelope, templateVector) < minCorrelation) reasons.push('wrong_shape');
  return reasons;
}

export type WristRollRange = Pick<GestureParameters, 'wristRollMinDeg' | 'wristRollMaxDeg'>;

export function isWristRollInRange({ wristRollDeg }: SnapFeatures, range: WristRollRange): boolean {
  if (wristRollDeg === null) return true;
  return wristRollDeg >= range.wristRollMinDeg && wristRollDeg <= range.wristRollMaxDeg;
}

/** Returns every condition that snap fails, those on its pose included. */
export function listSnapFailures(
  snap: SnapFeatures,
  parameters: GestureParameters,
): RejectionReason[] {
  const reasons = listSpikeFailures(snap, parameters);
  if (!isPoseSteady(snap.pose, parameters.poseLimits)) reasons.push('arm_moving');
  if (!isWristRollInRange(snap, parameters)) reasons.push('wrist_turned');
  return reasons;
}
