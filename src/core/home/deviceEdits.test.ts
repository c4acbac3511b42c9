import {
  createDevice,
  createHome,
  createMapping,
  createPosition,
  createRoom,
  ROOM_ID,
} from '../../../test/fixtures/factories';
import { ZONE_COLOR_COUNT } from '../model/device';
import { DEFAULT_ZONE } from '../model/zone';
import { addDevice, deleteDevice, moveDevice, renameDevice } from './deviceEdits';

const lamp = createDevice({ colorIndex: 3 });
const home = createHome({
  rooms: [createRoom(), createRoom({ id: 'hall' })],
  devices: [lamp],
  mappings: [createMapping({ deviceId: lamp.id })],
  positions: [createPosition({ zonesByDeviceId: { [lamp.id]: DEFAULT_ZONE } })],
});

describe('addDevice', () => {
  it('gives each device of a room a distinct color while one is free', () => {
    const newDevices = Array.from({ length: ZONE_COLOR_COUNT }, () => createDevice());

    const { devices } = newDevices.reduce(addDevice, createHome());

    expect(new Set(devices.map((device) => device.colorIndex)).size).toBe(ZONE_COLOR_COUNT);
  });
});

describe('renameDevice', () => {
  const rooms = [createRoom({ referenceHeadingDeg: 90, referenceName: lamp.name })];

  it('renames the reference that names the device', () => {
    const renamedHome = renameDevice({ ...home, rooms }, lamp, 'Reading lamp');

    expect(renamedHome.rooms[0]?.referenceName).toBe('Reading lamp');
  });

  it('keeps a reference that can name another device', () => {
    const devices = [lamp, createDevice({ name: lamp.name })];

    const renamedHome = renameDevice({ ...home, rooms, devices }, lamp, 'Reading lamp');

    expect(renamedHome.rooms).toEqual(rooms);
  });
});

describe('moveDevice', () => {
  it('keeps a color that is free in the new room', () => {
    expect(moveDevice(home, lamp.id, 'hall').devices).toEqual([{ ...lamp, roomId: 'hall' }]);
  });

  it('changes a color that is in use in the new room', () => {
    const hallLight = createDevice({ roomId: 'hall', colorIndex: lamp.colorIndex });

    const { devices } = moveDevice({ ...home, devices: [lamp, hallLight] }, lamp.id, 'hall');

    expect(devices[0]?.colorIndex).not.toBe(hallLight.colorIndex);
  });

  it('removes the zones of the device from the positions of its previous room', () => {
    expect(moveDevice(home, lamp.id, 'hall').positions[0]?.zonesByDeviceId).toEqual({});
  });

  it('changes nothing when the room is the same', () => {
    expect(moveDevice(home, lamp.id, ROOM_ID)).toBe(home);
  });
});

describe('deleteDevice', () => {
  it('removes the mappings of the device', () => {
    expect(deleteDevice(home, lamp.id).mappings).toEqual([]);
  });

  it('removes the position zones of the device', () => {
    expect(deleteDevice(home, lamp.id).positions[0]?.zonesByDeviceId).toEqual({});
  });
});
