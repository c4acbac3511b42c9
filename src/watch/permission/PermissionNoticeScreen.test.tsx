import { userEvent } from '@testing-library/react-native';

import { LAMP, LIVE_HOME, TELEVISION } from '../../../test/fixtures/liveHome';
import { renderWatch } from '../../../test/harness/renderApps';

it.each([
  ['none', /Pointing and gestures are off/],
  ['no_compass', /Taps and gestures work/],
] as const)('explains the sensor availability %s', async (sensorAvailability, expectedText) => {
  const { watch } = await renderWatch({ home: LIVE_HOME, sensorAvailability });

  expect(watch.getByText(expectedText)).toBeOnTheScreen();
});

it('sends a tap to the chosen device', async () => {
  const { watch, hub } = await renderWatch({ home: LIVE_HOME, sensorAvailability: 'none' });
  await userEvent.press(watch.getByRole('radio', { name: 'Television' }));

  await userEvent.press(watch.getByText('Tap only'));

  expect(hub.listServiceCalls()).toMatchObject([{ entityId: TELEVISION.entityId }]);
});

it('opens from Live with the last chosen device checked', async () => {
  const { watch } = await renderWatch({
    home: LIVE_HOME,
    sensorAvailability: 'none',
    watchPreferences: { chosenDeviceId: LAMP.id },
  });

  await userEvent.press(watch.getByRole('button', { name: 'Devices' }));

  expect(watch.getByRole('radio', { name: 'Floor lamp' })).toBeChecked();
});

it('returns to Live without a choice', async () => {
  const { watch } = await renderWatch({ home: LIVE_HOME, sensorAvailability: 'none' });

  await userEvent.press(watch.getByRole('button', { name: 'Back' }));

  expect(watch.getByText('Choose a device')).toBeOnTheScreen();
});
