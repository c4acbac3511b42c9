import type { GestureKind } from '../../src/core/model/trigger';
import { NON_SNAP_DURATION_MS } from '../../src/core/training/trainingPlan';
import type { GestureOptions } from '../synthetic/armMotions';
import { pressButton } from './phoneInteractions';
import type { RenderedApps } from './renderApps';

/** Covers the watch's countdown and the steady pose before the first gesture. */
const COUNTDOWN_MS = 4_000;
const GESTURE_PAUSE_MS = 1_000;

/** Eight gaps with a mean of 300 ms and a population standard deviation of 40 ms. */
export const DOUBLE_SNAP_GAPS_MS = [260, 340, 260, 340, 260, 340, 260, 340];

export async function startRecording(apps: RenderedApps) {
  await pressButton(apps, 'Start recording');
  await apps.advanceTime(COUNTDOWN_MS);
}

export async function recordGestures(
  apps: RenderedApps,
  kind: GestureKind,
  count: number,
  options?: GestureOptions,
) {
  for (let index = 0; index < count; index += 1) {
    await apps.performGesture(kind, options);
    await apps.advanceTime(GESTURE_PAUSE_MS);
  }
}

export async function recordDoubleSnaps(apps: RenderedApps, gapsMs: number[]) {
  for (const gapMs of gapsMs) await recordGestures(apps, 'double_snap', 1, { gapMs });
}

export async function recordNonSnaps(apps: RenderedApps, count: number) {
  for (let index = 0; index < count; index += 1) {
    apps.arm.performNonSnap();
    await apps.advanceTime(NON_SNAP_DURATION_MS);
  }
}
