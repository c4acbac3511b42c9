import { expect } from '@playwright/test';

import { test } from './support/simulatorTest';

test.beforeEach(async ({ simulator, page }) => {
  await simulator.openApps({ mode: 'none' });
  await page.getByRole('button', { name: 'Load a configured home' }).click();
  await page.getByRole('button', { name: 'Aim at Floor lamp' }).click();
  await expect(simulator.watch.getByText('Floor lamp')).toBeVisible();
  await simulator.holdArm(500);
});

test('a snap at the lamp sends exactly one light.toggle over HTTP', async ({ simulator, page }) => {
  await page.getByRole('button', { name: 'Single snap' }).click();
  await expect.poll(simulator.getVibrationPulseCounts).toEqual([1]);
  await simulator.holdArm(1_000);

  expect(simulator.hub.listRequests().filter(({ method }) => method === 'POST')).toEqual([
    { method: 'POST', path: '/api/services/light/toggle', body: { entity_id: 'light.floor_lamp' } },
  ]);
});

test('a watch without a network toggles the lamp through the phone', async ({
  simulator,
  page,
}) => {
  await page.getByLabel('Watch has a network').uncheck();
  await simulator.watch.getByRole('button', { name: /connected through the phone/ }).waitFor();

  await page.getByRole('button', { name: 'Single snap' }).click();

  await expect(page.getByRole('listitem').filter({ hasText: 'Floor lamp' })).toContainText('On');
});

test('a hub that applies the call and drops the connection receives one POST', async ({
  simulator,
  page,
}) => {
  await page.getByLabel('Fault').selectOption('drop_after');

  await page.getByRole('button', { name: 'Single snap' }).click();
  await expect.poll(simulator.getVibrationPulseCounts).toEqual([2]);
  await simulator.holdArm(1_000);

  expect(simulator.hub.listServiceCalls()).toHaveLength(1);
});
