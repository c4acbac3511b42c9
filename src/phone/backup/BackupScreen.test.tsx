import {
  createDevice,
  createHome,
  createMapping,
  createRoom,
  TIMESTAMP,
} from '../../../test/fixtures/factories';
import { TEST_HUB_CREDENTIALS } from '../../../test/harness/createTestHub';
import { failStorageWrites } from '../../../test/harness/failStorageWrites';
import { pressButton } from '../../../test/harness/phoneInteractions';
import { renderPhone, type RenderOptions } from '../../../test/harness/renderApps';
import { formatBackup, MAX_BACKUP_BYTES } from '../../core/backup/backup';
import { parseBackup } from '../../core/backup/parseBackup';

const currentHome = createHome({ devices: [createDevice()] });
const deskLamp = createDevice({ name: 'Desk lamp', roomId: 'study', entityId: 'light.desk_lamp' });
const savedHome = createHome({
  rooms: [createRoom({ id: 'study', name: 'Study' })],
  devices: [deskLamp],
  mappings: [createMapping({ deviceId: deskLamp.id })],
});
const backup = { createdAt: TIMESTAMP, demoMode: false, home: savedHome };

function renderBackup(options: RenderOptions = {}) {
  return renderPhone({ route: '/backup', home: currentHome, ...options });
}

async function renderWithPickedFile(text: string | null, options?: RenderOptions) {
  const apps = await renderBackup(options);
  apps.phoneServices.files.setPickedText(text);
  await pressButton(apps, 'Choose a backup file');
  return apps;
}

describe('saving a backup', () => {
  it('names the shared file by its date', async () => {
    const apps = await renderBackup();

    await pressButton(apps, 'Save backup');

    const [file] = apps.phoneServices.files.sharedFiles;
    expect(file?.fileName).toMatch(/^tino-backup-2027-01-\d\d\.json$/);
  });

  it('shares a file that holds the home', async () => {
    const apps = await renderBackup();

    await pressButton(apps, 'Save backup');

    const [file] = apps.phoneServices.files.sharedFiles;
    expect(parseBackup(file!.text)).toMatchObject({ backup: { home: currentHome } });
  });

  it('leaves the token out', async () => {
    const apps = await renderBackup();

    await pressButton(apps, 'Save backup');

    expect(apps.phoneServices.files.sharedFiles[0]?.text).not.toContain(TEST_HUB_CREDENTIALS.token);
  });

  it('reports a share sheet that fails', async () => {
    const apps = await renderBackup();
    jest
      .spyOn(apps.phoneServices.files, 'shareTextFile')
      .mockResolvedValue({ ok: false, errorCode: 'share_failed' });

    await pressButton(apps, 'Save backup');

    expect(apps.phone.getByText(/Couldn’t share the file/)).toBeOnTheScreen();
  });

  it('is not offered for an empty home', async () => {
    const { phone } = await renderBackup({ home: undefined });

    expect(phone.queryByRole('button', { name: 'Save backup' })).toBeNull();
  });
});

describe('choosing a file', () => {
  it('previews its rooms and devices', async () => {
    const { phone } = await renderWithPickedFile(formatBackup(backup));

    expect(phone.getByText('Study')).toBeOnTheScreen();
    expect(phone.getByText('Desk lamp')).toBeOnTheScreen();
  });

  it('changes nothing when the preview is closed', async () => {
    const apps = await renderWithPickedFile(formatBackup(backup));

    await pressButton(apps, 'Close');

    expect(apps.getHome()).toEqual(currentHome);
  });

  it('shows no error when the picker is cancelled', async () => {
    const { phone } = await renderWithPickedFile(null);

    expect(phone.queryByText('Nothing was restored')).toBeNull();
  });

  it.each([
    [/isn’t a Tino backup/, '{"name": "recipes"}'],
    [/newer version of Tino/, '{"format": "tino-backup", "version": 2}'],
    [/larger than 20 MB/, ' '.repeat(MAX_BACKUP_BYTES + 1)],
    [
      /^Device 1 in the file refers to a room/,
      formatBackup({ ...backup, home: { ...savedHome, rooms: [] } }),
    ],
  ])('explains a refusal: %s', async (expectedMessage, text) => {
    const { phone } = await renderWithPickedFile(text);

    expect(phone.getByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('restoring', () => {
  it('replaces the home', async () => {
    const apps = await renderWithPickedFile(formatBackup(backup));

    await pressButton(apps, 'Restore');

    expect(apps.getHome()).toEqual(savedHome);
  });

  it('confirms the restore', async () => {
    const apps = await renderWithPickedFile(formatBackup(backup));

    await pressButton(apps, 'Restore');

    expect(apps.phone.getByText('Backup restored')).toBeOnTheScreen();
  });

  it('syncs the home to the watch', async () => {
    const apps = await renderWithPickedFile(formatBackup(backup));

    await pressButton(apps, 'Restore');
    await apps.advanceTime(1_000);

    expect(apps.watchRuntime.snapshotStore.getState().snapshot?.home).toEqual(savedHome);
  });

  it('keeps the current home when storage fails', async () => {
    const apps = await renderWithPickedFile(formatBackup(backup));
    failStorageWrites(apps);

    await pressButton(apps, 'Restore');

    expect(apps.getHome()).toEqual(currentHome);
  });

  it('reports a storage failure', async () => {
    const apps = await renderWithPickedFile(formatBackup(backup));
    failStorageWrites(apps);

    await pressButton(apps, 'Restore');

    expect(apps.phone.getByText('Nothing was restored')).toBeOnTheScreen();
  });

  it('unlinks the devices of a demo backup outside demo mode', async () => {
    const apps = await renderWithPickedFile(formatBackup({ ...backup, demoMode: true }));

    await pressButton(apps, 'Restore');

    expect(apps.getHome().devices).toEqual([{ ...deskLamp, entityId: null }]);
  });

  it('simulates the restored devices in demo mode', async () => {
    const apps = await renderWithPickedFile(formatBackup(backup), { mode: 'demo' });

    await pressButton(apps, 'Restore');

    expect(apps.phoneRuntime.entityStore.getState().entitiesById.has('light.desk_lamp')).toBe(true);
  });
});
