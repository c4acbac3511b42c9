import { DEFAULT_ZONE } from '../../src/core/model/zone';
import { createHomeWithDevices } from '../../test/fixtures/createHomeWithDevices';
import { createPosition, createRoom } from '../../test/fixtures/factories';

const OVERHEAD_ZONE = { isOverhead: true, pitchMinDeg: 55, pitchMaxDeg: 90 };

/** Has a device in each zone state, a second position, and unassigned devices. */
export const VARIED_HOME = createHomeWithDevices(
  {
    'Floor lamp': { bearingDeg: 62, zoneWidthDeg: 40 },
    Television: { bearingDeg: 92, zoneWidthDeg: 36 },
    Thermostat: { bearingDeg: 168 },
    'Reading lamp': { bearingDeg: 236, zoneWidthDeg: 44 },
    'Window blind': { bearingDeg: 318 },
    'Counter lights': { roomId: 'kitchen' },
    'Coffee maker': { roomId: 'kitchen' },
    Radio: { roomId: 'kitchen' },
    'Pendant light': { roomId: 'kitchen' },
    'Bed light': { roomId: 'bedroom', ...OVERHEAD_ZONE },
    'Tower fan': { roomId: 'bedroom', bearingDeg: 355, zoneWidthDeg: 60 },
    Humidifier: { roomId: 'bedroom', bearingDeg: 120, zoneWidthDeg: 50, enabled: false },
    'Movie night': {
      roomId: 'bedroom',
      bearingDeg: 230,
      name: 'Movie night with every light turned down',
    },
    'Garage door': { roomId: null },
    'Front door': { roomId: null },
  },
  {
    rooms: [
      createRoom({ referenceHeadingDeg: 168, referenceName: 'Thermostat' }),
      createRoom({ id: 'kitchen', name: 'Kitchen', sortOrder: 1 }),
      createRoom({ id: 'bedroom', name: 'Bedroom', sortOrder: 2 }),
    ],
    positions: [
      createPosition({
        roomId: 'bedroom',
        name: 'Door',
        zonesByDeviceId: { 'tower-fan': { ...DEFAULT_ZONE, bearingDeg: 40 } },
      }),
    ],
  },
);
