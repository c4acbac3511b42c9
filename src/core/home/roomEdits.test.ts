import {
  createDevice,
  createHome,
  createMapping,
  createPosition,
  createRoom,
  RECORD_CONTEXT,
  ROOM_ID,
} from '../../../test/fixtures/factories';
import { createEmptyRoom, deleteRoom } from './roomEdits';

describe('createEmptyRoom', () => {
  it('sorts the room after the largest sortOrder', () => {
    const rooms = [createRoom({ sortOrder: 7 }), createRoom({ id: 'hall', sortOrder: 2 })];

    const room = createEmptyRoom(rooms, 'Kitchen', RECORD_CONTEXT);

    expect(room.sortOrder).toBe(8);
  });
});

describe('deleteRoom', () => {
  it('leaves the devices of the room unassigned', () => {
    const home = createHome({ devices: [createDevice(), createDevice()] });

    const { devices } = deleteRoom(home, ROOM_ID);

    expect(devices.map((device) => device.roomId)).toEqual([null, null]);
  });

  it('keeps the mappings of those devices', () => {
    const lamp = createDevice();
    const home = createHome({ devices: [lamp], mappings: [createMapping({ deviceId: lamp.id })] });

    expect(deleteRoom(home, ROOM_ID).mappings).toEqual(home.mappings);
  });

  it('removes only the positions of that room', () => {
    const hallPosition = createPosition({ roomId: 'hall' });
    const home = createHome({ positions: [createPosition(), hallPosition] });

    expect(deleteRoom(home, ROOM_ID).positions).toEqual([hallPosition]);
  });
});
