import type { LinkMessageOf, WatchState } from '../../core/link/linkMessages';
import { createTaskQueue } from '../../core/taskQueue';
import { applySnapshot, deleteObsoleteToken, needsHomeRecovery } from './applySnapshot';
import type { LogSender } from './logSender';
import type { RouteMonitor } from './routeStore';
import { isTokenFor } from './tokenStore';
import type { WatchContext } from './watchContext';
import { getWatchState } from './watchState';

interface WatchSync {
  /** Asks the phone for whatever the watch lacks, and sends the unacknowledged log entries. */
  requestSync(): void;
  dispose(): void;
}

/** Applies the phone's snapshots and token, and reports each change of the watch's state. */
export function startWatchSync(
  context: WatchContext,
  { routeStore, refreshNetworkState }: RouteMonitor,
  logSender: LogSender,
): WatchSync {
  const { services, messenger, snapshotStore, tokenStore } = context;
  // Keystore calls are asynchronous; the queue keeps a token from being saved after its wipe.
  const enqueueTask = createTaskQueue();
  const getCurrentState = (): WatchState => getWatchState(context, routeStore.getState().route);
  let lastSentStateJson = '';

  async function sendState(type: 'sync_request' | 'sync_ack'): Promise<void> {
    const state = getCurrentState();
    lastSentStateJson = JSON.stringify(state);
    if (services.watchLink.isReachable()) await messenger.sendMessage({ type, ...state });
  }

  const waitForQueue = (): Promise<void> => enqueueTask(() => Promise.resolve());

  async function sendStateIfChanged(): Promise<void> {
    await waitForQueue();
    if (JSON.stringify(getCurrentState()) !== lastSentStateJson) await sendState('sync_ack');
  }

  async function requestSync(): Promise<void> {
    await waitForQueue();
    await sendState('sync_request');
    await logSender.sendEntries();
  }

  async function handleSnapshot(message: LinkMessageOf<'snapshot'>): Promise<void> {
    const { snapshot } = snapshotStore.getState();
    if (snapshot && needsHomeRecovery(snapshot, message)) {
      const { home, resetId } = snapshot;
      await messenger.sendMessage({ type: 'home_recovery', ...getCurrentState(), home, resetId });
      return;
    }
    await enqueueTask(() => applySnapshot(context, message));
    await sendState('sync_ack');
  }

  async function handleToken(hubToken: LinkMessageOf<'hub_token'>): Promise<void> {
    await enqueueTask(async () => {
      const { snapshot } = snapshotStore.getState();
      if (isTokenFor(hubToken, snapshot)) await tokenStore.getState().saveToken(hubToken);
    });
    await sendState('sync_ack');
  }

  const subscriptions = [
    messenger.onMessage('snapshot', handleSnapshot),
    messenger.onMessage('hub_token', handleToken),
    routeStore.subscribe(sendStateIfChanged),
    context.preferencesStore.subscribe(sendStateIfChanged),
    context.observationStore.subscribe(sendStateIfChanged),
    services.watchLink.onPeerStatusChange(({ state }) => {
      if (state === 'reachable') void requestSync();
    }),
  ];

  void enqueueTask(async () => {
    await Promise.all([tokenStore.getState().loadToken(), refreshNetworkState()]);
    await deleteObsoleteToken(context);
  });
  void requestSync();

  return {
    requestSync: () => void requestSync(),
    dispose: () => subscriptions.forEach((unsubscribe) => unsubscribe()),
  };
}
