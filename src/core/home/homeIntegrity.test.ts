import fc from 'fast-check';

import {
  createDevice,
  createHome,
  createMapping,
  createPosition,
  createRoom,
} from '../../../test/fixtures/factories';
import { findRecordError } from '../backup/findRecordError';
import { homeSchema, type Home } from '../model/home';
import { applyGuidedDirection } from './guidedDirections';
import { deleteDevice, moveDevice } from './deviceEdits';
import { fitRoomZones } from './fitZones';
import { deletePosition, setZone } from './positionEdits';
import { deleteRoom } from './roomEdits';

const rooms = ['hall', 'kitchen'].map((id) => createRoom({ id }));
const positions = rooms.map((room) => createPosition({ roomId: room.id }));
const devices = [...rooms, ...rooms].map((room) => createDevice({ roomId: room.id }));
const mappings = devices.map((device) => createMapping({ deviceId: device.id }));
const initialHome = createHome({ rooms, positions, devices, mappings });

const editArbitrary = fc
  .record({
    device: fc.constantFrom(...devices),
    location: fc.constantFrom(
      ...rooms.map((room) => ({ roomId: room.id, positionId: null })),
      ...positions.map(({ id, roomId }) => ({ roomId, positionId: id })),
    ),
    direction: fc.record({
      headingDeg: fc.double({ min: 0, max: 360, noNaN: true }),
      pitchDeg: fc.double({ min: -90, max: 90, noNaN: true }),
    }),
    roomIndex: fc.nat(rooms.length),
  })
  .chain(({ device, location, direction, roomIndex }) =>
    fc.constantFrom<(home: Home) => Home>(
      (home) => applyGuidedDirection(home, location, device.id, direction),
      (home) => setZone(home, device.id, location.positionId, device),
      (home) => fitRoomZones(home, location),
      (home) => moveDevice(home, device.id, home.rooms[roomIndex]?.id ?? null),
      (home) => deleteDevice(home, device.id),
      (home) =>
        location.positionId === null
          ? deleteRoom(home, location.roomId)
          : deletePosition(home, location.positionId),
    ),
  );

const editedHomeArbitrary = fc
  .array(editArbitrary)
  .map((edits) => edits.reduce((home, applyEdit) => applyEdit(home), initialHome));

describe('any sequence of edits', () => {
  it('leaves a home that homeSchema accepts', () => {
    fc.assert(
      fc.property(editedHomeArbitrary, (home) => homeSchema.safeParse(home).success),
      { numRuns: 500 },
    );
  });

  it('leaves no record that refers to a deleted or moved one', () => {
    fc.assert(
      fc.property(editedHomeArbitrary, (home) => {
        expect(findRecordError(home)).toBeNull();
      }),
      { numRuns: 500 },
    );
  });
});
