import type { Device } from '../model/device';
import type { Home } from '../model/home';
import type { Position } from '../model/room';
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
