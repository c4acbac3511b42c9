import { Easing, ReduceMotion, type WithTimingConfig } from 'react-native-reanimated';

import { DURATIONS_MS } from './tokens';

export const SHORT_TIMING: WithTimingConfig = {
  duration: DURATIONS_MS.short,
  easing: Easing.out(Easing.cubic),
  reduceMotion: ReduceMotion.System,
};

export const LONG_TIMING: WithTimingConfig = { ...SHORT_TIMING, duration: DURATIONS_MS.long };
