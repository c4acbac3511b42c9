import { expect, type Locator, type Page } from '@playwright/test';

import { getPoint, type Point } from '../src/components/polarGeometry';
import { createHomeWithDevices } from '../test/fixtures/createHomeWithDevices';
import { ROOM_ID } from '../test/fixtures/factories';
import type { SimulatorDriver } from './support/simulatorDriver';
import { test } from './support/simulatorTest';

const TOUCH_STEP_COUNT = 30;

test.use({ hasTouch: true });

test.beforeEach(async ({ simulator }) => {
  await simulator.openApps({
    home: createHomeWithDevices({
      'Floor lamp': { bearingDeg: 240 },
      Television: { bearingDeg: 90 },
    }),
    route: `/rooms/${ROOM_ID}`,
    controls: { phoneSize: '360x640' },
  });
});

function getCompass({ phone }: SimulatorDriver): Locator {
  return phone.getByRole('img', { name: /^Compass/ });
}

async function getCenter(locator: Locator): Promise<Point> {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Uses touch events, because a mouse drag never scrolls. */
async function performTouchDrag(page: Page, start: Point, end: Point) {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  for (let stepIndex = 1; stepIndex <= TOUCH_STEP_COUNT; stepIndex += 1) {
    const ratio = stepIndex / TOUCH_STEP_COUNT;
    const point = {
      x: start.x + (end.x - start.x) * ratio,
      y: start.y + (end.y - start.y) * ratio,
    };
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a touch on a node drags it across north without scrolling', async ({ simulator, page }) => {
  const compass = getCompass(simulator);
  const center = await getCenter(compass);
  const node = await getCenter(compass.getByText('1', { exact: true }));
  const target = getPoint(15, 120);

  await performTouchDrag(page, node, { x: center.x + target.x, y: center.y + target.y });

  await expect(simulator.phone.getByText(/^1\d° · 30° wide$/)).toBeVisible();
  expect(await getCenter(compass)).toEqual(center);
});

test('a touch elsewhere on the compass scrolls the screen', async ({ simulator, page }) => {
  const compass = getCompass(simulator);
  const center = await getCenter(compass);

  await performTouchDrag(page, center, { x: center.x, y: center.y - 120 });

  expect((await getCenter(compass)).y).toBeLessThan(center.y);
});
