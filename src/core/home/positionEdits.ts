import type { Home } from '../model/home';
import type { Position, Room } from '../model/room';
import type { Zone } from '../model/zone';
import { updateDevice } from './deviceEdits';

/** A location to point from. A null positionId is the room's default position. */
export interface RoomLocation {
  roomId: string;
  positionId: string | null;
}

export type Reference = Pick<Room, 'referenceHeadingDeg' | 'referenceName'>;

const EMPTY_REFERENCE: Reference = { referenceHeadingDeg: null, referenceName: null };

function updatePosition(home: Home, positionId: string, patch: Partial<Position>): Home {
  return {
    ...home,
    positions: home.positions.map((position) =>
      position.id === positionId ? { ...position, ...patch } : position,
    ),
  };
}

/** Adds a position that has no reference heading and no directions. */
export function addPosition(home: Home, fields: Pick<Position, 'id' | 'roomId' | 'name'>): Home {
  const position: Position = { ...fields, ...EMPTY_REFERENCE, zonesByDeviceId: {} };
  return { ...home, positions: [...home.positions, position] };
}

export function renamePosition(home: Home, positionId: string, name: string): Home {
  return updatePosition(home, positionId, { name });
}

export function deletePosition(home: Home, positionId: string): Home {
  return { ...home, positions: home.positions.filter(({ id }) => id !== positionId) };
}

export function getReference(home: Home, { roomId, positionId }: RoomLocation): Reference {
  const owner =
    positionId === null
      ? home.rooms.find(({ id }) => id === roomId)
      : home.positions.find(({ id }) => id === positionId);
  const { referenceHeadingDeg, referenceName } = owner ?? EMPTY_REFERENCE;
  return { referenceHeadingDeg, referenceName };
}

export function setReference(
  home: Home,
  { roomId, positionId }: RoomLocation,
  reference: Reference,
): Home {
  if (positionId !== null) return updatePosition(home, positionId, reference);
  return {
    ...home,
    rooms: home.rooms.map((room) => (room.id === roomId ? { ...room, ...reference } : room)),
  };
}

/** Clears a referenceName that names a device, because the new heading can be of anything. */
export function setReferenceHeading(
  home: Home,
  location: RoomLocation,
  referenceHeadingDeg: number,
): Home {
  const { referenceName } = getReference(home, location);
  const isDeviceName = home.devices.some(
    ({ roomId, name }) => roomId === location.roomId && name === referenceName,
  );
  return setReference(home, location, {
    referenceHeadingDeg,
    referenceName: isDeviceName ? null : referenceName,
  });
}

/** Sets the device's zone from positionId. It has no effect when the position is in another room. */
export function setZone(
  home: Home,
  deviceId: string,
  positionId: string | null,
  { bearingDeg, zoneWidthDeg, pitchMinDeg, pitchMaxDeg, isOverhead }: Zone,
): Home {
  // A Device is also a Zone, so copy the zone fields only.
  const zone: Zone = { bearingDeg, zoneWidthDeg, pitchMinDeg, pitchMaxDeg, isOverhead };
  if (positionId === null) return updateDevice(home, deviceId, zone);

  const position = home.positions.find(({ id }) => id === positionId);
  const device = home.devices.find(({ id }) => id === deviceId);
  if (!position || position.roomId !== device?.roomId) return home;
  return updatePosition(home, positionId, {
    zonesByDeviceId: { ...position.zonesByDeviceId, [deviceId]: zone },
  });
}
