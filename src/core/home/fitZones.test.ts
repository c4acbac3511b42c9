import fc from 'fast-check';

import { createDevice } from '../../../test/fixtures/factories';
import type { Device } from '../model/device';
import { MAX_ZONE_WIDTH_DEG } from '../model/zone';
import { canFitZones, fitZones } from './fitZones';
import { getOverlapArc } from './zoneOverlaps';

/** Bearings are distinct multiples of 11°, so they are further apart than the minimum width. */
const devicesArbitrary = fc
  .uniqueArray(fc.nat(31), { minLength: 1, maxLength: 8 })
  .map((indexes) => indexes.map((index) => createDevice({ bearingDeg: index * 11 })));

function hasOverlap(device: Device, roomDevices: Device[]): boolean {
  return roomDevices.some((other) => other.id !== device.id && getOverlapArc(device, other));
}

describe('fitZones', () => {
  it.each([
    { bearingsDeg: [90], expectedWidthsDeg: [90] },
    { bearingsDeg: [340, 20], expectedWidthsDeg: [40, 40] },
    { bearingsDeg: [0, 30, 80], expectedWidthsDeg: [30, 30, 70] },
    { bearingsDeg: [100, 104], expectedWidthsDeg: [10, 10] },
  ])('fits bearings $bearingsDeg to $expectedWidthsDeg', ({ bearingsDeg, expectedWidthsDeg }) => {
    const devices = bearingsDeg.map((bearingDeg) => createDevice({ bearingDeg }));

    expect(fitZones(devices).map((device) => device.zoneWidthDeg)).toEqual(expectedWidthsDeg);
  });

  it.each<[string, Partial<Device>]>([
    ['is disabled', { enabled: false }],
    ['is overhead', { isOverhead: true }],
    ['has another pitch band', { pitchMinDeg: 35, pitchMaxDeg: 60 }],
  ])('is not limited by a neighbor that %s', (_, overrides) => {
    const neighbor = createDevice({ bearingDeg: 100, ...overrides });

    const [lamp] = fitZones([createDevice({ bearingDeg: 90 }), neighbor]);

    expect(lamp?.zoneWidthDeg).toBe(MAX_ZONE_WIDTH_DEG);
  });

  it('leaves no overlap', () => {
    fc.assert(
      fc.property(devicesArbitrary.map(fitZones), (devices) =>
        devices.every((device) => !hasOverlap(device, devices)),
      ),
    );
  });

  it('leaves no zone that could be wider', () => {
    fc.assert(
      fc.property(devicesArbitrary.map(fitZones), (devices) =>
        devices
          .filter((device) => device.zoneWidthDeg < MAX_ZONE_WIDTH_DEG)
          .every((device) =>
            hasOverlap({ ...device, zoneWidthDeg: device.zoneWidthDeg + 1 }, devices),
          ),
      ),
    );
  });

  it('is idempotent', () => {
    fc.assert(fc.property(devicesArbitrary.map(fitZones), (devices) => !canFitZones(devices)));
  });
});
