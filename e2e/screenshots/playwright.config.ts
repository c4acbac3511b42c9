import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.shots.ts',
  timeout: 600_000,
  workers: '75%',
  use: { ...baseConfig.use, deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 2) },
});
