import { ROOM_ID } from '../../test/fixtures/factories';
import { pauseDuringMeasurement } from './pauseClock';
import { test } from './screenshotTest';
import { VARIED_HOME } from './variedHome';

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
    await simulator.clickButton('Back');
  }
});

test('editing a device', async ({ simulator, capturePhone }) => {
  const { phone } = simulator;
  await simulator.openApps({ home: VARIED_HOME, route: '/devices/floor-lamp' });
  await capturePhone('device-overlap');
  await simulator.clickButton('Delete device');
  await capturePhone('device-delete');
  await simulator.clickButton('Cancel');

  await simulator.aimAt({ headingDeg: 20, pitchDeg: 72 });
  await simulator.clickButton('Point now');
  await pauseDuringMeasurement(simulator);
  await capturePhone('device-capturing');
  await phone.getByText('Is Floor lamp overhead?').waitFor();
  await capturePhone('device-overhead-offer');

  await simulator.clickButton(/^Highest tilt:/);
  await phone.getByRole('textbox', { name: 'Highest tilt' }).fill('10');
  await capturePhone('device-type-value');
  await simulator.clickButton('Set');
  await simulator.clickButton('Save');
  await phone.getByRole('switch', { name: 'Overhead' }).scrollIntoViewIfNeeded();
  await capturePhone('device-invalid-pitch');
  await phone.getByRole('button', { name: /^Room/ }).scrollIntoViewIfNeeded();
  await capturePhone('device-settings');

  await simulator.clickButton('Back');
  await capturePhone('device-unsaved');
});
