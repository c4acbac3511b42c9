import { getTimestamp } from '../../core/clock';
import type { LinkMessageOf, WatchState } from '../../core/link/linkMessages';
import { recoverHome, updateAwaitingHub } from './homeRecovery';
import type { LinkContext } from './linkContext';
import { createSyncTransfer, type SyncTransfer } from './syncTransfer';
import { refreshSnapshot } from './versionedSnapshot';

interface PhoneSync {
  transferStore: SyncTransfer['statusStore'];
  syncNow(): Promise<void>;
  dispose(): void;
}

/** Keeps the watch's snapshot, token and demo entities equal to the phone's. */
export function startPhoneSync(context: LinkContext): PhoneSync {
  const { services, messenger, syncRecordStore, hubStore, settingsStore, demoStore } = context;
  const transfer = createSyncTransfer(services.clock, () => {
    const isHomeSaved = context.homeStore.getState().saveId !== null;
    return messenger.sendMessage({ type: 'snapshot', ...refreshSnapshot(context), isHomeSaved });
  });

  function isSyncPaused(): boolean {
    // The default that replaces an unreadable document must not overwrite the watch's copy.
    const hasStorageProblem = context.storageStore.getState().problems.length > 0;
    return hasStorageProblem || syncRecordStore.getState().isAwaitingHub;
  }

  async function syncNow(): Promise<void> {
    if (services.watchLink.isReachable() && !isSyncPaused()) await transfer.startTransfer();
  }

  function syncIfRevisionDiffers(revision: number | null): void {
    updateAwaitingHub(context);
    if (!isSyncPaused() && refreshSnapshot(context).version.revision !== revision) void syncNow();
  }

  const syncIfChanged = (): void =>
    syncIfRevisionDiffers(syncRecordStore.getState().version.revision);
  const syncIfUnacknowledged = (): void =>
    syncIfRevisionDiffers(syncRecordStore.getState().acknowledgedRevision);

  async function sendDemoEntities(): Promise<void> {
    if (!settingsStore.getState().settings.demoMode) return;
    await messenger.sendMessage({ type: 'demo_entities', entities: demoStore.getState().entities });
  }

  function hasCurrentSnapshot({ version: watchVersion }: WatchState): boolean {
    const { revision, checksum } = refreshSnapshot(context).version;
    return watchVersion.revision === revision && watchVersion.checksum === checksum;
  }

  async function handleOutdatedWatch(
    message: LinkMessageOf<'sync_request' | 'sync_ack'>,
  ): Promise<void> {
    const { version } = refreshSnapshot(context);
    // A reinstalled phone counts from 1 again, and the watch would drop its snapshots as late.
    const isWatchAhead = message.version.revision >= version.revision;
    if (isWatchAhead) {
      syncRecordStore.setState({ version: { ...version, revision: message.version.revision + 1 } });
    }
    // An acknowledgement of an older revision is late, or comes from a watch that cannot store
    // the snapshot. Replying with the snapshot would cause an infinite loop.
    if (isWatchAhead || message.type === 'sync_request') {
      syncRecordStore.setState({ acknowledgedRevision: null });
      await transfer.startTransfer();
    }
  }

  async function completeSync({ version, tokenConnectionId, report }: WatchState): Promise<void> {
    syncRecordStore.setState({
      acknowledgedRevision: version.revision,
      isResetPending: false,
      isTokenOnWatch: tokenConnectionId !== null,
      watchReport: report,
    });
    transfer.endTransfer();
    settingsStore.getState().updateSettings({ lastSyncAt: getTimestamp(services.clock) });
    await sendDemoEntities();
  }

  async function handleWatchState(
    message: LinkMessageOf<'sync_request' | 'sync_ack'>,
  ): Promise<void> {
    const { connection, reportUnauthorized, loadToken } = hubStore.getState();
    if (message.rejectedConnectionId) reportUnauthorized(message.rejectedConnectionId);

    const tokenToSend = message.tokenConnectionId === connection?.id ? null : await loadToken();
    if (isSyncPaused()) return;
    if (!hasCurrentSnapshot(message)) return handleOutdatedWatch(message);
    if (!tokenToSend) return completeSync(message);

    syncRecordStore.setState({ isTokenOnWatch: true, watchReport: message.report });
    transfer.expectAck();
    await messenger.sendMessage({ type: 'hub_token', ...tokenToSend });
  }

  const subscriptions = [
    messenger.onMessage('sync_request', handleWatchState),
    messenger.onMessage('sync_ack', handleWatchState),
    messenger.onMessage('home_recovery', (message) => {
      recoverHome(context, message);
      if (isSyncPaused()) transfer.endTransfer();
    }),
    context.homeStore.subscribe(syncIfChanged),
    settingsStore.subscribe(syncIfChanged),
    hubStore.subscribe(syncIfChanged),
    context.storageStore.subscribe(syncIfUnacknowledged),
    demoStore.subscribe(sendDemoEntities),
    services.watchLink.onPeerStatusChange(({ state }) => {
      if (state === 'reachable') syncIfUnacknowledged();
      else transfer.endTransfer();
    }),
  ];
  syncIfUnacknowledged();

  return {
    transferStore: transfer.statusStore,
    syncNow,
    dispose() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      transfer.endTransfer();
    },
  };
}
