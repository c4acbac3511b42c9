const STEPS_PER_HAPTIC = 5;

/** Returns whether a drag from previousValue to nextValue passes a multiple of five steps. */
export function hasCrossedHapticStep(previousValue: number, nextValue: number, step = 1): boolean {
  'worklet';
  const interval = step * STEPS_PER_HAPTIC;
  return Math.floor(previousValue / interval) !== Math.floor(nextValue / interval);
}
