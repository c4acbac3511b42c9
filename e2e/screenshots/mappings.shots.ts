import { FAKE_HUB_ENTITIES } from '../../dev/fakeHub/fakeHubHome';
import { clearEntityLinks } from '../../src/core/hub/entityLinks';
import {
  ACTION_MAPPING_ROUTE as route,
  createMappedHome,
} from '../../test/fixtures/actionMappingHome';
import { createProfile } from '../../test/synthetic/syntheticTraining';
import { test } from './screenshotTest';

const lampHome = { ...createMappedHome('light.floor_lamp'), profiles: [createProfile('snap')] };

test('trigger cards and test results', async ({ simulator, capturePhone }) => {
  const { phone, hub } = simulator;
  const testButton = phone.getByRole('button', { name: 'Test Tap' });
  await simulator.openApps({ route, home: lampHome });
  await phone.getByText('Floor lamp · ').waitFor();
  await capturePhone('actions');

  await testButton.click();
  await phone.getByText(/^On · /).waitFor();
  await capturePhone('actions-test-ok');

  hub.setFault('late_report');
  await testButton.click();
  await phone.getByText('Sent', { exact: true }).waitFor();
  await capturePhone('actions-test-sent');

  hub.setFault('drop_before');
  await testButton.click();
  await phone.getByText(/^Check that the hub is on/).waitFor();
  await capturePhone('actions-test-offline');

  hub.setFault('unauthorized');
  await testButton.click();
  await phone.getByText(/^Enter a new token/).waitFor();
  await capturePhone('actions-test-check-token');
});

test('test in progress', async ({ simulator, capturePhone }) => {
  await simulator.openApps({ home: lampHome });
  // A real request would time out before all variants are captured.
  await simulator.page.evaluate(() => {
    window.simulator.appStore.getState().phone!.runtime.testAction = () => new Promise(() => {});
  });
  await simulator.openRoute(route);
  await simulator.phone.getByRole('button', { name: 'Test Tap' }).click();
  await capturePhone('actions-testing');
});

test('action sheet', async ({ simulator, capturePhone }) => {
  const { phone } = simulator;
  await simulator.openApps({ route, home: lampHome });
  await phone.getByRole('button', { name: /^Rotate/ }).click();
  await capturePhone('actions-sheet-step');

  await phone.getByRole('button', { name: /Change$/ }).click();
  await capturePhone('actions-sheet-list');

  await phone.getByRole('radio', { name: 'Set color temperature' }).click();
  await phone.getByRole('button', { name: 'Service and data' }).click();
  await capturePhone('actions-sheet-json');

  await phone.getByLabel('Data (JSON)').fill('{ "entity_id": "all" }');
  await phone.getByRole('button', { name: 'Save' }).click();
  await capturePhone('actions-sheet-invalid-data');

  await phone.getByLabel('Service', { exact: true }).fill('light.sparkle');
  await phone.getByLabel('Data (JSON)').fill('');
  await phone.getByRole('button', { name: 'Test', exact: true }).click();
  await phone.getByText('Hub refused').waitFor();
  await capturePhone('actions-sheet-test-refused');

  await phone.getByRole('button', { name: 'Close' }).click();
  await capturePhone('actions-sheet-discard');
});

test('thermostat controls in demo mode', async ({ simulator, capturePhone }) => {
  const { phone } = simulator;
  await simulator.openApps({ route, mode: 'demo', home: createMappedHome('climate.thermostat') });
  await phone.getByRole('button', { name: 'Test Flick up' }).click();
  await capturePhone('actions-test-demo');

  await phone.getByRole('button', { name: /^Double snap/ }).click();
  await phone.getByRole('radio', { name: 'Set mode' }).click();
  await capturePhone('actions-sheet-mode');
});

test('an action that needs the hold', async ({ simulator, capturePhone }) => {
  const home = createMappedHome('lock.front_door', [
    { trigger: 'snap', service: 'lock.lock' },
    { trigger: 'double_snap', service: 'lock.unlock' },
  ]);
  await simulator.openApps({ route, home });
  await capturePhone('actions-hold');

  await simulator.phone.getByRole('button', { name: 'Test Double snap' }).click();
  await capturePhone('actions-test-confirmation');
});

test('no entity', async ({ simulator, capturePhone }) => {
  await simulator.openApps({ route, home: clearEntityLinks(lampHome) });
  await capturePhone('actions-no-entity');
});

test('no hub', async ({ simulator, capturePhone }) => {
  await simulator.openApps({ route, mode: 'none', home: lampHome });
  await capturePhone('actions-no-hub');
});

test('unreachable hub and missing entity', async ({ simulator, capturePhone }) => {
  const { phone, hub } = simulator;
  const entityId = 'media_player.television';
  hub.hub.setEntities(FAKE_HUB_ENTITIES.filter((entity) => entity.entityId !== entityId));
  await simulator.openApps({ home: createMappedHome(entityId) });
  hub.setFault('drop_before');
  await simulator.openRoute(route);
  await phone.getByRole('button', { name: 'Try again' }).waitFor();
  await capturePhone('actions-hub-unreachable');

  hub.setFault('none');
  await phone.getByRole('button', { name: 'Try again' }).click();
  await phone.getByRole('button', { name: 'Relink' }).waitFor();
  await capturePhone('actions-entity-missing');
});
