import {
  createDevice,
  createHome,
  createRoom,
  RECORD_CONTEXT,
  ROOM_ID,
} from '../../../test/fixtures/factories';
import { createDemoEntity } from '../demo/demoEntities';
import { EMPTY_HOME, homeSchema } from '../model/home';
import { createDeviceFromEntity, importEntities } from './importEntities';

const options = { roomId: null, isDemo: false };
const lamp = createDemoEntity('light', 'Floor lamp');
const fan = createDemoEntity('fan', 'Fan');

describe('createDeviceFromEntity', () => {
  it('creates a linked device without a direction', () => {
    expect(createDeviceFromEntity(lamp, options, RECORD_CONTEXT)).toMatchObject({
      name: 'Floor lamp',
      entityId: 'light.floor_lamp',
      domain: 'light',
      bearingDeg: null,
    });
  });

  it('requires a hold for a switch that is named like a garage opener', () => {
    const opener = createDemoEntity('switch', 'Puerta del garaje');

    expect(createDeviceFromEntity(opener, options, RECORD_CONTEXT).requiresHold).toBe(true);
  });
});

describe('importEntities', () => {
  it('gives an imported light its default mappings', () => {
    const home = importEntities(EMPTY_HOME, [{ entity: lamp }], options, RECORD_CONTEXT);

    expect(home.mappings).toContainEqual(
      expect.objectContaining({ trigger: 'snap', service: 'light.toggle' }),
    );
  });

  it('adds nothing when the import is repeated', () => {
    const items = [{ entity: lamp, roomName: 'Kitchen' }];
    const home = importEntities(EMPTY_HOME, items, options, RECORD_CONTEXT);

    expect(importEntities(home, items, options, RECORD_CONTEXT)).toEqual(home);
  });

  it('skips an entity that an unlinked device remembers', () => {
    const device = createDevice({ entityId: null, lastHubEntityId: lamp.entityId });
    const home = createHome({ devices: [device] });

    expect(importEntities(home, [{ entity: lamp }], options, RECORD_CONTEXT).devices).toEqual([
      device,
    ]);
  });

  it('puts devices without a roomName in options.roomId', () => {
    const roomOptions = { ...options, roomId: ROOM_ID };

    const home = importEntities(createHome(), [{ entity: lamp }], roomOptions, RECORD_CONTEXT);

    expect(home.devices).toMatchObject([{ roomId: ROOM_ID }]);
  });

  it('creates one room for the entities of one area', () => {
    const items = [lamp, fan].map((entity) => ({ entity, roomName: 'Kitchen' }));

    const { rooms, devices } = importEntities(EMPTY_HOME, items, options, RECORD_CONTEXT);

    expect(rooms).toMatchObject([{ name: 'Kitchen' }]);
    expect(devices.map(({ roomId }) => roomId)).toEqual([rooms[0]?.id, rooms[0]?.id]);
  });

  it('reuses a room whose name differs only in case and accents', () => {
    const home = createHome({ rooms: [createRoom({ name: 'salon' })] });

    const result = importEntities(
      home,
      [{ entity: lamp, roomName: 'Salón' }],
      options,
      RECORD_CONTEXT,
    );

    expect(result.devices).toMatchObject([{ roomId: ROOM_ID }]);
  });

  it('gives the devices of a room different colors', () => {
    const home = createHome({ devices: [createDevice({ colorIndex: 1 })] });
    const items = [{ entity: lamp }, { entity: fan }];

    const { devices } = importEntities(
      home,
      items,
      { ...options, roomId: ROOM_ID },
      RECORD_CONTEXT,
    );

    expect(devices.map(({ colorIndex }) => colorIndex)).toEqual([1, 0, 2]);
  });

  it('returns a valid home for 90-character entity and area names', () => {
    const name = '💡 Lamp '.repeat(13).trim();
    const items = [{ entity: { ...lamp, name }, roomName: name }];

    const home = importEntities(EMPTY_HOME, items, options, RECORD_CONTEXT);

    expect(homeSchema.safeParse(home).error).toBeUndefined();
  });
});
