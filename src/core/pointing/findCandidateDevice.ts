import type { Device } from '../model/device';
import type { Direction, Zone } from '../model/zone';
import { getAngularDistanceDeg } from './angles';

/** The fields of a Device that pointing reads. */
export type PointingTarget = Zone & Pick<Device, 'id' | 'enabled'>;

/**
 * Returns the angle from direction to the center of zone, or null when direction is more than
 * marginDeg outside it. The center of an overhead zone is the middle of its pitch band.
 */
export function getDistanceInZoneDeg(
  zone: Zone,
  { headingDeg, pitchDeg }: Direction,
  marginDeg: number,
): number | null {
  if (pitchDeg < zone.pitchMinDeg - marginDeg || pitchDeg > zone.pitchMaxDeg + marginDeg) {
    return null;
  }
  if (zone.isOverhead) return Math.abs(pitchDeg - (zone.pitchMinDeg + zone.pitchMaxDeg) / 2);
  if (zone.bearingDeg === null) return null;
  const distanceDeg = getAngularDistanceDeg(headingDeg, zone.bearingDeg);
  return distanceDeg <= zone.zoneWidthDeg / 2 + marginDeg ? distanceDeg : null;
}

/** Returns the enabled device whose zone contains direction at the smallest angular distance. */
export function findCandidateDevice<Target extends PointingTarget>(
  devices: readonly Target[],
  direction: Direction,
): Target | null {
  let candidate: Target | null = null;
  let minDistanceDeg = Infinity;
  for (const device of devices) {
    const distanceDeg = device.enabled ? getDistanceInZoneDeg(device, direction, 0) : null;
    if (distanceDeg !== null && distanceDeg < minDistanceDeg) {
      candidate = device;
      minDistanceDeg = distanceDeg;
    }
  }
  return candidate;
}
