import type { Snapshot, VersionedSnapshot } from '../../core/link/snapshot';
import { getSnapshotChecksum } from '../../core/link/snapshotChecksum';
import type { DataStores } from './dataStores';
import type { LinkContext } from './linkContext';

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
export function refreshSnapshot(context: LinkContext): VersionedSnapshot {
  const { homeStore, syncRecordStore } = context;
  const { version, resetId } = syncRecordStore.getState();
  const snapshot = createSnapshot(context, resetId);
  const checksum = getSnapshotChecksum(snapshot, homeStore.getState().saveId);
  if (checksum !== version.checksum) {
    syncRecordStore.setState({ version: { revision: version.revision + 1, checksum } });
  }
  return { snapshot, version: syncRecordStore.getState().version };
}
