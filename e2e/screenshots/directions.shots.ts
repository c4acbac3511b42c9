import { createRoom } from '../../test/fixtures/factories';
import { pauseDuringMeasurement } from './pauseClock';
import { test } from './screenshotTest';
import { VARIED_HOME } from './variedHome';

const emptyRoom = createRoom({ id: 'hall', name: 'Hall', sortOrder: 3 });

test('guided directions', async ({ simulator, capturePhone }) => {
  const { phone } = simulator;
  await simulator.openApps({
    home: { ...VARIED_HOME, rooms: [...VARIED_HOME.rooms, emptyRoom] },
    route: '/rooms/hall/directions',
    controls: { peerState: 'out_of_reach' },
  });
  await capturePhone('directions-empty');
  await simulator.clickButton('Close');

  await simulator.clickButton('Set directions for Kitchen');
  await capturePhone('directions-watch-unreachable');
  for (let skipCount = 0; skipCount < 4; skipCount += 1) await simulator.clickButton('Skip');
  await capturePhone('directions-all-skipped');
  await simulator.clickButton('Close');

  await simulator.aimAt({ headingDeg: 40 });
  await simulator.setControls({ peerState: 'reachable' });
  await simulator.clickButton('Set directions for Kitchen');
  await phone.getByText('Point at Coffee maker').waitFor();
  await simulator.aimAt({ headingDeg: 105 });
  await phone.getByText('Point at Radio').waitFor();
  await simulator.aimAt({ headingDeg: 230 });
  await pauseDuringMeasurement(simulator);
  await capturePhone('directions-capturing');
  await phone.getByText('Point at Pendant light').waitFor();
  await simulator.aimAt({ headingDeg: 300, pitchDeg: 78 });
  await phone.getByText('4 directions set').waitFor();
  await capturePhone('directions-overhead-offer');

  await simulator.clickButton('Use tilt alone');
  await capturePhone('directions-review');
  await simulator.clickButton('Fit zones');
  await capturePhone('directions-fitted');
});
