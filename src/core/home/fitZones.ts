import type { Device } from '../model/device';
import type { Home } from '../model/home';
import { listRoomDevices } from '../model/homeQueries';
import { MAX_ZONE_WIDTH_DEG, MIN_ZONE_WIDTH_DEG } from '../model/zone';
import { setZone, type RoomLocation } from './positionEdits';
import { getOverlapArc } from './zoneOverlaps';

/**
 * Returns the enabled devices that have a bearing, with the widest zones that do not overlap.
 * All zones grow by 1° in turn until each touches a neighbor, so neighbors share the gap evenly.
 * Bearings less than MIN_ZONE_WIDTH_DEG apart keep the minimum width and still overlap.
 */
export function fitZones(devices: readonly Device[]): Device[] {
  const fittedDevices = devices
    .filter((device) => device.enabled && !device.isOverhead && device.bearingDeg !== null)
    .map((device) => ({ ...device, zoneWidthDeg: MIN_ZONE_WIDTH_DEG }));

  const growingDevices = new Set(fittedDevices);
  while (growingDevices.size > 0) {
    for (const device of growingDevices) {
      const widerZone = { ...device, zoneWidthDeg: device.zoneWidthDeg + 1 };
      const isBlocked =
        widerZone.zoneWidthDeg > MAX_ZONE_WIDTH_DEG ||
        fittedDevices.some((other) => other !== device && getOverlapArc(widerZone, other) !== null);
      if (isBlocked) growingDevices.delete(device);
      else device.zoneWidthDeg = widerZone.zoneWidthDeg;
    }
  }
  return fittedDevices;
}

/** Returns whether fitZones would change the width of any of devices. */
export function canFitZones(devices: readonly Device[]): boolean {
  const widthsById = new Map(devices.map((device) => [device.id, device.zoneWidthDeg]));
  return fitZones(devices).some(({ id, zoneWidthDeg }) => zoneWidthDeg !== widthsById.get(id));
}

export function fitRoomZones(home: Home, { roomId, positionId }: RoomLocation): Home {
  return fitZones(listRoomDevices(home, roomId, positionId)).reduce(
    (fittedHome, device) => setZone(fittedHome, device.id, positionId, device),
    home,
  );
}
