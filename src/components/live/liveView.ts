import { getDisplayedDeviceId, type ActionStatus, type LiveState } from '../../core/live/liveState';
import type { ActionMapping } from '../../core/model/actionMapping';
import type { Device } from '../../core/model/device';
import type { GestureProfile } from '../../core/model/gestureProfile';
import { isSuccessfulOutcome } from '../../core/model/actionOutcome';
import { isUntrainedTrigger } from '../../core/model/homeQueries';
import type { SensorAvailability } from '../../core/sensors/samples';

/** What the Live face displays. It omits the candidate, whose changes must cause no render. */
export interface LiveView {
  device: Device | null;
  previousDevice: Device | null;
  actionStatus: ActionStatus | null;
  hasFailed: boolean;
  lastGesture: LiveState['lastGesture'];
  /** The last gesture, or the snap while there is none, uses default thresholds. */
  isUntrained: boolean;
  /** The control at the bottom of the face. */
  bottomButton: 'cancel_hold' | 'choose_device' | 'previous_device' | null;
}

export interface LiveScene {
  devices: Device[];
  mappings: ActionMapping[];
  profiles: GestureProfile[];
  sensorAvailability: SensorAvailability;
  /** The hub has rejected the token, so every action fails until the user checks it. */
  needsToken: boolean;
}

export function getLiveView(state: LiveState, scene: LiveScene): LiveView {
  const { actionStatus, lastGesture } = state;
  const { devices, profiles, sensorAvailability } = scene;
  const device = devices.find(({ id }) => id === getDisplayedDeviceId(state)) ?? null;
  const previousDevice =
    devices.find(({ id }) => id === state.previousDeviceId && id !== device?.id) ?? null;
  const trigger = lastGesture?.trigger ?? 'snap';

  function getBottomButton(): LiveView['bottomButton'] {
    if (actionStatus?.type === 'hold') return 'cancel_hold';
    if (sensorAvailability !== 'all') return devices.length > 0 ? 'choose_device' : null;
    return previousDevice && 'previous_device';
  }

  return {
    device,
    previousDevice,
    actionStatus,
    lastGesture,
    hasFailed: actionStatus?.type === 'outcome' && !isSuccessfulOutcome(actionStatus.outcome),
    isUntrained:
      sensorAvailability !== 'none' && devices.length > 0 && isUntrainedTrigger(profiles, trigger),
    bottomButton: getBottomButton(),
  };
}
