import type { Home } from '../model/home';
import { listRoomDevices } from '../model/homeQueries';
import type { Direction } from '../model/zone';
import { roundBearingDeg } from '../pointing/angles';
import { getReference, setReference, setZone, type RoomLocation } from './positionEdits';
import { centerZone, isOverheadDirection } from './zoneCapture';

/**
 * Centers the device's zone on direction. The device also becomes the reference of location when
 * there is none, or when it was the reference before. An overhead heading is too unreliable for that.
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
  if (!isReference || isOverheadDirection(direction)) return updatedHome;
  return setReference(updatedHome, location, {
    referenceHeadingDeg: roundBearingDeg(direction.headingDeg),
    referenceName: device.name,
  });
}
