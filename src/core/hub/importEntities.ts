import { createDefaultMappings } from '../actions/defaultMappings';
import { selectColorIndex } from '../home/deviceColors';
import { createEmptyDevice } from '../home/deviceEdits';
import { createEmptyRoom } from '../home/roomEdits';
import { ZONE_COLOR_COUNT, type Device } from '../model/device';
import type { RecordContext } from '../model/fields';
import type { Home } from '../model/home';
import { normalizeSearchText } from '../text/normalizeSearchText';
import { truncateName } from '../text/truncateName';
import { linkDeviceToEntity } from './entityLinks';
import type { HubEntity } from './hubEntity';

interface ImportOptions {
  /** The room of each device that has no roomName; null leaves it unassigned. */
  roomId: string | null;
  isDemo: boolean;
}

interface ImportItem {
  entity: HubEntity;
  /** Selects the room with this name, which is created when the home has none. */
  roomName?: string;
}

/** Returns a device without a direction. */
export function createDeviceFromEntity(
  entity: HubEntity,
  { roomId, isDemo }: ImportOptions,
  context: RecordContext,
): Device {
  const unlinkedDevice = createEmptyDevice(roomId, truncateName(entity.name), context);
  return linkDeviceToEntity(unlinkedDevice, entity, { isDemo });
}

/** Includes the entities that unlinked devices remember, so Relink creates no duplicate later. */
export function getImportedEntityIds(home: Home): Set<string | null> {
  return new Set(home.devices.map((device) => device.entityId ?? device.lastHubEntityId));
}

/** Adds a device with default mappings for each entity of items that home does not have yet. */
export function importEntities(
  home: Home,
  items: ImportItem[],
  options: ImportOptions,
  context: RecordContext,
): Home {
  const rooms = [...home.rooms];
  const devices = [...home.devices];
  const mappings = [...home.mappings];
  const importedIds = getImportedEntityIds(home);
  const roomIdsByName = new Map(rooms.map(({ id, name }) => [normalizeSearchText(name), id]));
  const latestDevicesByRoomId = new Map<string | null, Device[]>();

  function findOrAddRoom(name: string): string {
    const existingId = roomIdsByName.get(normalizeSearchText(name));
    if (existingId) return existingId;
    const room = createEmptyRoom(rooms, name, context);
    rooms.push(room);
    roomIdsByName.set(normalizeSearchText(name), room.id);
    return room.id;
  }

  // Comparing colors with a room's latest devices only keeps a large import linear.
  function trackLatestDevice(device: Device): void {
    const latestDevices = [...(latestDevicesByRoomId.get(device.roomId) ?? []), device];
    latestDevicesByRoomId.set(device.roomId, latestDevices.slice(-(ZONE_COLOR_COUNT - 1)));
  }

  home.devices.forEach(trackLatestDevice);
  for (const { entity, roomName } of items) {
    if (importedIds.has(entity.entityId)) continue;
    importedIds.add(entity.entityId);

    const roomId = roomName ? findOrAddRoom(truncateName(roomName)) : options.roomId;
    const device = {
      ...createDeviceFromEntity(entity, { ...options, roomId }, context),
      colorIndex: selectColorIndex(latestDevicesByRoomId.get(roomId) ?? []),
    };
    trackLatestDevice(device);
    devices.push(device);
    mappings.push(...createDefaultMappings(device, entity, context));
  }
  return { ...home, rooms, devices, mappings };
}
