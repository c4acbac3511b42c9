import type {
  CaptureEvent,
  CaptureLocation,
  CapturePhase,
  CaptureReportMessage,
  CaptureRequest,
  CaptureVerdict,
} from '../link/captureMessages';
import type { Messenger } from '../link/messenger';
import type { WatchLink } from '../link/watchLink';
import type { RecordContext } from '../model/fields';
import type { Direction } from '../model/zone';
import { createRestartableTimer } from '../restartableTimer';
import { isCaptureFailure, type CaptureSessionStatus } from './captureStatus';
import { CAPTURE_TIMEOUT_MS, HEARTBEAT_INTERVAL_MS } from './captureTiming';
import { fetchRecording, type RecordingResult } from './fetchRecording';

/** A reachable watch that sends no report for this long does not have Tino open. */
const REPORT_TIMEOUT_MS = 2_500;

export interface CaptureClientState {
  status: CaptureSessionStatus;
  /** In the order in which the watch recorded them, each exactly once. */
  events: CaptureEvent[];
  sampleRateHz: number | null;
  location: CaptureLocation | null;
}

export const INITIAL_CAPTURE_CLIENT_STATE: CaptureClientState = {
  status: 'connecting',
  events: [],
  sampleRateHz: null,
  location: null,
};

interface CaptureClientContext extends RecordContext {
  messenger: Messenger;
  watchLink: WatchLink;
}

export interface CaptureClientListener {
  onStateChange(state: CaptureClientState): void;
  onEvent?(event: CaptureEvent): void;
  /** Called several times a second. The direction is not part of the state. */
  onDirection?(direction: Direction): void;
}

export interface CaptureClient {
  /** Ends the session on both devices. Later calls have no effect. */
  endSession(verdict: CaptureVerdict): void;
  fetchRecording(): Promise<RecordingResult>;
}

function getPhaseStatus(phase: CapturePhase): CaptureSessionStatus {
  if (phase === 'starting') return 'connecting';
  return phase === 'paused' ? 'open_watch' : phase;
}

/** Opens the phone's end of a capture session. */
export function startCaptureClient(
  { messenger, watchLink, clock, createId }: CaptureClientContext,
  request: CaptureRequest,
  listener: CaptureClientListener,
): CaptureClient {
  const sessionId = createId();
  const startTimeMs = clock.getTimeMs();
  const heartbeatTimer = createRestartableTimer(clock);
  const reportTimer = createRestartableTimer(clock);
  const progressTimer = createRestartableTimer(clock);
  let state = INITIAL_CAPTURE_CLIENT_STATE;
  let receivedSequenceNumber = 0;
  let lastRequestTimeMs = startTimeMs;
  let lastProgressTimeMs = startTimeMs;
  let isEnded = false;

  function sendRequest(): void {
    lastRequestTimeMs = clock.getTimeMs();
    heartbeatTimer.startTimer(sendRequest, HEARTBEAT_INTERVAL_MS);
    void messenger.sendMessage({
      type: 'capture_request',
      sessionId,
      startTimeMs,
      request,
      receivedEventCount: state.events.length,
      receivedSequenceNumber,
    });
  }

  function updateState(patch: Partial<CaptureClientState>): void {
    state = { ...state, ...patch };
    listener.onStateChange(state);
  }

  function restartProgressTimer(): void {
    lastProgressTimeMs = clock.getTimeMs();
    progressTimer.startTimer(() => setStatus('timed_out'), CAPTURE_TIMEOUT_MS);
  }

  function setStatus(status: CaptureSessionStatus): void {
    if (status === state.status || state.status === 'done') return;
    restartProgressTimer();
    updateState({ status });
    if (isCaptureFailure(status)) endSession(status === 'timed_out' ? 'try_again' : 'cancelled');
    // Training stays open until the caller has evaluated the samples.
    if (status === 'done' && request.mode !== 'training') endSession('done');
  }

  function waitForReport(): void {
    reportTimer.startTimer(() => setStatus('open_watch'), REPORT_TIMEOUT_MS);
  }

  function handlePeerStatus(): void {
    const peerState = watchLink.getPeerStatus().state;
    if (peerState === 'reachable') {
      setStatus('connecting');
      waitForReport();
      sendRequest();
      return;
    }
    reportTimer.cancelTimer();
    heartbeatTimer.cancelTimer();
    if (receivedSequenceNumber > 0) setStatus('link_lost');
    else setStatus(peerState === 'out_of_reach' ? 'unreachable' : 'no_watch');
  }

  function handleReport(report: CaptureReportMessage): void {
    if (report.sessionId !== sessionId || report.sequenceNumber <= receivedSequenceNumber) return;
    const { sampleRateHz, location, direction } = report;
    receivedSequenceNumber = report.sequenceNumber;
    waitForReport();
    // Timers stop while the phone's screen is off, but messages still arrive.
    if (clock.getTimeMs() - lastProgressTimeMs > CAPTURE_TIMEOUT_MS) return setStatus('timed_out');
    if (clock.getTimeMs() - lastRequestTimeMs > HEARTBEAT_INTERVAL_MS) sendRequest();

    if (direction) listener.onDirection?.(direction);
    if (sampleRateHz !== null && sampleRateHz !== state.sampleRateHz) updateState({ sampleRateHz });
    if (JSON.stringify(location) !== JSON.stringify(state.location)) updateState({ location });

    const newEvents = report.events.slice(state.events.length - report.firstEventIndex);
    if (newEvents.length > 0) {
      restartProgressTimer();
      updateState({ events: [...state.events, ...newEvents] });
    }
    setStatus(getPhaseStatus(report.phase));
    newEvents.forEach((event) => listener.onEvent?.(event));
  }

  function endSession(verdict: CaptureVerdict): void {
    if (isEnded) return;
    isEnded = true;
    [heartbeatTimer, reportTimer, progressTimer].forEach((timer) => timer.cancelTimer());
    subscriptions.forEach((unsubscribe) => unsubscribe());
    void messenger.sendMessage({ type: 'capture_end', sessionId, verdict });
  }

  const subscriptions = [
    messenger.onMessage('capture_report', handleReport),
    watchLink.onPeerStatusChange(handlePeerStatus),
  ];
  restartProgressTimer();
  handlePeerStatus();

  return { endSession, fetchRecording: () => fetchRecording(messenger, clock, sessionId) };
}
