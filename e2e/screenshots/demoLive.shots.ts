import { expect } from '@playwright/test';

import { test } from './screenshotTest';

test('demo without a watch', async ({ simulator, capturePhone }) => {
  const { phone, page } = simulator;
  const face = phone.getByTestId('live-face');
  await simulator.openApps({ route: '/demo/live', controls: { peerState: 'none' } });
  await phone.getByText('Demo mode is off').waitFor();
  await capturePhone('demo-live-demo-off');

  await page.evaluate(() => window.simulator.seedApps({ mode: 'demo' }));
  await capturePhone('demo-live-no-rooms');

  await phone.getByRole('button', { name: 'Load a sample home' }).click();
  await capturePhone('demo-live-no-device');

  await face.dragTo(face, {
    sourcePosition: { x: 180, y: 110 },
    targetPosition: { x: 30, y: 110 },
    steps: 15,
  });
  await expect(face).toContainText('Snap or tap');
  await capturePhone('demo-live-engaged');

  await phone
    .getByRole('button', { name: /^Floor lamp/ })
    .last()
    .click();
  await expect(face).toContainText('Floor lamp');
  await phone.getByRole('button', { name: 'Flick up' }).click();
  await capturePhone('demo-live-result');
});
