import { createDevice, createHome } from '../../test/fixtures/factories';
import { test } from './screenshotTest';

const home = createHome({
  devices: [
    createDevice({ name: 'Floor lamp', entityId: null, lastHubEntityId: 'light.floor_lamp' }),
    createDevice({
      name: 'Television',
      domain: 'media_player',
      entityId: null,
      lastHubEntityId: null,
      colorIndex: 1,
    }),
    createDevice({ name: 'Desk lamp', entityId: 'light.desk', colorIndex: 2 }),
    createDevice({ name: 'Aquarium light', entityId: null, lastHubEntityId: null, colorIndex: 3 }),
  ],
});

test('relinking devices', async ({ simulator, capturePhone }) => {
  const { phone } = simulator;
  await simulator.openApps({ home, route: '/relink' });
  await phone.getByRole('button', { name: 'Relink 2 devices' }).waitFor();
  await capturePhone('relink-list');

  await phone.getByRole('button', { name: /^Desk lamp/ }).click();
  await phone.getByRole('radio', { name: 'Reading lamp' }).waitFor();
  await capturePhone('relink-entity-picker');

  await phone.getByRole('radio', { name: 'Reading lamp' }).click();
  await phone.getByRole('button', { name: 'Relink 2 devices' }).click();
  await capturePhone('relink-no-match');

  await phone.getByRole('button', { name: 'Delete devices without a match' }).click();
  await capturePhone('relink-delete');

  await phone.getByRole('button', { name: 'Delete', exact: true }).click();
  await capturePhone('relink-complete');
});
