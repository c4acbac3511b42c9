import { getTimestamp } from '../clock';
import type { RecordContext } from '../model/fields';
import type { Home } from '../model/home';
import type { Room } from '../model/room';

/** Returns a room without a reference heading that sorts after existingRooms. */
export function createEmptyRoom(
  existingRooms: readonly Room[],
  name: string,
  context: RecordContext,
): Room {
  return {
    id: context.createId(),
    name,
    referenceHeadingDeg: null,
    referenceName: null,
    sortOrder: Math.max(-1, ...existingRooms.map((room) => room.sortOrder)) + 1,
    createdAt: getTimestamp(context.clock),
  };
}

export function addRoom(home: Home, room: Room): Home {
  return { ...home, rooms: [...home.rooms, room] };
}

export function renameRoom(home: Home, roomId: string, name: string): Home {
  return {
    ...home,
    rooms: home.rooms.map((room) => (room.id === roomId ? { ...room, name } : room)),
  };
}

/** Removes the room and its positions. Its devices become unassigned and keep their mappings. */
export function deleteRoom(home: Home, roomId: string): Home {
  return {
    ...home,
    rooms: home.rooms.filter((room) => room.id !== roomId),
    positions: home.positions.filter((position) => position.roomId !== roomId),
    devices: home.devices.map((device) =>
      device.roomId === roomId ? { ...device, roomId: null } : device,
    ),
  };
}
