import { act, render, within } from '@testing-library/react-native';
import { router, type Href } from 'expo-router';
import { View } from 'react-native';

import type { GestureKind } from '../../src/core/model/trigger';
import type { Direction } from '../../src/core/model/zone';
import { PhoneApp } from '../../src/phone/PhoneApp';
import { WatchApp } from '../../src/watch/WatchApp';
import type { GestureOptions } from '../synthetic/armMotions';
import { createTestSystem, type TestSystemOptions } from './createTestSystem';

const SENSOR_BATCH_MS = 100;
/** Covers the pointing dwell and the steady pose that a gesture must start from. */
const AIM_HOLD_MS = 700;
/** Covers the untrained double-snap window. */
const GESTURE_WAIT_MS = 600;

export interface RenderOptions extends TestSystemOptions {
  /** The phone route to open on top of the start screen. */
  route?: string;
}

async function renderSystem(appNames: ('phone' | 'watch')[], options: RenderOptions) {
  jest.useFakeTimers({ now: Date.UTC(2027, 0, 8, 12) });
  const system = await createTestSystem(options);
  const { arm, phoneRuntime, watchRuntime, watchServices } = system;

  const view = render(
    <View>
      <View testID="phone">
        {appNames.includes('phone') && <PhoneApp runtime={phoneRuntime} />}
      </View>
      <View testID="watch">
        {appNames.includes('watch') && <WatchApp runtime={watchRuntime} />}
      </View>
    </View>,
  );

  /** Advances the timers and the sensor clock together, emitting the arm's samples. */
  async function advanceTime(durationMs: number) {
    let remainingMs = durationMs;
    do {
      const batchMs = Math.min(remainingMs, SENSOR_BATCH_MS);
      remainingMs -= batchMs;
      await act(async () => {
        arm.emitSamples(batchMs, watchServices.sensors.input);
        await jest.advanceTimersByTimeAsync(batchMs);
      });
    } while (remainingMs > 0);
  }

  async function openRoute(route: string) {
    await act(async () => router.navigate(route as Href));
    await advanceTime(0);
  }

  await advanceTime(0);
  if (options.route) await openRoute(options.route);

  return {
    ...system,
    phone: within(view.getByTestId('phone')),
    watch: within(view.getByTestId('watch')),
    advanceTime,
    openRoute,
    /** Turns the arm to direction and holds it there for holdMs. */
    async aimAt(direction: Partial<Direction>, holdMs = AIM_HOLD_MS) {
      arm.aimAt({ headingDeg: 0, pitchDeg: 0, ...direction });
      await advanceTime(arm.getQueuedDurationMs() + holdMs);
    },
    async performGesture(kind: GestureKind, gestureOptions?: GestureOptions) {
      arm.performGesture(kind, gestureOptions);
      await advanceTime(arm.getQueuedDurationMs() + GESTURE_WAIT_MS);
    },
  };
}

export type RenderedApps = Awaited<ReturnType<typeof renderSystem>>;

/** Renders both apps on Jest's fake timers. */
export function renderApps(options: RenderOptions = {}) {
  return renderSystem(['phone', 'watch'], options);
}

/** Renders the phone app. The watch's runtime runs without its screens, as a closed app's does. */
export function renderPhone(options: RenderOptions = {}) {
  return renderSystem(['phone'], options);
}

/** Renders the watch app. The phone's runtime runs without its screens, as a closed app's does. */
export function renderWatch(options: RenderOptions = {}) {
  return renderSystem(['watch'], options);
}
