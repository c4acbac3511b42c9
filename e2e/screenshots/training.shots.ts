import { createConfiguredHome } from '../../dev/simulator/configuredHome';
import type { GestureKind } from '../../src/core/model/trigger';
import type { GestureOptions } from '../../test/synthetic/armMotions';
import { createProfile } from '../../test/synthetic/syntheticTraining';
import type { SimulatorDriver } from '../support/simulatorDriver';
import { test } from './screenshotTest';

const COUNTDOWN_MS = 4_500;
const GESTURE_PAUSE_MS = 1_300;

async function startRecording(simulator: SimulatorDriver, buttonName = 'Start recording') {
  await simulator.phone.getByRole('button', { name: buttonName }).click();
  await simulator.holdArm(COUNTDOWN_MS);
}

async function recordGestures(
  simulator: SimulatorDriver,
  kind: GestureKind,
  gestures: GestureOptions[],
) {
  for (const options of gestures) await simulator.performGesture(kind, options, GESTURE_PAUSE_MS);
}

test('snap training', async ({ simulator, capturePhone }) => {
  const { phone } = simulator;
  await simulator.openApps({ home: createConfiguredHome(), route: '/training' });
  await capturePhone('training-untrained');

  await phone.getByRole('button', { name: /Single snap/ }).click();
  await capturePhone('training-instruction-snap');

  await simulator.setControls({ isWatchAppOpen: false });
  await startRecording(simulator);
  await capturePhone('training-open-watch');

  await simulator.setControls({ isWatchAppOpen: true });
  await simulator.holdArm(COUNTDOWN_MS);
  const snaps = [27, 31, 24, 33, 28, 26, 35, 30, 23, 29].map((peak) => ({
    peakAcceleration: peak,
  }));
  await recordGestures(simulator, 'snap', snaps.slice(0, 7));
  await capturePhone('training-recording');

  await recordGestures(simulator, 'snap', snaps.slice(7));
  await simulator.performNonSnap();
  // Only a spike from a steady pose has a bar, so weak snaps stand in for the other movements.
  for (const peakAcceleration of [8, 12, 6, 10, 13, 7, 11, 5, 12, 9]) {
    await simulator.performGesture('snap', { peakAcceleration }, 2_500);
  }
  await phone.getByText('Quality').waitFor();
  await capturePhone('training-result-snap');

  await phone.getByRole('button', { name: 'Save' }).click();
  await phone.getByRole('button', { name: /Single snap/ }).click();
  await phone.getByRole('button', { name: 'Forget this training' }).click();
  await capturePhone('training-forget');
});

test('trained gestures', async ({ simulator, capturePhone }) => {
  const profiles = [
    createProfile('snap', { quality: 0.94 }),
    createProfile('double_snap', { quality: 0.5 }),
    createProfile('flick_up', { quality: 0.82 }),
  ];
  await simulator.openApps({ home: { ...createConfiguredHome(), profiles }, route: '/training' });
  await capturePhone('training-trained');
});

test('double snap training', async ({ simulator, capturePhone }) => {
  const createGapOptions = (gapsMs: number[]) => gapsMs.map((gapMs) => ({ gapMs }));
  await simulator.openApps({ route: '/train/double_snap' });
  await startRecording(simulator);
  await recordGestures(simulator, 'snap', Array(8).fill({}));
  await capturePhone('training-try-again');

  await startRecording(simulator, 'Try again');
  await recordGestures(
    simulator,
    'double_snap',
    createGapOptions([290, 310, 300, 305, 295, 315, 285, 300]),
  );
  await capturePhone('training-low-quality');

  await startRecording(simulator, 'Record again');
  await recordGestures(
    simulator,
    'double_snap',
    createGapOptions([260, 340, 300, 245, 355, 280, 330, 290]),
  );
  await capturePhone('training-result-double-snap');
});

test('movement training', async ({ simulator, capturePhone }) => {
  await simulator.openApps({ route: '/train/flick_up' });
  await capturePhone('training-instruction-flick');

  await startRecording(simulator);
  const flicks = [6, 7, 5.5, 6.5, 7.5, 6, 5.8, 6.8].map((peakRadPerS) => ({ peakRadPerS }));
  await recordGestures(simulator, 'flick_up', flicks);
  await capturePhone('training-result-flick');

  await startRecording(simulator, 'Record again');
  await recordGestures(simulator, 'flick_up', flicks.slice(0, 3));
  await simulator.setControls({ peerState: 'out_of_reach' });
  await simulator.phone.getByText('Connection to the watch lost').waitFor();
  await capturePhone('training-link-lost');
});

test('training without sensors', async ({ simulator, capturePhone }) => {
  await simulator.openApps({ route: '/train/rotate', controls: { sensorAvailability: 'none' } });
  await startRecording(simulator);
  await capturePhone('training-no-sensors');
});

test('practice', async ({ simulator, capturePhone }) => {
  await simulator.openApps({ home: createConfiguredHome(), route: '/practice' });
  await simulator.aimAt({ headingDeg: 32 }, 2_000);
  await capturePhone('practice-empty');

  await simulator.performGesture('snap');
  await simulator.aimAt({ headingDeg: 62 });
  await simulator.performGesture('snap', { peakAcceleration: 5 }, GESTURE_PAUSE_MS);
  await simulator.phone.getByText('Too soft').waitFor();
  await simulator.performGesture('flick_up');
  await simulator.phone.getByText('Counted for Floor lamp').waitFor();
  await capturePhone('practice-attempts');

  await simulator.setControls({ peerState: 'out_of_reach' });
  await simulator.phone.getByRole('button', { name: 'Share recording' }).click();
  await capturePhone('practice-link-lost');
});
