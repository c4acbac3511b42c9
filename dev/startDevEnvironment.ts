import { spawn } from 'node:child_process';
import { cpSync } from 'node:fs';
import path from 'node:path';

import { FAKE_HUB_PORT } from './fakeHub/fakeHubSettings';
import { startFakeHub } from './fakeHub/startFakeHub';
import { SIMULATOR_PORT } from './simulatorPort';

const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Without it, `expo start` downloads React Native DevTools.
  EXPO_UNSTABLE_HEADLESS: '1',
};

async function startDevEnvironment(): Promise<void> {
  // Expo serves public/ at the root path, where Skia's web loader requests the file.
  cpSync(
    require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'),
    path.join(__dirname, 'public/canvaskit.wasm'),
  );
  const fakeHub = await startFakeHub({ port: FAKE_HUB_PORT });
  console.log(`Fake hub:  ${fakeHub.baseUrl}`);
  console.log(`Simulator: http://localhost:${SIMULATOR_PORT}`);

  const expoArguments = ['start', '--localhost', '--port', String(SIMULATOR_PORT)];
  const expoProcess = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: __dirname,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT },
    stdio: 'inherit',
  });
  process.on('SIGTERM', () => expoProcess.kill());
  expoProcess.on('exit', (exitCode) => process.exit(exitCode));
}

void startDevEnvironment();
