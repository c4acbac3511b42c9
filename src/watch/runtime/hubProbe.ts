import { createRestartableTimer } from '../../core/restartableTimer';
import { createDirectHubClient, getUsableToken } from './directHubClient';
import type { WatchContext } from './watchContext';

export const PROBE_INTERVAL_MS = 15_000;

interface HubProbe {
  /** Probes now and every PROBE_INTERVAL_MS for as long as canProbe returns true. */
  restartProbing(): void;
  /** Forgets a success older than PROBE_INTERVAL_MS, since the watch may have left that network. */
  discardStaleResult(): void;
  markResultStale(): void;
}

/** Records in observationStore whether the watch reaches the hub by itself. */
export function createHubProbe(context: WatchContext, canProbe: () => boolean): HubProbe {
  const { clock } = context.services;
  const intervalTimer = createRestartableTimer(clock);
  let lastResultTimeMs = -Infinity;
  let isRunning = false;
  let isRestartQueued = false;

  function setReachableBaseUrl(reachableBaseUrl: string | null): void {
    if (reachableBaseUrl === context.observationStore.getState().reachableBaseUrl) return;
    context.observationStore.setState({ reachableBaseUrl });
  }

  async function probeHub(): Promise<void> {
    intervalTimer.cancelTimer();
    // One probe at a time, so a revoked token causes one 401.
    isRestartQueued = isRunning;
    const hubToken = getUsableToken(context);
    if (isRunning || !hubToken || !canProbe()) return;

    isRunning = true;
    const result = await createDirectHubClient(context, hubToken).getStatus();
    isRunning = false;
    if (isRestartQueued) return probeHub();

    lastResultTimeMs = clock.getTimeMs();
    setReachableBaseUrl(result.ok ? hubToken.baseUrl : null);
    intervalTimer.startTimer(() => void probeHub(), PROBE_INTERVAL_MS);
  }

  return {
    restartProbing: () => void probeHub(),
    markResultStale() {
      lastResultTimeMs = -Infinity;
    },
    discardStaleResult() {
      if (clock.getTimeMs() - lastResultTimeMs > PROBE_INTERVAL_MS) setReachableBaseUrl(null);
    },
  };
}
