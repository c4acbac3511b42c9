import type { Page } from '@playwright/test';

import type { FakeHub } from '../../dev/fakeHub/startFakeHub';
import type { Controls } from '../../dev/simulator/controls';
import type { GestureKind } from '../../src/core/model/trigger';
import type { Direction } from '../../src/core/model/zone';
import type { AppSeed } from '../../test/harness/seedApps';
import type { GestureOptions } from '../../test/synthetic/armMotions';

const APP_START_TIMEOUT_MS = 120_000;
/** Covers the pointing dwell, the steady pose and the untrained double-snap window. */
const HOLD_MS = 700;

interface OpenOptions extends AppSeed {
  /** The phone route to open on top of the start screen. */
  route?: string;
  controls?: Partial<Controls>;
  /** Raw values that are in storage before the apps start, keyed `phone:<key>` or `watch:<key>`. */
  storage?: Record<string, string>;
}

export async function waitForApps(page: Page, timeoutMs = APP_START_TIMEOUT_MS) {
  await page.waitForFunction(
    () => {
      const frames = [...document.querySelectorAll('iframe')];
      const hasText = (frame: HTMLIFrameElement) =>
        frame.contentDocument?.getElementById('root')?.innerText;
      return frames.length === 2 && frames.every(hasText);
    },
    undefined,
    { timeout: timeoutMs, polling: 200 },
  );
}

export function createSimulatorDriver(page: Page, hub: FakeHub) {
  const phone = page.frameLocator('iframe[name="phone"]');

  async function setControls(controls: Partial<Controls>) {
    await page.evaluate((patch) => window.simulator.controlStore.setState(patch), controls);
  }

  async function openRoute(route: string) {
    await page.evaluate(
      (href) => window.simulator.appStore.getState().phone?.router.navigate(href),
      route,
    );
  }

  /** Waits on the sensor clock until the arm has been at rest for holdMs. */
  async function holdArm(holdMs: number) {
    const endTimeMs = await page.evaluate(
      () => window.simulator.arm.getTimeMs() + window.simulator.arm.getQueuedDurationMs(),
    );
    await page.waitForFunction(
      (timeMs) => window.simulator.arm.getTimeMs() >= timeMs,
      endTimeMs + holdMs,
      { polling: 50 },
    );
  }

  return {
    page,
    hub,
    phone,
    watch: page.frameLocator('iframe[name="watch"]'),
    setControls,
    openRoute,
    holdArm,
    async openApps({ route, controls, storage = {}, ...seed }: OpenOptions = {}) {
      await page.addInitScript(
        (initialState) => {
          if (window !== window.top) return;
          window.initialControls = initialState.controls;
          Object.assign(sessionStorage, initialState.storage);
        },
        { controls: { hubUrl: hub.baseUrl, ...controls }, storage },
      );
      await page.goto('/');
      await waitForApps(page);
      await page.evaluate(async (appSeed) => {
        await window.simulator.seedApps(appSeed);
        const isSetUp = appSeed.mode !== 'none' || appSeed.home;
        if (isSetUp) window.simulator.appStore.getState().phone?.resetToRooms();
      }, seed);
      if (route) await openRoute(route);
    },
    async aimAt(direction: Partial<Direction>, holdMs = HOLD_MS) {
      const target = { headingDeg: 0, pitchDeg: 0, ...direction };
      await page.evaluate((aim) => window.simulator.arm.aimAt(aim), target);
      await holdArm(holdMs);
    },
    async performGesture(kind: GestureKind, options?: GestureOptions, holdMs = HOLD_MS) {
      await page.evaluate(
        (gesture) => window.simulator.arm.performGesture(gesture.kind, gesture.options),
        { kind, options },
      );
      await holdArm(holdMs);
    },
    async performNonSnap(options?: GestureOptions, holdMs = HOLD_MS) {
      await page.evaluate((motion) => window.simulator.arm.performNonSnap(motion), options);
      await holdArm(holdMs);
    },
    /** Clicks the last match, which is in the topmost screen or dialog of the phone. */
    clickButton: (name: string | RegExp) =>
      phone.getByRole('button', { name, exact: true }).last().click(),
    /** Stops or resumes both apps' timers and the sensors. */
    setPaused: (isPaused: boolean) =>
      page.evaluate((value) => window.simulator.clock.setPaused(value), isPaused),
    getHome: () =>
      page.evaluate(
        () => window.simulator.appStore.getState().phone!.runtime.homeStore.getState().home,
      ),
    getVibrationPulseCounts: () =>
      page.evaluate(() => window.simulator.appStore.getState().vibrationPulseCounts),
  };
}

export type SimulatorDriver = ReturnType<typeof createSimulatorDriver>;
