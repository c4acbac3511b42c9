import type { ActionLogEntry } from '../../core/model/actionLog';
import { MAX_LOG_ENTRY_COUNT } from '../../core/model/limits';
import type { WatchContext } from './watchContext';

export interface LogSender {
  addEntry(entry: ActionLogEntry): void;
  /** Sends every entry that the phone has not acknowledged. */
  sendEntries(): Promise<void>;
}

export function startLogSender(context: WatchContext): LogSender {
  const { services, messenger, snapshotStore, outboxStore } = context;

  async function sendEntries(): Promise<void> {
    const { entries } = outboxStore.getState();
    if (entries.length === 0 || !services.watchLink.isReachable()) return;
    const resetId = snapshotStore.getState().snapshot?.resetId ?? null;
    const watchTimeMs = services.clock.getTimeMs();
    await messenger.sendMessage({ type: 'log_entries', resetId, watchTimeMs, entries });
  }

  messenger.onMessage('log_ack', ({ entryIds }) => {
    const acknowledgedIds = new Set(entryIds);
    outboxStore.setState(({ entries }) => ({
      entries: entries.filter(({ id }) => !acknowledgedIds.has(id)),
    }));
  });

  return {
    sendEntries,
    addEntry(entry) {
      outboxStore.setState(({ entries }) => ({
        entries: [entry, ...entries].slice(0, MAX_LOG_ENTRY_COUNT),
      }));
      void sendEntries();
    },
  };
}
