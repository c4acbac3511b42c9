import { ROOM_ID } from '../../test/fixtures/factories';
import { clickButton, VARIED_HOME, pauseDuringMeasurement } from './roomFixtures';
import { test } from './screenshotTest';

test('a new room', async ({ simulator, capturePhone }) => {
  const { phone } = simulator;
  await simulator.openApps({ home: VARIED_HOME, route: '/rooms/new' });
  await capturePhone('room-new');
  await clickButton(simulator, 'Save');
  await capturePhone('room-invalid-name');

  await phone.getByRole('textbox', { name: 'Name' }).fill('Hall');
  await clickButton(simulator, 'Save');
  await clickButton(simulator, 'Hall, No devices');
  await capturePhone('room-no-devices');
  await clickButton(simulator, 'Add devices');
  await capturePhone('room-add-devices');
  await clickButton(simulator, 'Unassigned');
  await phone.getByRole('checkbox', { name: 'Front door' }).click();
  await capturePhone('room-add-unassigned');
});

test('a room with devices', async ({ simulator, capturePhone }) => {
  const { phone } = simulator;
  await simulator.openApps({ home: VARIED_HOME, route: `/rooms/${ROOM_ID}` });
  await capturePhone('room');
  await clickButton(simulator, 'Fit zones');
  await capturePhone('room-fitted');
  await clickButton(simulator, 'Set directions');
  await capturePhone('room-save-first');
  await clickButton(simulator, 'Cancel');

  await simulator.aimAt({ headingDeg: 200 });
  await simulator.setControls({ peerState: 'out_of_reach' });
  await clickButton(simulator, 'Point now');
  await capturePhone('room-watch-unreachable');
  await simulator.setControls({ peerState: 'reachable' });
  await pauseDuringMeasurement(simulator);
  await capturePhone('room-capturing');
  await phone.getByRole('dialog').waitFor({ state: 'detached' });
  await phone.getByRole('button', { name: /^Add position/ }).scrollIntoViewIfNeeded();
  await capturePhone('room-reference');

  await clickButton(simulator, 'Back');
  await capturePhone('room-unsaved');
  await clickButton(simulator, 'Discard');

  await clickButton(simulator, 'Bedroom, 4 devices');
  await capturePhone('room-positions');
  await phone.getByRole('button', { name: /^Add position/ }).scrollIntoViewIfNeeded();
  await capturePhone('room-settings');
  await clickButton(simulator, /^Add position/);
  await capturePhone('room-add-position');
  await clickButton(simulator, 'Cancel');
  await clickButton(simulator, 'Delete Door');
  await capturePhone('room-delete-position');
});
