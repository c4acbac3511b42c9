import { clampNumber } from '../clampNumber';
import type { RejectionReason } from '../gestures/pipelineTypes';
import type { PracticeAttempt } from '../link/captureMessages';
import type { Device } from '../model/device';
import { hasDirection, type Direction } from '../model/zone';
import { getSignedAngleDeg } from '../pointing/angles';

/** Where a direction lies relative to the nearest edge of a device's zone. */
interface ZoneMiss {
  deviceName: string;
  side: 'left' | 'right' | 'above' | 'below';
  angleDeg: number;
}

export type AttemptVerdict =
  | { type: 'rejected'; reason: RejectionReason }
  /** `too_brief`: the arm was inside the zone for less than the dwell time. */
  | { type: 'counted' | 'too_brief'; deviceName: string }
  /** `recognized`: the watch has no compass, so there is no direction to evaluate. */
  | { type: 'recognized' | 'no_devices' }
  | ({ type: 'outside_zone' } & ZoneMiss);

function measureZoneMiss(device: Device, { headingDeg, pitchDeg }: Direction): ZoneMiss {
  const { name: deviceName, bearingDeg, isOverhead } = device;
  const turnDeg = isOverhead || bearingDeg === null ? 0 : getSignedAngleDeg(bearingDeg, headingDeg);
  const horizontalMissDeg = Math.abs(turnDeg) - device.zoneWidthDeg / 2;
  const verticalMissDeg = pitchDeg - clampNumber(pitchDeg, device.pitchMinDeg, device.pitchMaxDeg);

  if (horizontalMissDeg > Math.abs(verticalMissDeg)) {
    return { deviceName, side: turnDeg < 0 ? 'left' : 'right', angleDeg: horizontalMissDeg };
  }
  const side = verticalMissDeg > 0 ? 'above' : 'below';
  return { deviceName, side, angleDeg: Math.abs(verticalMissDeg) };
}

/** Returns why attempt would, or would not, have acted on one of roomDevices. */
export function evaluateAttempt(attempt: PracticeAttempt, roomDevices: Device[]): AttemptVerdict {
  const { rejectionReason, deviceId, direction } = attempt;
  if (rejectionReason) return { type: 'rejected', reason: rejectionReason };

  const engagedDevice = roomDevices.find((device) => device.id === deviceId);
  if (engagedDevice) return { type: 'counted', deviceName: engagedDevice.name };
  if (!direction) return { type: 'recognized' };

  const [nearestMiss] = roomDevices
    .filter((device) => device.enabled && hasDirection(device))
    .map((device) => measureZoneMiss(device, direction))
    .sort((first, second) => first.angleDeg - second.angleDeg);
  if (!nearestMiss) return { type: 'no_devices' };
  if (nearestMiss.angleDeg === 0) return { type: 'too_brief', deviceName: nearestMiss.deviceName };
  const angleDeg = Math.max(1, Math.round(nearestMiss.angleDeg));
  return { type: 'outside_zone', ...nearestMiss, angleDeg };
}

export function isCountedVerdict({ type }: AttemptVerdict): boolean {
  return type === 'counted' || type === 'recognized';
}
