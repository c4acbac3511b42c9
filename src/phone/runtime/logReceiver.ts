import { convertToPhoneClock } from '../../core/link/logEntries';
import { hasUnappliedReset } from '../../core/link/snapshot';
import type { LinkContext } from './linkContext';

/** Merges the watch's log entries into the phone's, and acknowledges them once they are stored. */
export function startLogReceiver(context: LinkContext): void {
  const { messenger, services, activityStore, syncRecordStore } = context;

  messenger.onMessage('log_entries', async ({ entries, resetId, watchTimeMs }) => {
    if (hasUnappliedReset(syncRecordStore.getState().resetId, resetId)) return;

    const phoneTimeMs = services.clock.getTimeMs();
    const phoneEntries = entries.map((entry) =>
      convertToPhoneClock(entry, watchTimeMs, phoneTimeMs),
    );
    if (!activityStore.getState().addEntries(phoneEntries).ok) return;
    await messenger.sendMessage({ type: 'log_ack', entryIds: entries.map(({ id }) => id) });
  });
}
