import { act, userEvent } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { createPosition, createRoom } from '../../../test/fixtures/factories';
import { LAMP, LIVE_HOME } from '../../../test/fixtures/liveHome';
import { renderWatch } from '../../../test/harness/renderApps';
import { DEFAULT_ZONE } from '../../core/model/zone';

/** Covers the countdown, the still second and the result screen. */
const MEASUREMENT_MS = 6_500;

async function openRoomPicker(home = LIVE_HOME) {
  const apps = await renderWatch({ home });
  await userEvent.press(apps.watch.getByRole('button', { name: /Change room/ }));
  return apps;
}

it('lists each room with its device count', async () => {
  const { watch } = await openRoomPicker();

  expect(watch.getByRole('radio', { name: 'Living room, 3 devices' })).toBeChecked();
  expect(watch.getByRole('radio', { name: 'Kitchen, 0 devices' })).not.toBeChecked();
});

it('runs no sensor', async () => {
  const { watchServices } = await openRoomPicker();

  expect(watchServices.sensors.getSubscriberCount()).toBe(0);
});

it('returns to Live in the selected room', async () => {
  const { watch } = await openRoomPicker();

  await userEvent.press(watch.getByRole('radio', { name: /Kitchen/ }));

  expect(watch.getByRole('button', { name: /^Kitchen.*Change room/ })).toBeOnTheScreen();
});

it('returns to Live with Back', async () => {
  const { watch } = await openRoomPicker();

  await userEvent.press(watch.getByRole('button', { name: 'Back' }));

  expect(watch.getByText('No device')).toBeOnTheScreen();
});

it('returns to Live with the back key', async () => {
  const { watch } = await openRoomPicker();

  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

  expect(watch.getByText('No device')).toBeOnTheScreen();
});

it('points with the directions of the selected position', async () => {
  const sofa = createPosition({
    zonesByDeviceId: { [LAMP.id]: { ...DEFAULT_ZONE, bearingDeg: 20 } },
  });
  const { watch, aimAt } = await openRoomPicker({ ...LIVE_HOME, positions: [sofa] });

  await userEvent.press(watch.getByRole('radio', { name: 'Sofa' }));
  await aimAt({ headingDeg: 20 });

  expect(watch.getByText('Floor lamp')).toBeOnTheScreen();
});

it('does not offer Re-align without a reference heading', async () => {
  const { watch } = await openRoomPicker();

  expect(watch.queryByText('Re-align')).not.toBeOnTheScreen();
});

it('corrects a compass bias with Re-align', async () => {
  const home = { ...LIVE_HOME, rooms: [createRoom({ referenceHeadingDeg: LAMP.bearingDeg })] };
  const { watch, aimAt, advanceTime } = await openRoomPicker(home);
  await aimAt({ headingDeg: 115 });

  await userEvent.press(watch.getByRole('button', { name: 'Re-align' }));
  await advanceTime(MEASUREMENT_MS);

  expect(watch.getByTestId('live-face')).toHaveTextContent(/Floor lamp/);
});

it('measures the forearm axis again with Switch wrist', async () => {
  const { watch, aimAt, watchRuntime } = await renderWatch({
    home: LIVE_HOME,
    arm: { forearmAxisSign: -1 },
  });
  await userEvent.press(watch.getByRole('button', { name: /Change room/ }));

  await userEvent.press(watch.getByRole('button', { name: 'Switch wrist' }));
  await aimAt({ pitchDeg: -85 }, 2_000);

  expect(watchRuntime.preferencesStore.getState().preferences.forearmAxisSign).toBe(-1);
});
