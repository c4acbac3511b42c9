import type { ActionCommand } from '../../core/actions/actionCommand';
import type { LinkMessageOf, RouteExecution } from '../../core/link/linkMessages';
import { UNANSWERED_EXECUTION, UNSENT_EXECUTION } from './routeExecutions';
import type { WatchContext } from './watchContext';

/** The phone's deadline precedes the watch's by this much, which absorbs clock drift. */
const DEADLINE_MARGIN_MS = 250;
/** An unanswered clock request ends this long before the deadline, for the direct route to use. */
const FALLBACK_RESERVE_MS = 1_000;

type PhoneRequest = LinkMessageOf<'clock_request' | 'relay_request'>;
type PhoneReply = LinkMessageOf<'clock_reply' | 'relay_reply'>;

export interface RelayClient {
  /** deadlineMs is on the watch's clock, here and in relayCommand. */
  measureClockOffset(deadlineMs: number): Promise<void>;
  /** baseUrl is null for the demo hub. */
  relayCommand(
    command: ActionCommand,
    baseUrl: string | null,
    deadlineMs: number,
  ): Promise<RouteExecution>;
}

export function createRelayClient({ services, messenger }: WatchContext): RelayClient {
  const { clock, createId } = services;
  const resolversByRequestId = new Map<string, (reply: PhoneReply) => void>();
  /**
   * Phone time minus watch time. The reply's travel time makes it a lower bound, so a converted
   * deadline is never later than the watch's own.
   */
  let clockOffsetMs: number | null = null;

  const handleReply = (reply: PhoneReply): void =>
    resolversByRequestId.get(reply.requestId)?.(reply);
  messenger.onMessage('clock_reply', handleReply);
  messenger.onMessage('relay_reply', handleReply);

  function waitForReply(requestId: string, deadlineMs: number): Promise<PhoneReply | null> {
    return new Promise((resolve) => {
      const cancelTimer = clock.startTimer(
        () => settleRequest(null),
        deadlineMs - clock.getTimeMs(),
      );
      function settleRequest(reply: PhoneReply | null): void {
        cancelTimer();
        resolversByRequestId.delete(requestId);
        resolve(reply);
      }
      resolversByRequestId.set(requestId, settleRequest);
    });
  }

  /** A round trip bounds the offset. A previous value within the bounds is the better estimate. */
  function updateClockOffset(phoneTimeMs: number, startTimeMs: number): void {
    const minOffsetMs = phoneTimeMs - clock.getTimeMs();
    const maxOffsetMs = phoneTimeMs - startTimeMs;
    if (clockOffsetMs === null || clockOffsetMs < minOffsetMs || clockOffsetMs > maxOffsetMs) {
      clockOffsetMs = minOffsetMs;
    }
  }

  async function sendRequest(
    request: PhoneRequest,
    deadlineMs: number,
  ): Promise<PhoneReply | null> {
    const startTimeMs = clock.getTimeMs();
    const pendingReply = waitForReply(request.requestId, deadlineMs);
    // A failed send can still be delivered, so only the reply or the deadline ends the wait.
    void messenger.sendMessage(request);
    const reply = await pendingReply;
    if (reply) updateClockOffset(reply.phoneTimeMs, startTimeMs);
    return reply;
  }

  async function measureClockOffset(deadlineMs: number): Promise<void> {
    await sendRequest({ type: 'clock_request', requestId: createId() }, deadlineMs);
  }

  /** Resolves to null when the phone is known not to have executed command. */
  async function attemptRelay(
    command: ActionCommand,
    baseUrl: string | null,
    deadlineMs: number,
  ): Promise<RouteExecution | null> {
    const relayDeadlineMs = deadlineMs - DEADLINE_MARGIN_MS;
    if (clockOffsetMs === null || clock.getTimeMs() >= relayDeadlineMs) return null;
    const request = { command, baseUrl, deadlineMs: relayDeadlineMs + clockOffsetMs };
    const reply = await sendRequest(
      { type: 'relay_request', requestId: createId(), ...request },
      deadlineMs,
    );
    return reply?.type === 'relay_reply' ? reply.execution : UNANSWERED_EXECUTION;
  }

  return {
    measureClockOffset,
    async relayCommand(command, baseUrl, deadlineMs) {
      if (clockOffsetMs === null) await measureClockOffset(deadlineMs - FALLBACK_RESERVE_MS);
      const execution = await attemptRelay(command, baseUrl, deadlineMs);
      if (execution) return execution;
      // The refusal has corrected the clock offset, and the phone never executes a refused ID.
      return (await attemptRelay(command, baseUrl, deadlineMs)) ?? UNSENT_EXECUTION;
    },
  };
}
