import type { ReactElement } from 'react';
import { Bar } from 'react-native-progress';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '../../theme/ThemeProvider';
import { DURATIONS_MS } from '../../theme/tokens';

export function ProgressBar({ ratio }: { ratio: number }): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <Bar
      progress={ratio}
      width={null}
      height={6}
      borderWidth={0}
      color={colors.primary}
      unfilledColor={colors.outline}
      animated={!isMotionReduced}
      animationType="timing"
      animationConfig={{ duration: DURATIONS_MS.long }}
    />
  );
}
