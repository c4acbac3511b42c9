import { chromium, type FullConfig } from '@playwright/test';

import { waitForApps } from './simulatorDriver';

const COLD_BUILD_TIMEOUT_MS = 600_000;

/** Opens the simulator once, so that no test's timeout includes Metro's first build. */
export default async function buildBundles({ projects }: FullConfig) {
  const { baseURL, launchOptions } = projects[0].use;
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage({ baseURL });
  await page.goto('/', { timeout: COLD_BUILD_TIMEOUT_MS });
  await waitForApps(page, COLD_BUILD_TIMEOUT_MS);
  await browser.close();
}
