import { expect, type Page } from '@playwright/test';

import type { SimulatorDriver } from './support/simulatorDriver';
import { test } from './support/simulatorTest';

const ROOM_NAMES = ['Living room', 'Kitchen', 'Bedroom'];
const BEARINGS_DEG = [40, 130, 220, 310];

/** Counts the trusted pointerdown events of the phone and the watch. */
async function startTapCounter(page: Page) {
  const counter = { tapCount: 0 };
  await page.exposeFunction('countTap', () => (counter.tapCount += 1));
  await page.addInitScript(
    `addEventListener('pointerdown', (event) => event.isTrusted && countTap(), true)`,
  );
  return counter;
}

async function connectHub({ page, phone, hub }: SimulatorDriver) {
  await phone.getByRole('button', { name: 'Connect hub' }).click();
  await phone.getByLabel('Hub address').click();
  await page.keyboard.insertText(hub.baseUrl);
  await page.evaluate((token) => navigator.clipboard.writeText(token), hub.token);
  await phone.getByRole('button', { name: 'Paste' }).click();
  await phone.getByRole('button', { name: 'Test' }).click();
  await phone.getByRole('button', { name: 'Continue' }).click();
}

async function importAreas({ phone }: SimulatorDriver) {
  await phone.getByRole('checkbox', { name: 'All areas' }).click();
  await phone.getByRole('button', { name: 'Import 12 devices' }).click();
}

async function calibrateWrist({ watch, aimAt }: SimulatorDriver) {
  await expect(watch.getByText('Lower your arm')).toBeVisible();
  await aimAt({ pitchDeg: -85 });
  await expect(watch.getByText('Lower your arm')).toBeHidden();
  await aimAt({ pitchDeg: 0 }, 0);
}

async function captureDirections({ phone, aimAt, getHome }: SimulatorDriver, roomName: string) {
  const { rooms, devices } = await getHome();
  const roomId = rooms.find((room) => room.name === roomName)?.id;
  await phone.getByRole('button', { name: `Set directions for ${roomName}` }).click();
  for (const [index, device] of devices.filter((item) => item.roomId === roomId).entries()) {
    await phone.getByRole('heading', { name: `Point at ${device.name}` }).waitFor();
    await aimAt({ headingDeg: BEARINGS_DEG[index] }, 0);
  }
  await phone.getByRole('button', { name: 'Fit zones' }).click();
  await phone.getByRole('button', { name: 'Save' }).click();
}

test('a fresh install becomes a working home of 3 rooms and 12 devices in at most 30 taps', async ({
  simulator,
  page,
}) => {
  test.slow();
  const counter = await startTapCounter(page);
  await simulator.openApps({ mode: 'none', watchPreferences: { forearmAxisSign: null } });

  await connectHub(simulator);
  await importAreas(simulator);
  await calibrateWrist(simulator);
  for (const roomName of ROOM_NAMES) await captureDirections(simulator, roomName);
  await simulator.watch.getByRole('button', { name: /^Bedroom/ }).waitFor();
  await simulator.aimAt({ headingDeg: BEARINGS_DEG[0] });
  await simulator.performGesture('snap');

  const { devices } = await simulator.getHome();
  expect(devices.map((device) => device.bearingDeg).sort()).toEqual(
    ROOM_NAMES.flatMap(() => BEARINGS_DEG).sort(),
  );
  await expect
    .poll(simulator.hub.listServiceCalls)
    .toMatchObject([{ entityId: 'light.bed_light' }]);
  console.log(`Set-up took ${counter.tapCount} taps.`);
  expect(counter.tapCount).toBeGreaterThan(0);
  expect(counter.tapCount).toBeLessThanOrEqual(30);
});
