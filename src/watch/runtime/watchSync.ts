import { createTaskQueue } from '../../core/taskQueue';
import { applySnapshot, deleteObsoleteToken } from './applySnapshot';
import type { LogSender } from './logSender';
import type { RouteMonitor } from './routeStore';
import { isTokenFor } from './tokenStore';
import type { WatchContext } from './watchContext';
import { getWatchState } from './watchState';

export interface WatchSync {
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
  let lastSentStateJson = '';

  async function sendState(type: 'sync_request' | 'sync_ack'): Promise<void> {
    const state = getWatchState(context, routeStore.getState().route);
    lastSentStateJson = JSON.stringify(state);
    if (services.watchLink.isReachable()) await messenger.sendMessage({ type, ...state });
  }

  const waitForQueue = (): Promise<void> => enqueueTask(() => Promise.resolve());

  async function sendStateIfChanged(): Promise<void> {
    await waitForQueue();
    const state = getWatchState(context, routeStore.getState().route);
    if (JSON.stringify(state) !== lastSentStateJson) await sendState('sync_ack');
  }

  async function requestSync(): Promise<void> {
    await waitForQueue();
    await sendState('sync_request');
    await logSender.sendEntries();
  }

  const subscriptions = [
    messenger.onMessage('snapshot', async (message) => {
      await enqueueTask(() => applySnapshot(context, message));
      await sendState('sync_ack');
    }),
    messenger.onMessage('hub_token', async (hubToken) => {
      await enqueueTask(async () => {
        const { snapshot } = snapshotStore.getState();
        if (isTokenFor(hubToken, snapshot)) await tokenStore.getState().saveToken(hubToken);
      });
      await sendState('sync_ack');
    }),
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
