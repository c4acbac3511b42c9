import { MAX_PITCH_DEG } from '../model/limits';
import { DEFAULT_ZONE, type Direction, type Zone } from '../model/zone';
import { roundBearingDeg } from '../pointing/angles';

/** Heading error grows as 1 / cos(pitch): above this pitch it has more than doubled. */
const MAX_RELIABLE_PITCH_DEG = 65;

/** Below MAX_RELIABLE_PITCH_DEG, so that a device captured at the threshold has a margin. */
const OVERHEAD_MIN_PITCH_DEG = 55;

const DEFAULT_BAND_HEIGHT_DEG = DEFAULT_ZONE.pitchMaxDeg - DEFAULT_ZONE.pitchMinDeg;

export function isOverheadDirection({ pitchDeg }: Direction): boolean {
  return pitchDeg > MAX_RELIABLE_PITCH_DEG;
}

export function hasReliableHeading({ pitchDeg }: Direction): boolean {
  return Math.abs(pitchDeg) <= MAX_RELIABLE_PITCH_DEG;
}

/** A band that is invalid, or that a previous capture clamped, gets the default height back. */
function getBandHeightDeg({ pitchMinDeg, pitchMaxDeg }: Zone): number {
  const heightDeg = pitchMaxDeg - pitchMinDeg;
  if (heightDeg <= 0) return DEFAULT_BAND_HEIGHT_DEG;
  const isClamped = pitchMinDeg === -MAX_PITCH_DEG || pitchMaxDeg === MAX_PITCH_DEG;
  return isClamped ? Math.max(heightDeg, DEFAULT_BAND_HEIGHT_DEG) : heightDeg;
}

/** Switches zone to or from overhead, with that kind's default pitch band. bearingDeg is kept. */
export function setOverhead(zone: Zone, isOverhead: boolean): Zone {
  return {
    bearingDeg: zone.bearingDeg,
    zoneWidthDeg: zone.zoneWidthDeg,
    pitchMinDeg: isOverhead ? OVERHEAD_MIN_PITCH_DEG : DEFAULT_ZONE.pitchMinDeg,
    pitchMaxDeg: isOverhead ? MAX_PITCH_DEG : DEFAULT_ZONE.pitchMaxDeg,
    isOverhead,
  };
}

/**
 * Returns a zone of the same size as zone, centered on direction and clamped to ±90° of pitch.
 * An overhead zone stays overhead only when direction is overhead too.
 */
export function centerZone(zone: Zone, direction: Direction): Zone {
  const bearingDeg = roundBearingDeg(direction.headingDeg);
  if (zone.isOverhead && isOverheadDirection(direction)) {
    return setOverhead({ ...zone, bearingDeg }, true);
  }
  const pitchDeg = Math.round(direction.pitchDeg);
  const halfHeightDeg = Math.ceil(getBandHeightDeg(zone) / 2);
  return {
    bearingDeg,
    zoneWidthDeg: zone.zoneWidthDeg,
    pitchMinDeg: Math.max(-MAX_PITCH_DEG, pitchDeg - halfHeightDeg),
    pitchMaxDeg: Math.min(MAX_PITCH_DEG, pitchDeg + halfHeightDeg),
    isOverhead: false,
  };
}
