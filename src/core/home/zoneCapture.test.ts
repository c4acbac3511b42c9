import { DEFAULT_ZONE } from '../model/zone';
import { getDistanceInZoneDeg } from '../pointing/findCandidateDevice';
import { centerZone, isOverheadDirection, setOverhead } from './zoneCapture';

describe('centerZone', () => {
  it('stores a heading of 359.6 as bearing 0', () => {
    expect(centerZone(DEFAULT_ZONE, { headingDeg: 359.6, pitchDeg: 0 }).bearingDeg).toBe(0);
  });

  it.each([
    [12.4, -18, 42],
    [80, 50, 90],
    [-90, -90, -60],
  ])('centers the pitch band on %d as [%d, %d]', (pitchDeg, pitchMinDeg, pitchMaxDeg) => {
    const zone = centerZone(DEFAULT_ZONE, { headingDeg: 0, pitchDeg });

    expect(zone).toMatchObject({ pitchMinDeg, pitchMaxDeg });
  });

  it('keeps the height of a customized pitch band', () => {
    const narrowZone = { ...DEFAULT_ZONE, pitchMinDeg: 0, pitchMaxDeg: 20 };

    const zone = centerZone(narrowZone, { headingDeg: 0, pitchDeg: -20 });

    expect(zone).toMatchObject({ pitchMinDeg: -30, pitchMaxDeg: -10 });
  });

  it.each([-40, -20])('replaces the invalid pitch band [-20, %d]', (pitchMaxDeg) => {
    const invalidZone = { ...DEFAULT_ZONE, pitchMinDeg: -20, pitchMaxDeg };

    const zone = centerZone(invalidZone, { headingDeg: 0, pitchDeg: 10 });

    expect(zone).toMatchObject({ pitchMinDeg: -20, pitchMaxDeg: 40 });
  });

  it('restores the height of a band that a previous capture clamped', () => {
    const clampedZone = centerZone(DEFAULT_ZONE, { headingDeg: 0, pitchDeg: 85 });

    const zone = centerZone(clampedZone, { headingDeg: 0, pitchDeg: 0 });

    expect(zone).toMatchObject({ pitchMinDeg: -30, pitchMaxDeg: 30 });
  });

  it.each([
    [80, true],
    [10, false],
  ])('sets isOverhead of an overhead zone captured at pitch %d to %s', (pitchDeg, expected) => {
    const overheadZone = setOverhead(DEFAULT_ZONE, true);

    expect(centerZone(overheadZone, { headingDeg: 0, pitchDeg }).isOverhead).toBe(expected);
  });
});

describe('isOverheadDirection', () => {
  it.each([
    [65, false],
    [65.1, true],
    [-80, false],
  ])('returns for a pitch of %d: %s', (pitchDeg, expected) => {
    expect(isOverheadDirection({ headingDeg: 0, pitchDeg })).toBe(expected);
  });
});

describe('setOverhead', () => {
  it.each([0, 130, 270])('gives a zone that contains a raised arm at heading %d', (headingDeg) => {
    const zone = setOverhead({ ...DEFAULT_ZONE, bearingDeg: 40 }, true);

    expect(getDistanceInZoneDeg(zone, { headingDeg, pitchDeg: 66 }, 0)).not.toBeNull();
  });

  it('keeps the bearing through a switch to overhead and back', () => {
    const zone = { ...DEFAULT_ZONE, bearingDeg: 40 };

    expect(setOverhead(setOverhead(zone, true), false)).toEqual(zone);
  });
});
