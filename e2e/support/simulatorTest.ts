import { test as baseTest, expect } from '@playwright/test';

import { startFakeHub } from '../../dev/fakeHub/startFakeHub';
import { SIMULATOR_PORT } from '../../dev/simulatorPort';
import { createSimulatorDriver, type SimulatorDriver } from './simulatorDriver';

/**
 * Playwright scrolls even a clipped container to reach a control in a sheet that is still sliding
 * in, which leaves the sheet displaced. No user can scroll such a container.
 */
function preventClippedScrolling() {
  window.addEventListener(
    'scroll',
    ({ target }) => {
      if (!(target instanceof HTMLElement)) return;
      if (getComputedStyle(target).overflowY === 'hidden') target.scrollTop = 0;
    },
    { capture: true },
  );
}

/** Gives each test its own fake hub, and fails the test on an uncaught error in either app. */
export const test = baseTest.extend<{ simulator: SimulatorDriver }>({
  async simulator({ page }, runTest) {
    const hub = await startFakeHub();
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    // Metro's sockets would reload the apps when a source file is saved during the test.
    await page.routeWebSocket(`ws://localhost:${SIMULATOR_PORT}/**`, () => undefined);
    await page.addInitScript(preventClippedScrolling);

    await runTest(createSimulatorDriver(page, hub));

    await page.close();
    await hub.close();
    expect(pageErrors).toEqual([]);
  },
});
