import type { ActionOutcome } from '../model/actionOutcome';
import type { Trigger } from '../model/trigger';
import { NO_ENGAGEMENT, type Engagement } from '../pointing/pointingTracker';

/** The time within which an action that needs confirmation must be confirmed. */
export const HOLD_TIMEOUT_MS = 5_000;
/** How long the screen must be pressed to confirm an action. */
export const HOLD_DURATION_MS = 600;
/** How long the icon of the last gesture takes to fade out. */
export const GESTURE_DISPLAY_MS = 3_000;

/** The status of the last trigger on deviceId. */
export type ActionStatus = { deviceId: string } & (
  { type: 'hold' | 'sending' | 'no_action' } | { type: 'outcome'; outcome: ActionOutcome }
);

export interface LiveState extends Engagement {
  /** The device that was engaged until a moment ago. */
  previousDeviceId: string | null;
  actionStatus: ActionStatus | null;
  /** A new object for each detection, so that a repeated trigger restarts the fade. */
  lastGesture: { trigger: Trigger } | null;
}

export const INITIAL_LIVE_STATE: LiveState = {
  ...NO_ENGAGEMENT,
  previousDeviceId: null,
  actionStatus: null,
  lastGesture: null,
};

/**
 * Returns the device that the screen names. An action's device outlasts its engagement, because
 * reading the result turns the arm away.
 */
export function getDisplayedDeviceId(state: LiveState): string | null {
  return state.actionStatus?.deviceId ?? state.engagedDeviceId;
}
