import { createConfiguredHome } from '../../dev/simulator/configuredHome';
import { formatBackup } from '../../src/core/backup/backup';
import { TIMESTAMP } from '../../test/fixtures/factories';
import { createProfile } from '../../test/synthetic/syntheticTraining';
import type { SimulatorDriver } from '../support/simulatorDriver';
import { test } from './screenshotTest';

const home = {
  ...createConfiguredHome(),
  profiles: [createProfile('snap'), createProfile('rotate')],
};
const backup = { createdAt: TIMESTAMP, demoMode: false, home };

async function pickFile({ page, phone }: SimulatorDriver, text: string) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    phone.getByRole('button', { name: 'Choose a backup file' }).click(),
  ]);
  await fileChooser.setFiles({
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
}

test('backup and restore', async ({ simulator, capturePhone }) => {
  await simulator.openApps({ route: '/backup', home });
  await capturePhone('backup');

  await pickFile(simulator, '{ "name": "recipes" }');
  await capturePhone('backup-wrong-file');

  await pickFile(simulator, formatBackup(backup).replace('"bearingDeg": 130', '"bearingDeg": 400'));
  await capturePhone('backup-invalid-record');

  await pickFile(simulator, formatBackup(backup));
  await capturePhone('backup-preview');

  await simulator.phone.getByRole('button', { name: 'Restore', exact: true }).click();
  await capturePhone('backup-restored');
});

test('a demo backup on an empty phone', async ({ simulator, capturePhone }) => {
  await simulator.openApps({ route: '/backup' });
  await capturePhone('backup-empty-home');

  await pickFile(simulator, formatBackup({ ...backup, demoMode: true }));
  await capturePhone('backup-preview-from-demo');
});
