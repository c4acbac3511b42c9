import type { StoreApi } from 'zustand/vanilla';

import type { Snapshot, VersionedSnapshot } from '../../core/link/snapshot';
import { getSnapshotChecksum } from '../../core/link/snapshotChecksum';
import type { DataStores } from './dataStores';
import type { SyncRecord } from './syncRecord';

function createSnapshot(stores: DataStores, resetId: string | null): Snapshot {
  const { settings, language } = stores.settingsStore.getState();
  const { connection } = stores.hubStore.getState();
  return {
    home: stores.homeStore.getState().home,
    hub: connection && {
      connectionId: connection.id,
      baseUrl: connection.baseUrl,
      temperatureUnit: connection.temperatureUnit,
      isTokenRejected: connection.status === 'unauthorized',
    },
    demoMode: settings.demoMode,
    confirmState: settings.confirmState,
    instantSnap: settings.instantSnap,
    language,
    resetId,
  };
}

/**
 * Returns the current snapshot, and increments the revision when its content has changed. The
 * revision follows the content, so a process killed right after a save still syncs that save.
 */
export function refreshSnapshot(
  stores: DataStores,
  recordStore: StoreApi<SyncRecord>,
): VersionedSnapshot {
  const { version, resetId } = recordStore.getState();
  const snapshot = createSnapshot(stores, resetId);
  const checksum = getSnapshotChecksum(snapshot, stores.homeStore.getState().saveId);
  if (checksum !== version.checksum) {
    recordStore.setState({ version: { revision: version.revision + 1, checksum } });
  }
  return { snapshot, version: recordStore.getState().version };
}
