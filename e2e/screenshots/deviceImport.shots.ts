import { createDevice, createEntity, createHome } from '../../test/fixtures/factories';
import { test } from './screenshotTest';

const home = createHome({
  devices: [createDevice({ name: 'Floor lamp', entityId: 'light.floor_lamp' })],
});

const unavailableLight = createEntity({
  entityId: 'light.0x00178801_balcony_string_lights_left_of_the_sliding_door',
  name: '💡 Balcony string lights, left of the sliding door and above the <b>herb</b> planters {{x}}',
  state: 'unavailable',
});

test('importing from a hub', async ({ simulator, capturePhone }) => {
  const { phone, hub, page } = simulator;
  const refreshButton = phone.getByRole('button', { name: 'Refresh' });
  hub.hub.setEntities([...hub.hub.getEntities(), unavailableLight]);
  await hub.hub.callService({
    service: 'light.turn_on',
    entityId: 'light.counter_lights',
    data: {},
  });
  await simulator.openApps({ home, route: '/import?setup=true' });
  await phone.getByRole('checkbox', { name: 'All areas' }).waitFor();
  await capturePhone('import-list');

  await phone.getByRole('checkbox', { name: 'All areas' }).click();
  await capturePhone('import-areas-selected');

  await phone.getByRole('checkbox', { name: 'Bed light' }).hover();
  await page.mouse.wheel(0, 2_000);
  await phone.getByRole('checkbox', { name: 'Window blind' }).waitFor();
  await capturePhone('import-scrolled');

  await phone.getByRole('searchbox').fill('outdoor');
  await phone.getByText('No match').waitFor();
  await capturePhone('import-no-match');

  hub.hub.setEntities([]);
  await refreshButton.click();
  await phone.getByText('Nothing to choose from').waitFor();
  await capturePhone('import-no-entities');

  hub.setFault('drop_before');
  await refreshButton.click();
  await phone.getByText('Hub unreachable').waitFor();
  await capturePhone('import-unreachable');

  hub.setFault('unauthorized');
  await refreshButton.click();
  await phone.getByRole('heading', { name: 'Check token' }).waitFor();
  await capturePhone('import-check-token');

  // A real request would time out before every variant is captured.
  await page.evaluate(() => {
    const { entityStore } = window.simulator.appStore.getState().phone!.runtime;
    entityStore.setState({ status: 'loading', errorCode: null });
  });
  await capturePhone('import-loading');
});
