import { act, userEvent } from '@testing-library/react-native';

import { LAMP, LIVE_HOME } from '../../../test/fixtures/liveHome';
import { renderApps, type RenderOptions } from '../../../test/harness/renderApps';

async function openPointNow(options: RenderOptions = {}) {
  const apps = await renderApps({
    home: LIVE_HOME,
    route: `/devices/${LAMP.id}`,
    arm: { direction: { headingDeg: 42, pitchDeg: 10 } },
    ...options,
  });
  await userEvent.press(apps.phone.getByRole('button', { name: 'Point now' }));
  return apps;
}

it("shows the watch's live pitch after the countdown", async () => {
  const { phone, advanceTime } = await openPointNow();

  await advanceTime(3_400);

  expect(phone.getByText('+10°')).toBeOnTheScreen();
});

it('closes with the captured direction', async () => {
  const { phone, advanceTime } = await openPointNow();

  await advanceTime(4_500);

  expect(phone.getByRole('button', { name: /^Bearing: 42°/ })).toBeOnTheScreen();
});

it("keeps the phone's screen awake", async () => {
  const { phoneServices } = await openPointNow();

  expect(phoneServices.screen.isKeptAwake).toBe(true);
});

it('asks the user to open Tino on the watch', async () => {
  const { phone, watchServices } = await openPointNow();

  await act(async () => watchServices.lifecycle.setForeground(false));

  expect(phone.getByText('Open Tino on your watch')).toBeOnTheScreen();
});

it('starts again after a cancellation on the watch', async () => {
  const { phone, watch } = await openPointNow();
  await userEvent.press(watch.getByRole('button', { name: 'Cancel' }));

  await userEvent.press(phone.getByRole('button', { name: 'Try again' }));

  expect(watch.getByText('Get ready')).toBeOnTheScreen();
});

it('returns the watch to Live when it is closed', async () => {
  const { phone, watch, advanceTime } = await openPointNow();

  await userEvent.press(phone.getByRole('button', { name: 'Close' }));
  await advanceTime(500);

  expect(watch.getByTestId('live-face')).toBeOnTheScreen();
});
