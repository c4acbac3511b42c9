import { ROOM_ID } from '../../test/fixtures/factories';
import { clickButton, VARIED_HOME, pauseDuringMeasurement } from './roomFixtures';
import { test } from './screenshotTest';

const ROUTES_BY_STATE_NAME = {
  'device-needs-direction': '/devices/radio',
  'device-no-room': '/devices/garage-door',
  'device-overhead': '/devices/bed-light',
  'device-disabled': '/devices/humidifier',
  'device-new': `/devices/new?roomId=${ROOM_ID}`,
};

test('each kind of device', async ({ simulator, capturePhone }) => {
  await simulator.openApps({ home: VARIED_HOME });
  for (const [stateName, route] of Object.entries(ROUTES_BY_STATE_NAME)) {
    await simulator.openRoute(route);
    await capturePhone(stateName);
    await clickButton(simulator, 'Back');
  }
});

test('editing a device', async ({ simulator, capturePhone }) => {
  const { phone } = simulator;
  await simulator.openApps({ home: VARIED_HOME, route: '/devices/floor-lamp' });
  await capturePhone('device-overlap');
  await clickButton(simulator, 'Delete device');
  await capturePhone('device-delete');
  await clickButton(simulator, 'Cancel');

  await simulator.aimAt({ headingDeg: 20, pitchDeg: 72 });
  await clickButton(simulator, 'Point now');
  await pauseDuringMeasurement(simulator);
  await capturePhone('device-capturing');
  await phone.getByText('Is Floor lamp overhead?').waitFor();
  await capturePhone('device-overhead-offer');

  await clickButton(simulator, /^Highest tilt:/);
  await phone.getByRole('textbox', { name: 'Highest tilt' }).fill('10');
  await capturePhone('device-type-value');
  await clickButton(simulator, 'Set');
  await clickButton(simulator, 'Save');
  await phone.getByRole('switch', { name: 'Overhead' }).scrollIntoViewIfNeeded();
  await capturePhone('device-invalid-pitch');
  await phone.getByRole('button', { name: /^Room/ }).scrollIntoViewIfNeeded();
  await capturePhone('device-settings');

  await clickButton(simulator, 'Back');
  await capturePhone('device-unsaved');
});
