import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PipelineListener } from '../../core/gestures/pipelineTypes';
import type { LiveAction } from '../../core/live/actionRunner';
import { createLiveController, type LiveTouchHandlers } from '../../core/live/liveController';
import { INITIAL_LIVE_STATE, type LiveState } from '../../core/live/liveState';
import { isSuccessfulOutcome, type ActionOutcome } from '../../core/model/actionOutcome';
import type { Direction } from '../../core/model/zone';
import { createRestartableTimer } from '../../core/restartableTimer';
import type { SensorAvailability } from '../../core/sensors/samples';
import type { Unsubscribe } from '../../core/subscription';
import type { WatchRuntime } from '../runtime/createWatchRuntime';
import { getHome } from '../runtime/runtimeQueries';
import { FAILURE_VIBRATION_MS, SUCCESS_VIBRATION_MS } from '../sensing/vibrationPatterns';
import { startLiveSensing, type LiveSensing } from './liveSensing';

export const IDLE_TIMEOUT_MS = 60_000;
const TOUCH_SUPPRESSION_MS = 400;
/** A touch event reaches JavaScript up to this long after its impact is detected as a snap. */
const TOUCH_EVENT_DELAY_MS = 150;
/** The motor starts late and keeps vibrating after the pattern ends. */
const VIBRATION_MARGIN_MS = 120;

interface LiveSessionState extends LiveState {
  /** Null until the first check has finished. */
  sensorAvailability: SensorAvailability | null;
  isIdle: boolean;
}

export interface LiveSession extends LiveTouchHandlers {
  store: StoreApi<LiveSessionState>;
  /** Runs the session until the returned function is called. */
  startSession(): Unsubscribe;
  /** The session senses only while Live is visible, which it is initially. */
  setVisible(isVisible: boolean): void;
  leaveIdle(): void;
  /** Directions bypass the store, so that they cause no render. */
  onDirection(listener: (direction: Direction) => void): Unsubscribe;
}

/** Connects sensor samples, the gesture pipeline, the Live state, dispatch and vibration. */
export function createLiveSession(runtime: WatchRuntime): LiveSession {
  const { clock, lifecycle, sensors, playVibration } = runtime.services;
  const store = createStore<LiveSessionState>(() => ({
    ...INITIAL_LIVE_STATE,
    sensorAvailability: null,
    isIdle: false,
  }));
  const controller = createLiveController(
    { clock, getHome: () => getHome(runtime), dispatchAction },
    (state) => store.setState(state),
  );
  const idleTimer = createRestartableTimer(clock);
  const directionListeners = new Set<(direction: Direction) => void>();
  let sensing: LiveSensing | null = null;
  let lastSnapTimeMs = -Infinity;
  let isStarted = false;
  let isVisible = true;

  const pipelineListener: PipelineListener = {
    onDirection: (direction) => directionListeners.forEach((listener) => listener(direction)),
    onEngagementChange: controller.setEngagement,
    onFirstSnap: () => controller.showGesture('snap'),
    onGesture(gesture) {
      restartIdleTimer();
      if (gesture.kind === 'snap') lastSnapTimeMs = clock.getTimeMs();
      controller.handleGesture(gesture);
    },
  };

  async function dispatchAction(action: LiveAction): Promise<ActionOutcome> {
    const outcome = await runtime.dispatchAction(action);
    const patternMs = isSuccessfulOutcome(outcome) ? SUCCESS_VIBRATION_MS : FAILURE_VIBRATION_MS;
    sensing?.suppressSnaps(
      patternMs.reduce((sumMs, stepMs) => sumMs + stepMs, VIBRATION_MARGIN_MS),
    );
    playVibration(patternMs);
    return outcome;
  }

  /** Engagement does not count as use: an arm crosses zones all day. */
  function restartIdleTimer(): void {
    if (sensing) idleTimer.startTimer(() => restartSensing({ isIdle: true }), IDLE_TIMEOUT_MS);
  }

  function restartSensing({ isIdle } = { isIdle: false }): void {
    sensing?.stopSensing();
    sensing = null;
    idleTimer.cancelTimer();
    controller.resetState();
    store.setState({ isIdle });

    const { sensorAvailability } = store.getState();
    if (isIdle || !isStarted || !isVisible || !lifecycle.isForeground()) return;
    if (sensorAvailability === null) return;
    sensing = startLiveSensing(runtime, sensorAvailability, pipelineListener);
    restartIdleTimer();
  }

  async function checkSensors(): Promise<void> {
    const sensorAvailability = await sensors.getAvailability();
    if (sensorAvailability === store.getState().sensorAvailability) return;
    store.setState({ sensorAvailability });
    runtime.reportSensors({ availability: sensorAvailability, sampleRateHz: null });
    restartSensing();
  }

  function handleForegroundChange(): void {
    restartSensing();
    if (lifecycle.isForeground()) void checkSensors();
  }

  function recordTouch(): void {
    sensing?.suppressSnaps(TOUCH_SUPPRESSION_MS);
    restartIdleTimer();
  }

  function startSession(): Unsubscribe {
    isStarted = true;
    const subscriptions = [
      lifecycle.onForegroundChange(handleForegroundChange),
      runtime.preferencesStore.subscribe(({ preferences }, { preferences: previous }) => {
        if (
          preferences.roomId !== previous.roomId ||
          preferences.positionId !== previous.positionId
        ) {
          restartSensing();
        }
      }),
    ];
    handleForegroundChange();
    return () => {
      isStarted = false;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      restartSensing();
    };
  }

  return {
    ...controller.touchHandlers,
    store,
    startSession: startSession,
    startTouch() {
      recordTouch();
      // An instant snap cannot be discarded, so the touch that caused it must not act again.
      if (clock.getTimeMs() - lastSnapTimeMs <= TOUCH_EVENT_DELAY_MS) controller.cancelTouch();
      else controller.touchHandlers.startTouch();
    },
    endTouch() {
      recordTouch();
      controller.touchHandlers.endTouch();
    },
    setVisible(nextIsVisible) {
      if (nextIsVisible === isVisible) return;
      isVisible = nextIsVisible;
      restartSensing();
    },
    leaveIdle: () => restartSensing(),
    onDirection(listener) {
      directionListeners.add(listener);
      return () => void directionListeners.delete(listener);
    },
  };
}
