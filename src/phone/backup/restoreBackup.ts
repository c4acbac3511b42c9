import type { Backup } from '../../core/backup/backup';
import { createDemoEntityForDevice } from '../../core/demo/demoEntities';
import { clearEntityLinks } from '../../core/hub/entityLinks';
import type { DataStores } from '../runtime/dataStores';
import type { SaveResult } from '../runtime/saveResult';

/** Replaces the home in one write. The hub connection, the settings and the mode do not change. */
export function restoreBackup(stores: DataStores, backup: Backup): SaveResult {
  const { updateHome } = stores.homeStore.getState();
  if (!stores.settingsStore.getState().settings.demoMode) {
    // A demo entity ID could name an unrelated entity on the real hub.
    return updateHome(() => (backup.demoMode ? clearEntityLinks(backup.home) : backup.home));
  }

  const linkedDevices = backup.home.devices.filter(({ entityId }) => entityId !== null);
  const result = stores.demoStore
    .getState()
    .addEntities(linkedDevices.map(createDemoEntityForDevice));
  return result.ok ? updateHome(() => backup.home) : result;
}
