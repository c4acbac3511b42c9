import { HUB_TIMEOUT_MS } from '../../core/hub/hubClient';
import type { RunCommand } from './commandRunner';
import type { LinkContext } from './linkContext';
import type { RelayDeduplicator } from './relayDeduplicator';

/** Executes the watch's relay requests, each at most once and only before its deadline. */
export function startRelayHandler(
  { messenger, services: { clock } }: LinkContext,
  deduplicator: RelayDeduplicator,
  runCommand: RunCommand,
): void {
  messenger.onMessage('relay_request', async ({ requestId, deadlineMs, baseUrl, command }) => {
    if (!deduplicator.claimRequest(requestId)) return;

    // A deadline beyond the timeout means that a clock was changed, so the request's age is unknown.
    const remainingMs = deadlineMs - clock.getTimeMs();
    const isDeadlineValid = remainingMs > 0 && remainingMs <= HUB_TIMEOUT_MS;
    const execution = isDeadlineValid ? await runCommand(command, deadlineMs, baseUrl) : null;

    const phoneTimeMs = clock.getTimeMs();
    await messenger.sendMessage({ type: 'relay_reply', requestId, phoneTimeMs, execution });
  });

  messenger.onMessage('clock_request', ({ requestId }) =>
    messenger.sendMessage({ type: 'clock_reply', requestId, phoneTimeMs: clock.getTimeMs() }),
  );
}
