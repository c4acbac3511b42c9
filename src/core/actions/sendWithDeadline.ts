import type { Clock } from '../clock';
import type { HubFailure, HubRequestOptions, HubResult } from '../hub/hubClient';

const TIMEOUT_FAILURE: HubFailure = { ok: false, errorCode: 'unreachable' };

/**
 * Calls sendRequest with the time that remains until deadlineMs. Resolves to null, without calling
 * it, when none remains. A response after deadlineMs counts as `unreachable`.
 */
export async function sendWithDeadline<Value extends object>(
  clock: Clock,
  deadlineMs: number,
  sendRequest: (options: HubRequestOptions) => Promise<HubResult<Value>>,
): Promise<HubResult<Value> | null> {
  const timeoutMs = deadlineMs - clock.getTimeMs();
  if (timeoutMs <= 0) return null;

  const response = await new Promise<HubResult<Value>>((resolve, reject) => {
    const cancelTimer = clock.startTimer(() => resolve(TIMEOUT_FAILURE), timeoutMs);
    sendRequest({ timeoutMs }).finally(cancelTimer).then(resolve, reject);
  });
  // Android stops timers while the app is paused, so a late response can precede the timer.
  return clock.getTimeMs() > deadlineMs ? TIMEOUT_FAILURE : response;
}
