import type { Device } from '../model/device';
import type { RecordContext } from '../model/fields';
import type { Home } from '../model/home';
import type { Position, Room } from '../model/room';
import { DEFAULT_ZONE } from '../model/zone';
import { selectColorIndex } from './deviceColors';

/** The fields that change without an effect on other records. */
type DevicePatch = Partial<Omit<Device, 'id' | 'roomId'>>;

function removePositionZones(positions: Position[], deviceId: string): Position[] {
  return positions.map((position) => {
    const { [deviceId]: removedZone, ...zonesByDeviceId } = position.zonesByDeviceId;
    return removedZone ? { ...position, zonesByDeviceId } : position;
  });
}

/** Returns device in roomId, with a color that is distinct there where one is free. */
function assignRoom(home: Home, device: Device, roomId: string | null): Device {
  const roomDevices = home.devices.filter((other) => other.roomId === roomId);
  return { ...device, roomId, colorIndex: selectColorIndex(roomDevices, device.colorIndex) };
}

/** Returns a device without an entity or a direction. */
export function createEmptyDevice(
  roomId: string | null,
  name: string,
  context: RecordContext,
): Device {
  return {
    ...DEFAULT_ZONE,
    id: context.createId(),
    roomId,
    name,
    entityId: null,
    lastHubEntityId: null,
    domain: 'other',
    deviceClass: null,
    enabled: true,
    requiresHold: false,
    colorIndex: 0,
  };
}

export function addDevice(home: Home, device: Device): Home {
  return { ...home, devices: [...home.devices, assignRoom(home, device, device.roomId)] };
}

export function updateDevice(home: Home, deviceId: string, patch: DevicePatch): Home {
  return {
    ...home,
    devices: home.devices.map((device) =>
      device.id === deviceId ? { ...device, ...patch } : device,
    ),
  };
}

/** Also renames the references to savedDevice.name, unless its room has two of that name. */
export function renameDevice(home: Home, savedDevice: Device, name: string): Home {
  const { id: deviceId, roomId, name: previousName } = savedDevice;
  const renamedHome = updateDevice(home, deviceId, { name });
  const isNameShared = home.devices.some(
    (other) => other.id !== deviceId && other.roomId === roomId && other.name === previousName,
  );
  if (isNameShared) return renamedHome;

  function renameReference<Owner extends Room | Position>(owner: Owner): Owner {
    return owner.referenceName === previousName ? { ...owner, referenceName: name } : owner;
  }
  return {
    ...renamedHome,
    rooms: home.rooms.map((room) => (room.id === roomId ? renameReference(room) : room)),
    positions: home.positions.map((position) =>
      position.roomId === roomId ? renameReference(position) : position,
    ),
  };
}

/** Moves the device to roomId and removes its zones from the positions of its previous room. */
export function moveDevice(home: Home, deviceId: string, roomId: string | null): Home {
  const device = home.devices.find(({ id }) => id === deviceId);
  if (!device || device.roomId === roomId) return home;
  const movedDevice = assignRoom(home, device, roomId);
  return {
    ...home,
    devices: home.devices.map((other) => (other === device ? movedDevice : other)),
    positions: removePositionZones(home.positions, deviceId),
  };
}

/** Removes the device with its mappings and its position zones. */
export function deleteDevice(home: Home, deviceId: string): Home {
  return {
    ...home,
    devices: home.devices.filter((device) => device.id !== deviceId),
    mappings: home.mappings.filter((mapping) => mapping.deviceId !== deviceId),
    positions: removePositionZones(home.positions, deviceId),
  };
}
