import type { ActionMapping } from './actionMapping';
import type { Device } from './device';
import type { GestureProfile } from './gestureProfile';
import type { Home } from './home';
import type { GestureKind, Trigger } from './trigger';
import { DEFAULT_ZONE } from './zone';

/** Returns the devices of roomId with the zones of positionId; null is the default position. */
export function listRoomDevices(home: Home, roomId: string, positionId: string | null): Device[] {
  const devices = home.devices.filter((device) => device.roomId === roomId);
  const position = home.positions.find(({ id }) => id === positionId);
  if (!position) return devices;
  return devices.map((device) => ({
    ...device,
    ...(position.zonesByDeviceId[device.id] ?? DEFAULT_ZONE),
  }));
}

export function listUnassignedDevices(home: Home): Device[] {
  return home.devices.filter((device) => device.roomId === null);
}

export function findMapping(
  home: Home,
  deviceId: string,
  trigger: Trigger,
): ActionMapping | undefined {
  return home.mappings.find(
    (mapping) => mapping.deviceId === deviceId && mapping.trigger === trigger,
  );
}

export function hasMapping(mappings: ActionMapping[], deviceId: string): boolean {
  return mappings.some((mapping) => mapping.deviceId === deviceId);
}

export interface RecordCounts {
  roomCount: number;
  deviceCount: number;
  mappingCount: number;
  profileCount: number;
}

export function countRecords({ rooms, devices, mappings, profiles }: Home): RecordCounts {
  return {
    roomCount: rooms.length,
    deviceCount: devices.length,
    mappingCount: mappings.length,
    profileCount: profiles.length,
  };
}

export function findProfile(
  profiles: GestureProfile[],
  kind: GestureKind,
): GestureProfile | undefined {
  return profiles.find((profile) => profile.kind === kind);
}

/** A tap needs no training. */
export function isUntrainedTrigger(profiles: GestureProfile[], trigger: Trigger): boolean {
  return trigger !== 'tap' && !findProfile(profiles, trigger);
}
