import type { Device } from '../model/device';
import type { Home } from '../model/home';
import { listRoomDevices } from '../model/homeQueries';
import type { Position, Room } from '../model/room';

/** Where the user points from, and what can be selected from there. */
export interface PointingLocation {
  room: Room;
  /** Null for the room's default position. */
  position: Position | null;
  /** The enabled devices of room, with the zones of position. */
  devices: Device[];
}

/** Falls back to the first room, and to the default position, when an ID is null or deleted. */
export function findPointingLocation(
  home: Home,
  { roomId, positionId }: { roomId: string | null; positionId: string | null },
): PointingLocation | null {
  const room = home.rooms.find(({ id }) => id === roomId) ?? home.rooms[0];
  if (!room) return null;
  const position =
    home.positions.find((entry) => entry.id === positionId && entry.roomId === room.id) ?? null;
  const devices = listRoomDevices(home, room.id, position?.id ?? null);
  return { room, position, devices: devices.filter((device) => device.enabled) };
}
