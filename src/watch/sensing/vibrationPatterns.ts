/** Pause and vibration durations, alternating. Nothing else on the watch vibrates. */
export const SUCCESS_VIBRATION_MS = [0, 80];
export const FAILURE_VIBRATION_MS = [0, 110, 110, 110];
