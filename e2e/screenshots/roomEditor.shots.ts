import { ROOM_ID } from '../../test/fixtures/factories';
import { pauseDuringMeasurement } from './pauseClock';
import { test } from './screenshotTest';
import { VARIED_HOME } from './variedHome';

test('a new room', async ({ simulator, capturePhone }) => {
  const { phone } = simulator;
  await simulator.openApps({ home: VARIED_HOME, route: '/rooms/new' });
  await capturePhone('room-new');
  await simulator.clickButton('Save');
  await capturePhone('room-invalid-name');

  await phone.getByRole('textbox', { name: 'Name' }).fill('Hall');
  await simulator.clickButton('Save');
  await simulator.clickButton('Hall, No devices');
  await capturePhone('room-no-devices');
  await simulator.clickButton('Add devices');
  await capturePhone('room-add-devices');
  await simulator.clickButton('Unassigned');
  await phone.getByRole('checkbox', { name: 'Front door' }).click();
  await capturePhone('room-add-unassigned');
});

test('a room with devices', async ({ simulator, capturePhone }) => {
  const { phone } = simulator;
  await simulator.openApps({ home: VARIED_HOME, route: `/rooms/${ROOM_ID}` });
  await capturePhone('room');
  await simulator.clickButton('Fit zones');
  await capturePhone('room-fitted');
  await simulator.clickButton('Set directions');
  await capturePhone('room-save-first');
  await simulator.clickButton('Cancel');

  await simulator.aimAt({ headingDeg: 200 });
  await simulator.setControls({ peerState: 'out_of_reach' });
  await simulator.clickButton('Point now');
  await capturePhone('room-watch-unreachable');
  await simulator.setControls({ peerState: 'reachable' });
  await pauseDuringMeasurement(simulator);
  await capturePhone('room-capturing');
  await phone.getByRole('dialog').waitFor({ state: 'detached' });
  await phone.getByRole('button', { name: /^Add position/ }).scrollIntoViewIfNeeded();
  await capturePhone('room-reference');

  await simulator.clickButton('Back');
  await capturePhone('room-unsaved');
  await simulator.clickButton('Discard');

  await simulator.clickButton('Bedroom, 4 devices');
  await capturePhone('room-positions');
  await phone.getByRole('button', { name: /^Add position/ }).scrollIntoViewIfNeeded();
  await capturePhone('room-settings');
  await simulator.clickButton(/^Add position/);
  await capturePhone('room-add-position');
  await simulator.clickButton('Cancel');
  await simulator.clickButton('Delete Door');
  await capturePhone('room-delete-position');
});

test('devices without actions', async ({ simulator, capturePhone, captureWatch }) => {
  await simulator.openApps({ home: { ...VARIED_HOME, mappings: [] }, route: `/rooms/${ROOM_ID}` });
  await simulator.phone.getByRole('button', { name: 'Add devices' }).scrollIntoViewIfNeeded();
  await capturePhone('room-no-actions');

  await simulator.aimAt({ headingDeg: 55 });
  await simulator.watch.getByText('No actions yet').waitFor();
  await captureWatch('live-no-actions');
});
