import {
  createDevice,
  createHome,
  createId,
  createRoom,
  ROOM_ID,
} from '../../../test/fixtures/factories';
import { systemClock } from '../clock';
import { createDemoEntity } from '../demo/demoEntities';
import { EMPTY_HOME, homeSchema } from '../model/home';
import { createDeviceFromEntity, importEntities } from './importEntities';

const context = { clock: systemClock, createId };
const options = { roomId: null, isDemo: false };
const lamp = createDemoEntity('light', 'Floor lamp');
const fan = createDemoEntity('fan', 'Fan');

describe('createDeviceFromEntity', () => {
  it('creates a linked device without a direction', () => {
    expect(createDeviceFromEntity(lamp, options, context)).toMatchObject({
      name: 'Floor lamp',
      entityId: 'light.floor_lamp',
      domain: 'light',
      bearingDeg: null,
    });
  });

  it('requires a hold for a switch that is named like a garage opener', () => {
    const opener = createDemoEntity('switch', 'Puerta del garaje');

    expect(createDeviceFromEntity(opener, options, context).requiresHold).toBe(true);
  });
});

describe('importEntities', () => {
  it('gives an imported light its default mappings', () => {
    const home = importEntities(EMPTY_HOME, [{ entity: lamp }], options, context);

    expect(home.mappings).toContainEqual(
      expect.objectContaining({ trigger: 'snap', service: 'light.toggle' }),
    );
  });

  it('adds nothing when the import is repeated', () => {
    const items = [{ entity: lamp, roomName: 'Kitchen' }];
    const home = importEntities(EMPTY_HOME, items, options, context);

    expect(importEntities(home, items, options, context)).toEqual(home);
  });

  it('skips an entity that an unlinked device remembers', () => {
    const device = createDevice({ entityId: null, lastHubEntityId: lamp.entityId });
    const home = createHome({ devices: [device] });

    expect(importEntities(home, [{ entity: lamp }], options, context).devices).toEqual([device]);
  });

  it('puts devices without a roomName in options.roomId', () => {
    const roomOptions = { ...options, roomId: ROOM_ID };

    const home = importEntities(createHome(), [{ entity: lamp }], roomOptions, context);

    expect(home.devices).toMatchObject([{ roomId: ROOM_ID }]);
  });

  it('creates one room for the entities of one area', () => {
    const items = [lamp, fan].map((entity) => ({ entity, roomName: 'Kitchen' }));

    const { rooms, devices } = importEntities(EMPTY_HOME, items, options, context);

    expect(rooms).toMatchObject([{ name: 'Kitchen' }]);
    expect(devices.map(({ roomId }) => roomId)).toEqual([rooms[0]?.id, rooms[0]?.id]);
  });

  it('reuses a room whose name differs only in case and accents', () => {
    const home = createHome({ rooms: [createRoom({ name: 'salon' })] });

    const result = importEntities(home, [{ entity: lamp, roomName: 'Salón' }], options, context);

    expect(result.devices).toMatchObject([{ roomId: ROOM_ID }]);
  });

  it('gives the devices of a room different colors', () => {
    const home = createHome({ devices: [createDevice({ colorIndex: 1 })] });
    const items = [{ entity: lamp }, { entity: fan }];

    const { devices } = importEntities(home, items, { ...options, roomId: ROOM_ID }, context);

    expect(devices.map(({ colorIndex }) => colorIndex)).toEqual([1, 0, 2]);
  });

  it('returns a valid home for 90-character entity and area names', () => {
    const name = '💡 Lamp '.repeat(13).trim();
    const items = [{ entity: { ...lamp, name }, roomName: name }];

    const home = importEntities(EMPTY_HOME, items, options, context);

    expect(homeSchema.safeParse(home).error).toBeUndefined();
  });
});
