import { act, userEvent } from '@testing-library/react-native';

import { ROOM_ID } from '../../../test/fixtures/factories';
import { LIVE_HOME } from '../../../test/fixtures/liveHome';
import { renderWatch } from '../../../test/harness/renderApps';
import { startCaptureClient } from '../../core/capture/captureClient';
import { CAPTURE_TIMEOUT_MS } from '../../core/capture/captureTiming';
import type { CaptureRequest } from '../../core/link/captureMessages';

const COUNTDOWN_MS = 3_500;
const DIRECTION_REQUEST: CaptureRequest = {
  mode: 'direction',
  label: 'Television',
  roomId: ROOM_ID,
  positionId: null,
  step: { index: 1, count: 3 },
};

async function renderCapture(request: CaptureRequest) {
  const apps = await renderWatch({
    home: LIVE_HOME,
    arm: { direction: { headingDeg: 90, pitchDeg: 0 } },
  });
  const context = { ...apps.phoneServices, messenger: apps.phoneRuntime.messenger };
  const client = startCaptureClient(context, request, { onStateChange: jest.fn() });
  await apps.advanceTime(COUNTDOWN_MS);
  return { ...apps, client };
}

describe('Point now', () => {
  it('shows the target, the step and the live heading', async () => {
    const { watch } = await renderCapture(DIRECTION_REQUEST);

    expect(watch.getByText('Television')).toBeOnTheScreen();
    expect(watch.getByText('2/3 · Hold still')).toBeOnTheScreen();
    expect(watch.getByText('90°')).toBeOnTheScreen();
  });

  it('keeps the screen awake after Live has stopped', async () => {
    const { watchServices } = await renderCapture(DIRECTION_REQUEST);

    expect(watchServices.screen.isKeptAwake).toBe(true);
  });

  it('returns to Live after the capture', async () => {
    const { watch, advanceTime } = await renderCapture(DIRECTION_REQUEST);

    await advanceTime(3_000);

    expect(watch.getByTestId('live-face')).toBeOnTheScreen();
  });

  it('shows a link loss', async () => {
    const { watch, link } = await renderCapture(DIRECTION_REQUEST);

    act(() => link.setPeerState('out_of_reach'));

    expect(watch.getByText('Phone disconnected')).toBeOnTheScreen();
  });
});

describe('training', () => {
  it('counts each sample', async () => {
    const { watch, performGesture } = await renderCapture({ mode: 'training', kind: 'snap' });

    await performGesture('snap');

    expect(watch.getByText('1/10')).toBeOnTheScreen();
  });

  it('asks for a particular movement after ten snaps', async () => {
    const { watch, advanceTime, performGesture } = await renderCapture({
      mode: 'training',
      kind: 'snap',
    });

    for (let index = 0; index < 10; index += 1) {
      await performGesture('snap');
      await advanceTime(1_000);
    }

    expect(watch.getByText('Clap')).toBeOnTheScreen();
  });

  it("shows the phone's verdict", async () => {
    const { watch, advanceTime, client } = await renderCapture({
      mode: 'training',
      kind: 'rotate',
    });

    client.endSession('try_again');
    await advanceTime(0);

    expect(watch.getByText('Try again')).toBeOnTheScreen();
  });
});

it('shows a gesture that practice has recognized', async () => {
  const { watch, performGesture } = await renderCapture({ mode: 'practice' });

  await performGesture('snap');

  expect(watch.getByText('Recognized')).toBeOnTheScreen();
});

it('does not call the hub in practice', async () => {
  const { hub, performGesture } = await renderCapture({ mode: 'practice' });

  await performGesture('snap');

  expect(hub.listServiceCalls()).toEqual([]);
});

describe('the first run', () => {
  function renderFirstRun() {
    return renderWatch({
      home: LIVE_HOME,
      watchPreferences: { forearmAxisSign: null },
      arm: { forearmAxisSign: -1 },
    });
  }

  it('points correctly on the other wrist after "Lower your arm"', async () => {
    const { watch, aimAt } = await renderFirstRun();

    await aimAt({ pitchDeg: -85 }, 2_000);
    await aimAt({ headingDeg: 90 });

    expect(watch.getByText('Floor lamp')).toBeOnTheScreen();
  });

  it('can be skipped', async () => {
    const { watch } = await renderFirstRun();

    await userEvent.press(watch.getByRole('button', { name: 'Not now' }));

    expect(watch.getByText('No device')).toBeOnTheScreen();
  });

  it('stops the sensors after CAPTURE_TIMEOUT_MS', async () => {
    const { watchServices } = await renderFirstRun();

    await act(() => jest.advanceTimersByTimeAsync(CAPTURE_TIMEOUT_MS));

    expect(watchServices.sensors.getSubscriberCount()).toBe(0);
  });
});
