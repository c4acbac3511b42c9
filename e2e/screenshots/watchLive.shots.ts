import { createConfiguredHome } from '../../dev/simulator/configuredHome';
import type { Home } from '../../src/core/model/home';
import {
  createDevice,
  createMapping,
  createPosition,
  createRoom,
} from '../../test/fixtures/factories';
import { createProfile } from '../../test/synthetic/syntheticTraining';
import { test } from './screenshotTest';

/** Adds a garage door at 250°, an unlinked ceiling light, a position and an empty room. */
function createWatchHome(): Home {
  const home = createConfiguredHome();
  const roomId = home.rooms[0]!.id;
  const garageDoor = createDevice({
    roomId,
    name: 'Garage door',
    entityId: 'cover.garage_door',
    domain: 'other',
    deviceClass: 'garage',
    bearingDeg: 250,
    colorIndex: 4,
  });
  const ceilingLight = createDevice({
    roomId,
    name: 'Chandelier above the long dining table',
    entityId: 'light.missing',
    isOverhead: true,
    pitchMinDeg: 60,
    pitchMaxDeg: 90,
    colorIndex: 5,
  });
  return {
    ...home,
    rooms: [...home.rooms, createRoom({ id: 'attic', name: 'Guest bedroom in the attic' })],
    positions: [createPosition({ roomId })],
    devices: [...home.devices, garageDoor, ceilingLight],
    mappings: [
      ...home.mappings,
      createMapping({ deviceId: garageDoor.id, trigger: 'tap', service: 'cover.open_cover' }),
      createMapping({ deviceId: ceilingLight.id, trigger: 'tap' }),
    ],
    profiles: [createProfile('snap')],
  };
}

test('Live', async ({ simulator, captureWatch }) => {
  const { watch, page } = simulator;
  const face = watch.getByTestId('live-face');
  await simulator.openApps({ home: createWatchHome() });
  await watch.getByText('No device').waitFor();
  await captureWatch('live-no-device');

  await page.evaluate(async () => {
    window.simulator.arm.setDirection({ headingDeg: 52, pitchDeg: 0 });
    await new Promise((resolve) => setTimeout(resolve, 100));
    window.simulator.clock.setPaused(true);
  });
  await captureWatch('live-candidate');

  await simulator.aimAt({ headingDeg: 60 });
  await captureWatch('live-engaged');

  await simulator.performGesture('snap');
  await watch.getByText(/^On/).waitFor();
  await captureWatch('live-success');

  await simulator.performGesture('double_snap');
  await captureWatch('live-no-action-untrained');

  await simulator.aimAt({ headingDeg: 130 });
  await captureWatch('live-previous-device');

  await simulator.aimAt({ headingDeg: 250 });
  await face.click();
  await captureWatch('live-hold');
  await watch.getByRole('button', { name: 'Cancel' }).click();

  await simulator.aimAt({ pitchDeg: 80 });
  await face.click();
  await watch.getByText('Not found on the hub').waitFor();
  await captureWatch('live-failed-overhead');

  await simulator.setControls({ hasNetwork: false, peerState: 'out_of_reach' });
  await simulator.aimAt({ headingDeg: 60 }, 4_000);
  await face.click();
  await watch.getByText('Hub unreachable').waitFor();
  await captureWatch('live-hub-unreachable');

  await simulator.setControls({ peerState: 'reachable' });
  simulator.hub.setFault('unauthorized');
  await face.click();
  await watch.getByText('Check token').waitFor();
  await captureWatch('live-check-token');
});

test('Live while an action is relayed', async ({ simulator, captureWatch }) => {
  await simulator.openApps({ home: createWatchHome(), controls: { hasNetwork: false } });
  await simulator.aimAt({ headingDeg: 60 }, 2_000);
  // A slow hub would time out on the browser's clock during the capture, so the reply is withheld.
  await simulator.page.evaluate(() => {
    const { messenger } = window.simulator.appStore.getState().phone!.runtime;
    messenger.sendMessage = () => new Promise(() => undefined);
  });
  await simulator.watch.getByTestId('live-face').click();
  await captureWatch('live-sending-via-phone');
});

test('Room Picker, Re-align and idle', async ({ simulator, captureWatch }) => {
  const { watch } = simulator;
  const roomButton = watch.getByRole('button', { name: /Change room/ });
  await simulator.openApps({ mode: 'demo', home: createWatchHome() });
  await simulator.aimAt({ headingDeg: 72 });
  await roomButton.click();
  await captureWatch('room-picker');
  await watch.getByRole('button', { name: 'Switch wrist' }).scrollIntoViewIfNeeded();
  await captureWatch('room-picker-end');

  await watch.getByRole('button', { name: 'Re-align' }).click();
  await captureWatch('realign-countdown');
  await simulator.page.waitForFunction(
    () => window.simulator.appStore.getState().vibrationPulseCounts.length > 0,
  );
  await captureWatch('realign-done');

  await roomButton.click();
  await watch.getByRole('radio', { name: /attic/ }).click();
  await captureWatch('live-empty-room-demo');

  await watch.getByText('Paused').waitFor({ timeout: 90_000 });
  await captureWatch('live-idle');
});

test('first run and notices', async ({ simulator, captureWatch }) => {
  const { watch, page } = simulator;
  await simulator.openApps({ mode: 'none', storage: { 'watch:snapshot': '{' } });
  await captureWatch('notice-unreadable-data');
  await watch.getByRole('button', { name: 'Close' }).click();
  await captureWatch('not-set-up');

  await simulator.phone.getByRole('button', { name: 'Try demo' }).click();
  await watch.getByText('No rooms yet').waitFor();
  await captureWatch('no-rooms');

  await page.evaluate(() =>
    window.simulator.appStore
      .getState()
      .watch!.runtime.routeStore.setState({ appToUpdate: 'watch' }),
  );
  await captureWatch('notice-update');
});

for (const sensorAvailability of ['none', 'no_compass'] as const) {
  test(`Permission notice with sensor availability ${sensorAvailability}`, async ({
    simulator,
    captureWatch,
  }) => {
    const television = simulator.watch.getByRole('radio', { name: 'Television' });
    await simulator.openApps({ home: createConfiguredHome(), controls: { sensorAvailability } });
    await television.waitFor();
    await captureWatch(`permission-${sensorAvailability}`);
    await television.evaluate((row) => row.scrollIntoView({ block: 'center' }));
    await captureWatch(`permission-${sensorAvailability}-devices`);
    await television.click();
    await captureWatch(`live-sensors-${sensorAvailability}`);
  });
}
