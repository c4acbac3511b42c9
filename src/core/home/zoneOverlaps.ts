import type { Device } from '../model/device';
import { hasDirection, type Zone } from '../model/zone';
import { getSignedAngleDeg, normalizeHeadingDeg } from '../pointing/angles';

/** An overlap of exactly this size gives no warning. */
const MAX_TOLERATED_OVERLAP_DEG = 5;

/** The headings from startDeg clockwise through sweepDeg. */
export interface Arc {
  startDeg: number;
  sweepDeg: number;
}

export interface ZoneOverlap {
  device: Device;
  overlapDeg: number;
}

/** Bands that only touch do not intersect. */
function hasPitchIntersection(first: Zone, second: Zone): boolean {
  'worklet';
  return first.pitchMinDeg < second.pitchMaxDeg && second.pitchMinDeg < first.pitchMaxDeg;
}

/** Returns the headings of zone: all of them when it is overhead, null without a direction. */
export function getZoneArc({ bearingDeg, zoneWidthDeg, isOverhead }: Zone): Arc | null {
  'worklet';
  if (isOverhead) return { startDeg: 0, sweepDeg: 360 };
  if (bearingDeg === null) return null;
  return { startDeg: normalizeHeadingDeg(bearingDeg - zoneWidthDeg / 2), sweepDeg: zoneWidthDeg };
}

/** Returns the headings that both zones contain at some pitch, or null when there are none. */
export function getOverlapArc(first: Zone, second: Zone): Arc | null {
  'worklet';
  const firstArc = getZoneArc(first);
  const secondArc = getZoneArc(second);
  if (!firstArc || !secondArc || !hasPitchIntersection(first, second)) return null;
  if (first.isOverhead) return secondArc;
  if (second.isOverhead) return firstArc;

  const secondOffsetDeg = getSignedAngleDeg(firstArc.startDeg, secondArc.startDeg);
  const startOffsetDeg = Math.max(0, secondOffsetDeg);
  const endOffsetDeg = Math.min(firstArc.sweepDeg, secondOffsetDeg + secondArc.sweepDeg);
  if (endOffsetDeg <= startOffsetDeg) return null;
  return {
    startDeg: normalizeHeadingDeg(firstArc.startDeg + startOffsetDeg),
    sweepDeg: endOffsetDeg - startOffsetDeg,
  };
}

/**
 * Returns the roomDevices that overlap device by more than 5°, largest overlap first. A disabled
 * device is never a candidate, so it overlaps nothing.
 */
export function listOverlaps(device: Device, roomDevices: readonly Device[]): ZoneOverlap[] {
  if (!device.enabled || !hasDirection(device)) return [];
  return roomDevices
    .filter((other) => other.id !== device.id && other.enabled)
    .map((other) => ({ device: other, overlapDeg: getOverlapArc(device, other)?.sweepDeg ?? 0 }))
    .filter(({ overlapDeg }) => overlapDeg > MAX_TOLERATED_OVERLAP_DEG)
    .sort((first, second) => second.overlapDeg - first.overlapDeg);
}
