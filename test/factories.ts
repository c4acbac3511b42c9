import type { HubEntity } from '../src/core/hub/hubEntity';
import type { ActionLogEntry } from '../src/core/model/actionLog';
import type { ActionMapping } from '../src/core/model/actionMapping';
import type { Device } from '../src/core/model/device';
import { EMPTY_HOME, type Home } from '../src/core/model/home';
import type { Position, Room } from '../src/core/model/room';
import { DEFAULT_ZONE } from '../src/core/model/zone';

export const ROOM_ID = 'living-room';
export const TIMESTAMP = '2027-01-08T12:00:00.000Z';

let idCount = 0;

export function createId(): string {
  idCount += 1;
  return `id-${idCount}`;
}

export function createRoom(overrides: Partial<Room> = {}): Room {
  return {
    id: ROOM_ID,
    name: 'Living room',
    referenceHeadingDeg: null,
    referenceName: null,
    sortOrder: 0,
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

export function createPosition(overrides: Partial<Position> = {}): Position {
  return {
    id: createId(),
    roomId: ROOM_ID,
    name: 'Sofa',
    referenceHeadingDeg: null,
    referenceName: null,
    zonesByDeviceId: {},
    ...overrides,
  };
}

export function createDevice(overrides: Partial<Device> = {}): Device {
  return {
    ...DEFAULT_ZONE,
    bearingDeg: 90,
    id: createId(),
    roomId: ROOM_ID,
    name: 'Floor lamp',
    entityId: 'light.bed_light',
    lastHubEntityId: overrides.entityId ?? 'light.bed_light',
    domain: 'light',
    deviceClass: null,
    enabled: true,
    requiresHold: false,
    colorIndex: 0,
    ...overrides,
  };
}

export function createMapping(
  overrides: Partial<ActionMapping> & Pick<ActionMapping, 'deviceId'>,
): ActionMapping {
  return {
    id: createId(),
    trigger: 'snap',
    service: 'light.toggle',
    data: {},
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

/** Returns a home with one room, the default room of createDevice. */
export function createHome(overrides: Partial<Home> = {}): Home {
  return { ...EMPTY_HOME, rooms: [createRoom()], ...overrides };
}

export function createEntity(overrides: Partial<HubEntity> = {}): HubEntity {
  return {
    entityId: 'light.bed_light',
    name: 'Bed Light',
    state: 'off',
    attributes: {},
    ...overrides,
  };
}

export function createLogEntry(overrides: Partial<ActionLogEntry> = {}): ActionLogEntry {
  return {
    id: createId(),
    deviceId: 'floor-lamp',
    deviceName: 'Floor lamp',
    trigger: 'snap',
    result: 'ok',
    message: { code: 'sent' },
    at: TIMESTAMP,
    ...overrides,
  };
}
