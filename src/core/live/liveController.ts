import type { GestureKind, RotationSign, Trigger } from '../model/trigger';
import type { Engagement } from '../pointing/pointingTracker';
import { createRestartableTimer } from '../restartableTimer';
import { createActionRunner, type ActionRunnerContext } from './actionRunner';
import {
  GESTURE_DISPLAY_MS,
  getDisplayedDeviceId,
  INITIAL_LIVE_STATE,
  type LiveState,
} from './liveState';

const PREVIOUS_DEVICE_MS = 4_000;
/** The press event of a touch can arrive after its release event. */
const PRESS_EVENT_DELAY_MS = 300;

interface LiveGesture {
  kind: GestureKind;
  /** The device that was engaged at the gesture's onset. */
  deviceId: string | null;
  rotationSign?: RotationSign;
}

export interface LiveTouchHandlers {
  startTouch(): void;
  endTouch(): void;
  /** Taps the device that the screen named at startTouch. */
  tapDisplayedDevice(): void;
  /** Taps the device that the previous-device button named at startTouch. */
  tapPreviousDevice(): void;
  /** Confirms the hold prompt that was on screen at startTouch. */
  confirmHold(): void;
  cancelHold(): void;
}

interface LiveController {
  touchHandlers: LiveTouchHandlers;
  setEngagement(engagement: Engagement): void;
  /** Displays trigger without acting on it: a snap is displayed before its action is known. */
  showGesture(trigger: Trigger): void;
  handleGesture(gesture: LiveGesture): void;
  /** Makes the touch in progress act on nothing. */
  cancelTouch(): void;
  /** Returns to the initial state and cancels every timer. */
  resetState(): void;
}

/** Holds the state of the Live face. The watch drives it by sensors, and the demo by touch. */
export function createLiveController(
  context: ActionRunnerContext,
  onStateChange: (state: LiveState) => void,
): LiveController {
  const previousDeviceTimer = createRestartableTimer(context.clock);
  const gestureTimer = createRestartableTimer(context.clock);
  const touchTimer = createRestartableTimer(context.clock);
  const actionRunner = createActionRunner(context, (actionStatus) => updateState({ actionStatus }));
  let state = INITIAL_LIVE_STATE;
  let touchDownState: LiveState | null = null;

  function updateState(patch: Partial<LiveState>): void {
    state = { ...state, ...patch };
    onStateChange(state);
  }

  function setEngagement({ candidateDeviceId, engagedDeviceId }: Engagement): void {
    const { actionStatus, engagedDeviceId: lastDeviceId } = state;
    updateState({ candidateDeviceId, engagedDeviceId });
    if (engagedDeviceId === lastDeviceId) return;

    if (lastDeviceId !== null) {
      updateState({ previousDeviceId: lastDeviceId });
      previousDeviceTimer.startTimer(
        () => updateState({ previousDeviceId: null }),
        PREVIOUS_DEVICE_MS,
      );
    }
    const isOtherDevice = engagedDeviceId !== null && engagedDeviceId !== actionStatus?.deviceId;
    if (isOtherDevice && actionStatus && actionStatus.type !== 'hold') actionRunner.clearStatus();
  }

  function showGesture(trigger: Trigger): void {
    updateState({ lastGesture: { trigger } });
    gestureTimer.startTimer(() => updateState({ lastGesture: null }), GESTURE_DISPLAY_MS);
  }

  /** A screen reader presses without a touch, so the current state is the fallback. */
  function getPressedState(): LiveState {
    return touchDownState ?? state;
  }

  function tapDevice(deviceId: string | null): void {
    if (deviceId === null || getPressedState().actionStatus?.type === 'hold') return;
    showGesture('tap');
    actionRunner.runTrigger({ trigger: 'tap', deviceId });
  }

  const touchHandlers: LiveTouchHandlers = {
    startTouch() {
      touchTimer.cancelTimer();
      touchDownState = state;
    },
    endTouch() {
      touchTimer.startTimer(() => (touchDownState = null), PRESS_EVENT_DELAY_MS);
    },
    tapDisplayedDevice: () => tapDevice(getDisplayedDeviceId(getPressedState())),
    tapPreviousDevice: () => tapDevice(getPressedState().previousDeviceId),
    confirmHold() {
      const { actionStatus } = getPressedState();
      if (actionStatus) actionRunner.confirmHold(actionStatus);
    },
    cancelHold: actionRunner.clearStatus,
  };

  return {
    touchHandlers,
    setEngagement,
    showGesture,
    handleGesture({ kind, deviceId, rotationSign }) {
      showGesture(kind);
      if (deviceId !== null) actionRunner.runTrigger({ trigger: kind, deviceId, rotationSign });
    },
    cancelTouch() {
      touchDownState = INITIAL_LIVE_STATE;
    },
    resetState() {
      [previousDeviceTimer, gestureTimer, touchTimer].forEach((timer) => timer.cancelTimer());
      touchDownState = null;
      actionRunner.clearStatus();
      updateState(INITIAL_LIVE_STATE);
    },
  };
}
