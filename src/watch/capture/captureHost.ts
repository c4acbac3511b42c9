import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CaptureRequestMessage, CaptureVerdict } from '../../core/link/captureMessages';
import { createRestartableTimer } from '../../core/restartableTimer';
import type { Unsubscribe } from '../../core/subscription';
import type { WatchRuntime } from '../runtime/createWatchRuntime';
import { startHostedSession, type HostedSession, type HostedSessionState } from './hostedSession';

type CaptureEndReason = CaptureVerdict | 'disconnected';

/** A phone that repeats no request for this long is disconnected. */
const REQUEST_TIMEOUT_MS = 5_000;
const MAX_ENDED_SESSION_COUNT = 50;

/** How long the last screen stays. A skipped step's delay covers the arrival of the next request. */
const CLOSE_DELAYS_MS: Record<CaptureEndReason, number> = {
  done: 1_500,
  try_again: 4_000,
  disconnected: 10_000,
  cancelled: 300,
};

interface CaptureHostState {
  /** Null while there is nothing to display. */
  session: HostedSessionState | null;
  endReason: CaptureEndReason | null;
}

export interface CaptureHost {
  store: StoreApi<CaptureHostState>;
  /** Answers the phone's capture requests until the returned function is called. */
  startHost(): Unsubscribe;
  /** Closes the Capture screen, and cancels its session on the phone. */
  cancelSession(): void;
}

/** Decides which of the phone's capture sessions is current. */
export function createCaptureHost(runtime: WatchRuntime): CaptureHost {
  const { messenger, services } = runtime;
  const store = createStore<CaptureHostState>(() => ({ session: null, endReason: null }));
  const sessionTimer = createRestartableTimer(services.clock);
  let session: HostedSession | null = null;
  let endedSessionIds: string[] = [];

  function isSessionRunning(): boolean {
    return session !== null && store.getState().endReason === null;
  }

  function closeScreen(): void {
    sessionTimer.cancelTimer();
    session?.stopSession();
    session = null;
    store.setState({ session: null, endReason: null });
  }

  function stopSession(reason: CaptureEndReason): void {
    session?.stopSession();
    // A finished measurement stays finished when only the phone's verdict is missing.
    const isFinished = store.getState().session?.phase === 'done' && reason !== 'try_again';
    const endReason = isFinished ? 'done' : reason;
    store.setState({ endReason });
    sessionTimer.startTimer(closeScreen, CLOSE_DELAYS_MS[endReason]);
  }

  function markEnded(sessionId: string): void {
    endedSessionIds = [...endedSessionIds, sessionId].slice(-MAX_ENDED_SESSION_COUNT);
  }

  function reportCancellation(sessionId: string): void {
    void messenger.sendMessage({
      type: 'capture_report',
      sessionId,
      sequenceNumber: Number.MAX_SAFE_INTEGER,
      phase: 'cancelled',
      sampleRateHz: null,
      direction: null,
      location: null,
      firstEventIndex: 0,
      events: [],
    });
  }

  function handleRequest(message: CaptureRequestMessage): void {
    if (endedSessionIds.includes(message.sessionId)) return reportCancellation(message.sessionId);
    if (session && message.startTimeMs < session.startTimeMs) return;

    if (session?.sessionId === message.sessionId && isSessionRunning()) {
      session.handleRequest(message);
    } else {
      if (session && session.sessionId !== message.sessionId) markEnded(session.sessionId);
      session?.stopSession();
      session = startHostedSession(runtime, message, (state) =>
        store.setState({ session: state, endReason: null }),
      );
    }
    sessionTimer.startTimer(() => stopSession('disconnected'), REQUEST_TIMEOUT_MS);
  }

  return {
    store,
    startHost() {
      const subscriptions = [
        messenger.onMessage('capture_request', handleRequest),
        messenger.onMessage('capture_end', ({ sessionId, verdict }) => {
          markEnded(sessionId);
          if (session?.sessionId === sessionId) stopSession(verdict);
        }),
        messenger.onMessage('capture_recording_request', async ({ sessionId }) => {
          if (session?.sessionId === sessionId) await session.sendRecording();
        }),
        services.watchLink.onPeerStatusChange(({ state }) => {
          if (state !== 'reachable' && isSessionRunning()) stopSession('disconnected');
        }),
      ];
      return () => {
        subscriptions.forEach((unsubscribe) => unsubscribe());
        closeScreen();
      };
    },
    cancelSession() {
      if (!session) return;
      markEnded(session.sessionId);
      reportCancellation(session.sessionId);
      closeScreen();
    },
  };
}
