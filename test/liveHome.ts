import { createDevice, createHome, createMapping, createRoom } from './factories';

export const LAMP = createDevice({ id: 'lamp', entityId: 'light.floor_lamp', bearingDeg: 90 });

export const TELEVISION = createDevice({
  id: 'television',
  name: 'Television',
  entityId: 'media_player.television',
  domain: 'media_player',
  bearingDeg: 150,
  colorIndex: 1,
});

export const GARAGE_DOOR = createDevice({
  id: 'garage-door',
  name: 'Garage door',
  entityId: 'cover.garage_door',
  domain: 'other',
  deviceClass: 'garage',
  bearingDeg: 270,
  colorIndex: 2,
});

export const EMPTY_ROOM = createRoom({ id: 'kitchen', name: 'Kitchen', sortOrder: 1 });

/** A living room whose three devices are on the test hub, and an empty kitchen. */
export const LIVE_HOME = createHome({
  rooms: [createRoom(), EMPTY_ROOM],
  devices: [LAMP, TELEVISION, GARAGE_DOOR],
  mappings: (['tap', 'snap'] as const).flatMap((trigger) => [
    createMapping({ trigger, deviceId: LAMP.id, service: 'light.toggle' }),
    createMapping({ trigger, deviceId: TELEVISION.id, service: 'media_player.toggle' }),
    createMapping({ trigger, deviceId: GARAGE_DOOR.id, service: 'cover.open_cover' }),
  ]),
});
