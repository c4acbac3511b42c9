import type { Device } from '../model/device';
import type { Home } from '../model/home';
import { listRoomDevices } from '../model/homeQueries';
import { hasDirection, type Direction } from '../model/zone';
import { roundBearingDeg } from '../pointing/angles';
import { getReference, setReference, setZone, type RoomLocation } from './positionEdits';
import { centerZone, hasReliableHeading } from './zoneCapture';

export function needsDirection(device: Device): boolean {
  return device.enabled && !hasDirection(device);
}

/** Returns the roomDevices that need a direction or, when none does, all the enabled ones. */
export function listGuidedDevices(roomDevices: readonly Device[]): Device[] {
  const pendingDevices = roomDevices.filter(needsDirection);
  return pendingDevices.length > 0 ? pendingDevices : roomDevices.filter(({ enabled }) => enabled);
}

/**
 * Centers the device's zone on direction. The device also becomes the reference of location when
 * there is none, or when it was the reference before, unless direction is near the vertical.
 */
export function applyGuidedDirection(
  home: Home,
  location: RoomLocation,
  deviceId: string,
  direction: Direction,
): Home {
  const { roomId, positionId } = location;
  const device = listRoomDevices(home, roomId, positionId).find(({ id }) => id === deviceId);
  if (!device) return home;

  const updatedHome = setZone(home, deviceId, positionId, centerZone(device, direction));
  const { referenceHeadingDeg, referenceName } = getReference(home, location);
  const isReference = referenceHeadingDeg === null || referenceName === device.name;
  if (!isReference || !hasReliableHeading(direction)) return updatedHome;
  return setReference(updatedHome, location, {
    referenceHeadingDeg: roundBearingDeg(direction.headingDeg),
    referenceName: device.name,
  });
}
