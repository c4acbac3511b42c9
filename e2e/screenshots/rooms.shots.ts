import { clearEntityLinks } from '../../src/core/hub/entityLinks';
import { createHomeWithDevices } from '../../test/fixtures/createHomeWithDevices';
import { test } from './screenshotTest';
import { VARIED_HOME } from './variedHome';

test('rooms, deletion and unassigned devices', async ({ simulator, capturePhone }) => {
  const { page, phone } = simulator;
  await simulator.openApps({ home: VARIED_HOME });
  await phone.getByRole('button', { name: 'Living room, 5 devices' }).waitFor();
  await capturePhone('rooms');

  const card = (await phone.getByRole('button', { name: 'Living room, 5 devices' }).boundingBox())!;
  await page.mouse.move(card.x + 250, card.y + 40);
  await page.mouse.down();
  await page.mouse.move(card.x + 120, card.y + 40, { steps: 8 });
  await capturePhone('rooms-swipe');
  await page.mouse.up();
  await phone.getByText('Delete Living room?').waitFor();
  await capturePhone('rooms-delete');

  await simulator.clickButton('Delete');
  await simulator.clickButton(/devices need a room/);
  await capturePhone('unassigned');
  await simulator.clickButton('Assign Floor lamp to a room');
  await capturePhone('unassigned-choose-room');
});

test('demo', async ({ simulator, capturePhone }) => {
  await simulator.openApps({ mode: 'demo' });
  await capturePhone('rooms-empty-demo');
  await simulator.clickButton('Load a sample home');
  await capturePhone('rooms-demo');
  await simulator.openRoute('/unassigned');
  await capturePhone('unassigned-empty');
});

test('devices without any room', async ({ simulator, capturePhone }) => {
  const devices = { 'Floor lamp': { roomId: null }, Radio: { roomId: null } };
  await simulator.openApps({ home: createHomeWithDevices(devices, { rooms: [] }) });
  await capturePhone('rooms-empty');
  await simulator.clickButton(/devices need a room/);
  await capturePhone('unassigned-no-rooms');
});

test('unlinked devices and a rejected token', async ({ simulator, capturePhone }) => {
  await simulator.openApps({ home: clearEntityLinks(VARIED_HOME) });
  await capturePhone('rooms-relink');

  simulator.hub.setFault('unauthorized');
  await simulator.page.evaluate(() =>
    window.simulator.appStore.getState().phone!.runtime.hubStore.getState().checkHub(),
  );
  await capturePhone('rooms-check-token');

  await simulator.openRoute('/devices/floor-lamp');
  await capturePhone('device-no-entity');
});
