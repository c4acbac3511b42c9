import { expect } from '@playwright/test';

import { createConfiguredHome } from '../dev/simulator/configuredHome';
import { test } from './support/simulatorTest';

const HOME = createConfiguredHome();

test('a snap pressed before the arm has turned acts on the new target', async ({
  simulator,
  page,
}) => {
  await simulator.openApps({ home: HOME });
  await simulator.watch.getByText('No device').waitFor();
  await simulator.setPaused(true);

  await page.getByRole('button', { name: 'Aim at Floor lamp' }).click();
  await page.getByRole('button', { name: 'Single snap' }).click();
  await simulator.setPaused(false);

  await expect
    .poll(simulator.hub.listServiceCalls)
    .toMatchObject([{ entityId: 'light.floor_lamp' }]);
});

test('an aim button reaches its device after Re-align', async ({ simulator, page }) => {
  const headingOffsetsDeg = { [HOME.rooms[0].id]: 35 };
  await simulator.openApps({ home: HOME });
  await simulator.watch.getByText('No device').waitFor();
  await page.evaluate(
    (watchPreferences) => window.simulator.seedApps({ mode: 'none', watchPreferences }),
    { headingOffsetsDeg },
  );

  await page.getByRole('button', { name: 'Aim at Floor lamp' }).click();
  await page.getByRole('button', { name: 'Single snap' }).click();

  await expect
    .poll(simulator.hub.listServiceCalls)
    .toMatchObject([{ entityId: 'light.floor_lamp' }]);
});

test('eight double snaps from the panel train a reliable window', async ({ simulator, page }) => {
  await simulator.openApps({ home: HOME, route: '/train/double_snap' });
  await simulator.clickButton('Start recording');
  await simulator.watch.getByText('At your own pace').waitFor();

  await page.getByRole('button', { name: 'Double snap' }).click({ clickCount: 8 });

  await expect(simulator.phone.getByText('Tino has your rhythm')).toBeVisible();
});

test('the configured home loads after a hub fault was chosen', async ({ simulator, page }) => {
  await simulator.openApps({ mode: 'none' });
  simulator.hub.setFault('unauthorized');

  await page.getByRole('button', { name: 'Load a configured home' }).click();

  await expect(simulator.phone.getByText('3 rooms · 12 devices')).toBeVisible();
});
