import { HEARTBEAT_INTERVAL_MS } from '../../core/capture/captureTiming';
import type {
  CaptureEvent,
  CaptureRequest,
  CaptureRequestMessage,
} from '../../core/link/captureMessages';
import type { Direction } from '../../core/model/zone';
import { createRestartableTimer } from '../../core/restartableTimer';
import type { WatchRuntime } from '../runtime/createWatchRuntime';
import { getPointingLocation } from '../runtime/runtimeQueries';
import { createCaptureTask } from './captureTasks';
import { INITIAL_MEASUREMENT_STATE, startMeasurement, type MeasurementState } from './measurement';

export interface HostedSessionState extends MeasurementState {
  request: CaptureRequest;
  eventCount: number;
  lastEvent: CaptureEvent | null;
}

export interface HostedSession {
  sessionId: string;
  startTimeMs: number;
  /** Takes the acknowledgements from a repeated request of this session. */
  handleRequest(message: CaptureRequestMessage): void;
  sendRecording(): Promise<void>;
  stopSession(): void;
}

/** Runs the watch's end of one capture session, and reports its state to the phone. */
export function startHostedSession(
  runtime: WatchRuntime,
  firstMessage: CaptureRequestMessage,
  onStateChange: (state: HostedSessionState) => void,
): HostedSession {
  const { messenger, services } = runtime;
  const { sessionId, startTimeMs, request } = firstMessage;
  const heartbeatTimer = createRestartableTimer(services.clock);
  let state: HostedSessionState = {
    ...INITIAL_MEASUREMENT_STATE,
    request,
    eventCount: firstMessage.receivedEventCount,
    lastEvent: null,
  };
  let unacknowledgedEvents: CaptureEvent[] = [];
  let sequenceNumber = firstMessage.receivedSequenceNumber;
  let direction: Direction | null = null;
  let lastReportTimeMs = -Infinity;
  let isReportQueued = false;
  let isStopped = false;

  const task = createCaptureTask(runtime, request, {
    getEventCount: () => state.eventCount,
    addEvent(event) {
      unacknowledgedEvents = [...unacknowledgedEvents, event];
      updateState({ eventCount: state.eventCount + 1, lastEvent: event });
      queueReport();
    },
    setDirection(nextDirection) {
      direction = nextDirection;
      queueReport();
    },
  });

  function updateState(patch: Partial<HostedSessionState>): void {
    state = { ...state, ...patch };
    onStateChange(state);
    if (patch.phase) queueReport();
  }

  /** Changes from one sensor sample, such as the last event and the phase `done`, share a report. */
  function queueReport(): void {
    if (isReportQueued) return;
    isReportQueued = true;
    void Promise.resolve().then(sendReport);
  }

  function sendReport(): void {
    isReportQueued = false;
    if (isStopped) return;
    const location = getPointingLocation(runtime);
    const sampleRateHz = task.getSampleRateHz?.() ?? null;
    sequenceNumber += 1;
    lastReportTimeMs = services.clock.getTimeMs();
    heartbeatTimer.startTimer(sendReport, HEARTBEAT_INTERVAL_MS);
    void messenger.sendMessage({
      type: 'capture_report',
      sessionId,
      sequenceNumber,
      phase: state.phase,
      sampleRateHz: sampleRateHz && Math.round(sampleRateHz),
      direction,
      location: location && { roomId: location.room.id, positionId: location.position?.id ?? null },
      firstEventIndex: state.eventCount - unacknowledgedEvents.length,
      events: unacknowledgedEvents,
    });
  }

  updateState({ phase: 'starting' });
  const stopMeasurement = startMeasurement(runtime, task, updateState);

  return {
    sessionId,
    startTimeMs,
    handleRequest({ receivedEventCount, receivedSequenceNumber }) {
      const firstEventIndex = state.eventCount - unacknowledgedEvents.length;
      unacknowledgedEvents = unacknowledgedEvents.filter(
        (_, index) => firstEventIndex + index >= receivedEventCount,
      );
      sequenceNumber = Math.max(sequenceNumber, receivedSequenceNumber);
      // Timers stop while the app is in the background, but messages still arrive.
      if (services.clock.getTimeMs() - lastReportTimeMs > HEARTBEAT_INTERVAL_MS) sendReport();
    },
    async sendRecording() {
      const csv = task.getRecordingCsv?.();
      if (csv) await messenger.sendMessage({ type: 'capture_recording', sessionId, csv });
    },
    stopSession() {
      isStopped = true;
      heartbeatTimer.cancelTimer();
      stopMeasurement();
    },
  };
}
