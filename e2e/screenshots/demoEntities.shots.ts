import { test } from './screenshotTest';

test('demo devices', async ({ simulator, capturePhone }) => {
  const { phone } = simulator;
  await simulator.openApps({ mode: 'demo', route: '/import' });
  await phone.getByRole('heading', { name: 'Import devices' }).waitFor();
  await capturePhone('import-demo-empty');

  await phone.getByRole('button', { name: 'Back' }).click();
  await simulator.openRoute('/demo/entities');
  await phone.getByRole('heading', { name: 'Demo devices', exact: true }).waitFor();
  await capturePhone('demo-entities-empty');

  await phone.getByRole('button', { name: 'Load a sample home' }).click();
  await capturePhone('demo-entities-list');

  await phone.getByRole('button', { name: /^Speaker/ }).click();
  await capturePhone('demo-entities-edit');

  await phone.getByRole('button', { name: 'Delete' }).click();
  await capturePhone('demo-entities-delete');

  await phone.getByRole('button', { name: 'Delete demo device' }).click();
  await simulator.openRoute('/import');
  await phone.getByRole('searchbox').waitFor();
  await phone.getByRole('button', { name: 'Add demo device' }).click();
  await phone.getByRole('textbox', { name: 'Name' }).fill('Aquarium light');
  await capturePhone('demo-entities-add');

  await phone.getByRole('button', { name: 'Add', exact: true }).click();
  await capturePhone('import-demo');
});
