import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { SIMULATOR_PORT } from './dev/simulatorPort';

const SIMULATOR_URL = `http://localhost:${SIMULATOR_PORT}`;

function findChromium(): string {
  const executablePath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) =>
      ['chromium', 'chromium-browser'].map((name) => path.join(directory, name)),
    )
    .find((candidatePath) => existsSync(candidatePath));
  if (!executablePath) throw new Error('chromium is not on PATH; set CHROMIUM_PATH.');
  return executablePath;
}

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  globalSetup: require.resolve('./e2e/support/buildBundles.ts'),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  workers: 1,
  reporter: 'list',
  use: {
    baseURL: SIMULATOR_URL,
    actionTimeout: 20_000,
    viewport: { width: 1280, height: 900 },
    colorScheme: 'dark',
    locale: 'en-US',
    permissions: ['clipboard-read', 'clipboard-write'],
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? findChromium() },
  },
  webServer: {
    command: 'npm run dev',
    cwd: __dirname,
    url: SIMULATOR_URL,
    reuseExistingServer: true,
    timeout: 180_000,
  },
});
