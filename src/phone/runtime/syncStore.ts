import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppToUpdate } from '../../core/link/messenger';
import type { PeerStatus } from '../../core/link/watchLink';
import type { WatchReport } from '../../core/link/watchReport';
import type { LinkContext } from './linkContext';
import { startPhoneSync } from './phoneSync';

interface SyncProgress {
  /** `pending` means that the watch lacks the current revision and no transfer is running. */
  syncState: 'pending' | 'syncing' | 'synced' | 'failed' | 'needs_hub';
  /** The watch's last report; null until a watch has answered. */
  watchReport: WatchReport | null;
  /** "Disconnect hub" or "Delete all data" is waiting for the next contact with the watch. */
  hasPendingWipe: boolean;
}

export interface SyncState extends SyncProgress {
  peerStatus: PeerStatus;
  appToUpdate: AppToUpdate;
  /** Resolves when the snapshot is sent; syncState reports the acknowledgement. */
  syncNow(): Promise<void>;
}

/** Starts the sync and returns its state as the screens display it. */
export function startSyncStore(context: LinkContext): {
  syncStore: StoreApi<SyncState>;
  stopSync(): void;
} {
  const { services, messenger, syncRecordStore, hubStore } = context;
  const sync = startPhoneSync(context);

  function getSyncState(): SyncProgress['syncState'] {
    const { status } = sync.transferStore.getState();
    const { version, acknowledgedRevision, isAwaitingHub } = syncRecordStore.getState();
    if (isAwaitingHub) return 'needs_hub';
    if (status === 'running') return 'syncing';
    if (status === 'failed') return 'failed';
    return acknowledgedRevision === version.revision ? 'synced' : 'pending';
  }

  function getProgress(): SyncProgress {
    const { watchReport, isResetPending, isTokenOnWatch } = syncRecordStore.getState();
    const syncState = getSyncState();
    const isDisconnected = !hubStore.getState().connection && syncState !== 'needs_hub';
    const needsWipe = isResetPending || (isTokenOnWatch && isDisconnected);
    return { syncState, watchReport, hasPendingWipe: needsWipe && syncState !== 'syncing' };
  }

  const syncStore = createStore<SyncState>(() => ({
    ...getProgress(),
    peerStatus: services.watchLink.getPeerStatus(),
    appToUpdate: null,
    syncNow: sync.syncNow,
  }));

  const updateProgress = (): void => syncStore.setState(getProgress());
  const subscriptions = [
    sync.transferStore.subscribe(updateProgress),
    syncRecordStore.subscribe(updateProgress),
    services.watchLink.onPeerStatusChange((peerStatus) => syncStore.setState({ peerStatus })),
    messenger.onAppToUpdateChange((appToUpdate) => syncStore.setState({ appToUpdate })),
  ];

  return {
    syncStore,
    stopSync() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      sync.dispose();
    },
  };
}
