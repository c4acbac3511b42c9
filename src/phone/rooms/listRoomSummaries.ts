import type { Device } from '../../core/model/device';
import type { Home } from '../../core/model/home';
import type { Room } from '../../core/model/room';

export interface RoomSummary {
  room: Room;
  devices: Device[];
}

/** Returns each room with its devices, by sortOrder, in one pass over home.devices. */
export function listRoomSummaries({ rooms, devices }: Home): RoomSummary[] {
  const summariesByRoomId = new Map<string | null, RoomSummary>(
    rooms.map((room) => [room.id, { room, devices: [] }]),
  );
  for (const device of devices) summariesByRoomId.get(device.roomId)?.devices.push(device);
  return [...summariesByRoomId.values()].sort(
    (first, second) => first.room.sortOrder - second.room.sortOrder,
  );
}
