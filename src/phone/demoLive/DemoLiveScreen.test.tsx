import { act, userEvent } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { LIVE_HOME } from '../../../test/fixtures/liveHome';
import { renderPhone, type RenderOptions } from '../../../test/harness/renderApps';
import { DWELL_MS } from '../../core/pointing/pointingTracker';

function renderDemo(options: RenderOptions = {}) {
  return renderPhone({
    mode: 'demo',
    home: LIVE_HOME,
    peerState: 'none',
    route: '/demo/live',
    ...options,
  });
}

async function snapAtLamp() {
  const apps = await renderDemo();
  await userEvent.press(apps.phone.getByRole('button', { name: /^Floor lamp/ }));
  await apps.advanceTime(DWELL_MS);
  await userEvent.press(apps.phone.getByRole('button', { name: 'Single snap' }));
  return apps;
}

it('engages the device that a drag aims at', async () => {
  const { phone, advanceTime } = await renderDemo();

  await act(async () =>
    fireGestureHandler(getByGestureTestId('demo-aim'), [
      { translationX: 0 },
      { translationX: -20 },
      { translationX: -300 },
    ]),
  );
  await advanceTime(DWELL_MS);

  expect(phone.getByTestId('live-face')).toHaveTextContent(/Television/);
});

it('changes the simulated device with a gesture button', async () => {
  const { phone } = await snapAtLamp();

  expect(phone.getByTestId('live-face')).toHaveTextContent(/On/);
});

it('logs the action as a demo', async () => {
  const { getLogEntries } = await snapAtLamp();

  expect(getLogEntries()).toMatchObject([{ trigger: 'snap', result: 'demo' }]);
});

it('changes the room from the face', async () => {
  const { phone } = await renderDemo();
  await userEvent.press(phone.getByRole('button', { name: /Change room/ }));

  await userEvent.press(phone.getByRole('radio', { name: 'Kitchen' }));

  expect(phone.getByText('Empty room')).toBeOnTheScreen();
});

it('offers a sample home when there is no room', async () => {
  const { phone } = await renderDemo({ home: undefined });

  await userEvent.press(phone.getByRole('button', { name: 'Load a sample home' }));

  expect(phone.getByTestId('live-face')).toBeOnTheScreen();
});

it('has no controls outside demo mode', async () => {
  const { phone } = await renderDemo({ mode: 'hub' });

  expect(phone.getByText('Demo mode is off')).toBeOnTheScreen();
});
