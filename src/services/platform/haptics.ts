import {
  AndroidHaptics,
  NotificationFeedbackType,
  notificationAsync,
  performAndroidHapticsAsync,
} from 'expo-haptics';

import type { HapticEvent } from '../serviceTypes';
import { ignoreRejection } from './ignoreRejection';

/** Uses only the AndroidHaptics that exist on every API level; Confirm and Reject need level 30. */
const HAPTIC_EFFECTS: Record<HapticEvent, () => Promise<void>> = {
  selection: () => performAndroidHapticsAsync(AndroidHaptics.Context_Click),
  drag_step: () => performAndroidHapticsAsync(AndroidHaptics.Clock_Tick),
  swipe_threshold: () => performAndroidHapticsAsync(AndroidHaptics.Long_Press),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  failure: () => notificationAsync(NotificationFeedbackType.Error),
};

export function playHaptic(event: HapticEvent): void {
  ignoreRejection(HAPTIC_EFFECTS[event]());
}
