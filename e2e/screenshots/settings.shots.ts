import { createHome, createRoom } from '../../test/fixtures/factories';
import { test } from './screenshotTest';

const home = createHome({ rooms: [createRoom()] });

test('settings with a hub', async ({ simulator, capturePhone }) => {
  const { phone } = simulator;
  await simulator.openApps({ home, route: '/settings' });
  await capturePhone('settings-hub');

  await phone.getByRole('switch', { name: 'Demo mode' }).click();
  await capturePhone('settings-start-demo');
  await phone.getByRole('button', { name: 'Cancel' }).click();

  const aboutRow = phone.getByRole('button', { name: 'About and privacy' });
  await aboutRow.evaluate((element) => element.scrollIntoView());
  await capturePhone('settings-scrolled');

  await aboutRow.click();
  await capturePhone('about');
});

test('settings after failures', async ({ simulator, capturePhone }) => {
  await simulator.openApps({ home, route: '/settings' });
  await simulator.page.evaluate(() => {
    const { hubStore } = window.simulator.appStore.getState().phone!.runtime;
    hubStore.getState().reportUnauthorized(hubStore.getState().connection!.id);
  });
  await capturePhone('settings-check-token');

  await simulator.page.evaluate(() => {
    const { storage } = window.simulator.appStore.getState().phone!.runtime.services;
    const { setString } = storage;
    storage.setString = (key, value) => {
      if (!value.includes('"instantSnap":true')) return setString(key, value);
      throw new Error('ENOSPC');
    };
  });
  await simulator.phone.getByRole('switch', { name: 'Instant snap' }).click();
  await capturePhone('settings-write-failure');
});

test('settings in demo mode', async ({ simulator, capturePhone }) => {
  const { phone } = simulator;
  await simulator.openApps({ mode: 'demo', home, route: '/settings' });
  await capturePhone('settings-no-hub');

  await phone
    .getByRole('heading', { name: 'Demo' })
    .evaluate((heading) => heading.scrollIntoView());
  await capturePhone('settings-demo');

  await phone.getByRole('switch', { name: 'Demo mode' }).click();
  await capturePhone('settings-leave-demo');
});

test('disconnecting and deleting', async ({ simulator, capturePhone }) => {
  const { phone } = simulator;
  await simulator.openApps({ home, route: '/settings' });
  await phone.getByRole('button', { name: 'Disconnect hub' }).click();
  await capturePhone('settings-disconnect');

  await simulator.setControls({ peerState: 'out_of_reach' });
  await phone.getByRole('button', { name: 'Disconnect', exact: true }).click();
  await capturePhone('settings-pending-wipe');

  await phone.getByRole('button', { name: 'Delete all data' }).click();
  await capturePhone('settings-delete-all');

  await phone.getByRole('button', { name: 'Delete everything' }).click();
  await capturePhone('welcome-pending-wipe');
});
