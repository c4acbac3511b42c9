import { test } from './screenshotTest';

test('welcome', async ({ simulator, capturePhone }) => {
  await simulator.page.emulateMedia({ reducedMotion: 'reduce' });
  await simulator.openApps({ mode: 'none' });
  await capturePhone('welcome');
});

test('unknown route and deleted records', async ({ simulator, capturePhone }) => {
  await simulator.openApps({ route: '/no-such-screen' });
  await capturePhone('not-found-route');

  await simulator.openRoute('/rooms/deleted');
  await capturePhone('not-found-room');

  await simulator.openRoute('/devices/deleted');
  await capturePhone('not-found-device');
});

test('corrupt storage', async ({ simulator, capturePhone }) => {
  await simulator.openApps({ mode: 'none', storage: { 'phone:home': '{"schemaVer' } });
  await capturePhone('storage-corrupt');

  await simulator.phone.getByRole('button', { name: 'Continue without it' }).click();
  await capturePhone('storage-confirmation');
});

test('storage from a newer release', async ({ simulator, capturePhone }) => {
  const newerDocument = JSON.stringify({ schemaVersion: 99, data: {} });
  await simulator.openApps({ mode: 'none', storage: { 'phone:home': newerDocument } });
  await capturePhone('storage-newer');
});

test('error boundary', async ({ simulator, capturePhone }) => {
  await simulator.openApps();
  await simulator.page.evaluate(() => {
    const { syncStore } = window.simulator.appStore.getState().phone!.runtime;
    syncStore.setState({ peerStatus: undefined });
  });
  await capturePhone('error-boundary');
});
