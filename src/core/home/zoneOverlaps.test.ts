import fc from 'fast-check';

import { createDevice } from '../../../test/fixtures/factories';
import type { Device } from '../model/device';
import { findCandidateDevice } from '../pointing/findCandidateDevice';
import { getOverlapArc, listOverlaps } from './zoneOverlaps';

const lamp = createDevice({ bearingDeg: 10, zoneWidthDeg: 30 });

describe('listOverlaps', () => {
  it.each<[string, Partial<Device>, number]>([
    ['across north', { bearingDeg: 350 }, 10],
    ['just above the tolerance', { bearingDeg: 34 }, 6],
    ['with a zone that contains it', { bearingDeg: 15, zoneWidthDeg: 90 }, 30],
    ['with a low overhead zone', { isOverhead: true, pitchMinDeg: 20, pitchMaxDeg: 90 }, 30],
  ])('reports an overlap %s', (_, overrides, overlapDeg) => {
    const device = createDevice(overrides);

    expect(listOverlaps(lamp, [lamp, device])).toEqual([{ device, overlapDeg }]);
  });

  it.each<[string, Partial<Device>]>([
    ['an overlap of exactly 5°', { bearingDeg: 35 }],
    ['pitch bands that only touch', { bearingDeg: 10, pitchMinDeg: 30, pitchMaxDeg: 60 }],
    ['a device without a direction', { bearingDeg: null }],
    ['a disabled device', { bearingDeg: 10, enabled: false }],
  ])('ignores %s', (_, overrides) => {
    expect(listOverlaps(lamp, [lamp, createDevice(overrides)])).toEqual([]);
  });

  it('lists the largest overlap first', () => {
    const roomDevices = [createDevice({ bearingDeg: 30 }), createDevice({ bearingDeg: 5 })];

    const overlaps = listOverlaps(lamp, roomDevices);

    expect(overlaps.map(({ overlapDeg }) => overlapDeg)).toEqual([25, 10]);
  });
});

describe('getOverlapArc', () => {
  const deviceArbitrary = fc
    .record({ bearingDeg: fc.nat(359), zoneWidthDeg: fc.integer({ min: 10, max: 90 }) })
    .map((zone) => createDevice(zone));

  it('measures the headings at which both devices are candidates', () => {
    const stepDeg = 0.5;
    const directions = Array.from({ length: 360 / stepDeg }, (_, index) => ({
      headingDeg: (index + 0.5) * stepDeg,
      pitchDeg: 0,
    }));

    fc.assert(
      fc.property(deviceArbitrary, deviceArbitrary, (first, second) => {
        const sharedDirections = directions.filter(
          (direction) =>
            findCandidateDevice([first], direction) && findCandidateDevice([second], direction),
        );

        expect(getOverlapArc(first, second)?.sweepDeg ?? 0).toBe(sharedDirections.length * stepDeg);
      }),
    );
  });
});
