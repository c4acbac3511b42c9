import { createConfiguredHome } from '../../dev/simulator/configuredHome';
import { PROTOCOL_VERSION } from '../../src/core/link/frames';
import type { SensorReport } from '../../src/watch/runtime/observationStore';
import storedData from '../../test/runtime/storedDataVersion1.json';
import type { SimulatorDriver } from '../support/simulatorDriver';
import { test } from './screenshotTest';

const home = createConfiguredHome();

/** Leaves the watch reachable, but it answers no message. */
function stopWatchRuntime({ page }: SimulatorDriver) {
  return page.evaluate(() => window.simulator.appStore.getState().watch!.runtime.dispose());
}

/** Each language variant starts a sync, which must fail at once for the state to hold. */
function failPhoneSends({ page }: SimulatorDriver) {
  return page.evaluate(() => {
    const { watchLink } = window.simulator.appStore.getState().phone!.runtime.services;
    watchLink.sendMessage = async () => ({ ok: false, errorCode: 'unreachable' });
  });
}

function reportSensors({ page }: SimulatorDriver, sensorReport: SensorReport) {
  return page.evaluate(
    (report) => window.simulator.appStore.getState().watch!.runtime.reportSensors(report),
    sensorReport,
  );
}

function sendVersionNotice({ page }: SimulatorDriver, protocolVersion: number) {
  return page.evaluate(
    (payload) =>
      window.simulator.appStore.getState().watch!.runtime.services.watchLink.sendMessage(payload),
    JSON.stringify({ protocolVersion }),
  );
}

test('watch link before the first sync', async ({ simulator, capturePhone }) => {
  await simulator.openApps({ home, route: '/watch-link', controls: { peerState: 'none' } });
  await capturePhone('watch-link-no-watch');

  await simulator.setControls({ peerState: 'app_missing' });
  await capturePhone('watch-link-app-missing');

  await failPhoneSends(simulator);
  await simulator.setControls({ peerState: 'reachable' });
  await capturePhone('watch-link-never-synced');
});

test('watch link after the first sync', async ({ simulator, capturePhone }) => {
  const { phone } = simulator;
  await simulator.openApps({ home });
  await capturePhone('watch-link-status-bar');

  await simulator.openRoute('/watch-link');
  await reportSensors(simulator, { availability: 'all', sampleRateHz: 200 });
  await capturePhone('watch-link-synced');

  await simulator.setControls({ hasNetwork: false, isWatchAppOpen: false });
  await reportSensors(simulator, { availability: 'no_compass', sampleRateHz: 26 });
  await capturePhone('watch-link-slow-sensors');
  await reportSensors(simulator, { availability: 'all', sampleRateHz: 200 });
  await phone.getByText('200 Hz').waitFor();

  await simulator.setControls({ peerState: 'out_of_reach' });
  await capturePhone('watch-link-out-of-reach');

  await stopWatchRuntime(simulator);
  await simulator.setControls({ peerState: 'reachable' });
  await phone.getByRole('button', { name: 'Sync now' }).click();
  await capturePhone('watch-link-syncing');

  await failPhoneSends(simulator);
  await phone.getByText('The watch didn’t confirm').waitFor();
  await capturePhone('watch-link-failed');

  await sendVersionNotice(simulator, PROTOCOL_VERSION - 1);
  await capturePhone('watch-link-update-watch');

  await sendVersionNotice(simulator, PROTOCOL_VERSION + 1);
  await capturePhone('watch-link-update-phone');
});

test('watch link on a reinstalled phone', async ({ simulator, capturePhone }) => {
  const storage = { 'watch:snapshot': JSON.stringify(storedData.watch.storage.snapshot) };
  await simulator.openApps({ mode: 'none', storage, route: '/watch-link' });
  await capturePhone('watch-link-needs-hub');
});
