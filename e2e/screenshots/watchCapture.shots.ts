import { createConfiguredHome } from '../../dev/simulator/configuredHome';
import type { CaptureRequest } from '../../src/core/link/captureMessages';
import type { SimulatorDriver } from '../support/simulatorDriver';
import { pauseAtWatchText } from './pauseClock';
import { test } from './screenshotTest';

/** Repeats request from the phone's messenger, as an open session does. */
async function startSession({ page }: SimulatorDriver, sessionId: string, request: CaptureRequest) {
  await page.evaluate(
    (session) => {
      const { appStore, clock } = window.simulator;
      const startTimeMs = clock.getTimeMs();
      const { messenger } = appStore.getState().phone!.runtime;
      const counters = { receivedEventCount: 0, receivedSequenceNumber: 0 };
      setInterval(
        () =>
          messenger.sendMessage({ type: 'capture_request', startTimeMs, ...session, ...counters }),
        500,
      );
    },
    { sessionId, request },
  );
}

test('Point now', async ({ simulator, capturePhone, captureWatch }) => {
  const { phone, watch } = simulator;
  const home = createConfiguredHome();
  await simulator.openApps({
    home,
    route: `/devices/${home.devices[0]!.id}`,
    watchPreferences: { forearmAxisSign: null },
  });
  await watch.getByText('Lower your arm').waitFor();
  await captureWatch('capture-lower-arm');
  await watch.getByText('Try again').waitFor({ timeout: 90_000 });
  await captureWatch('capture-timed-out');

  await simulator.setControls({ isWatchAppOpen: false });
  await phone.getByRole('button', { name: 'Point now' }).click();
  await phone.getByText('Open Tino on your watch').waitFor();
  await capturePhone('point-now-open-watch');

  await simulator.setControls({ isWatchAppOpen: true });
  await phone.getByText('Lower your arm').waitFor();
  await capturePhone('point-now-lower-arm');

  await simulator.setControls({ peerState: 'out_of_reach' });
  await captureWatch('capture-phone-disconnected');
  await capturePhone('point-now-link-lost');

  await simulator.setControls({ peerState: 'reachable' });
  await watch.getByRole('button', { name: 'Cancel' }).click();
  await capturePhone('point-now-cancelled');

  await simulator.aimAt({ pitchDeg: -85 }, 1_500);
  await simulator.aimAt({ headingDeg: 62, pitchDeg: 8 });
  await phone.getByRole('button', { name: 'Try again' }).click();
  await pauseAtWatchText(simulator, '2');
  await captureWatch('capture-countdown');
  await pauseAtWatchText(simulator, '°');
  await captureWatch('capture-point-now');
  await capturePhone('point-now-hold-still');
  await pauseAtWatchText(simulator, 'Done');
  await captureWatch('capture-done');
});

test('training and practice', async ({ simulator, captureWatch }) => {
  const { watch, page } = simulator;
  await simulator.openApps({ home: createConfiguredHome() });

  await startSession(simulator, 'snap', { mode: 'training', kind: 'snap' });
  await pauseAtWatchText(simulator, 'Get ready');
  await captureWatch('capture-training-countdown');
  await watch.getByText('0/10').waitFor();
  await simulator.holdArm(700);
  for (let snapCount = 1; snapCount <= 10; snapCount += 1) {
    await simulator.performGesture('snap', {}, 1_500);
    if (snapCount === 7) await captureWatch('capture-training');
  }
  await pauseAtWatchText(simulator, 'Pick something up');
  await captureWatch('capture-training-non-snap');

  await page.evaluate(() =>
    window.simulator.appStore.getState().phone!.runtime.messenger.sendMessage({
      type: 'capture_end',
      sessionId: 'snap',
      verdict: 'try_again',
    }),
  );
  await captureWatch('capture-try-again');

  await startSession(simulator, 'practice', { mode: 'practice' });
  await pauseAtWatchText(simulator, 'Practice');
  await captureWatch('capture-practice');
  await simulator.aimAt({ headingDeg: 60 }, 1_500);
  await simulator.performGesture('double_snap');
  await pauseAtWatchText(simulator, 'Recognized');
  await captureWatch('capture-practice-recognized');
  await simulator.performGesture('snap', { peakAcceleration: 5 });
  await pauseAtWatchText(simulator, 'Didn’t count');
  await captureWatch('capture-practice-rejected');

  await startSession(simulator, 'guided', {
    mode: 'direction',
    label: 'Chandelier above the long dining table',
    roomId: null,
    positionId: null,
    step: { index: 9, count: 12 },
  });
  await pauseAtWatchText(simulator, '°');
  await captureWatch('capture-guided');
});
