import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';

const TICK_COUNT = 21;
const TICK_RATIOS = Array.from({ length: TICK_COUNT }, (_, index) => index / (TICK_COUNT - 1));

interface TickTrackProps {
  /** The thumb position in the range [0, 1]; null hides the thumb. */
  ratio: number | null;
  color: string;
}

export function TickTrack({ ratio, color }: TickTrackProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View className="pointer-events-none mx-0.5 h-6 flex-row items-center justify-between">
      {TICK_RATIOS.map((tickRatio) => {
        const isFilled = ratio !== null && tickRatio <= ratio;
        return (
          <View
            key={tickRatio}
            style={{
              width: 1,
              height: isFilled ? 12 : 7,
              backgroundColor: isFilled ? color : colors.outlineStrong,
            }}
          />
        );
      })}
      {ratio !== null && (
        <View
          className="absolute -ml-0.5 h-6 w-1 rounded-full"
          style={{ left: `${ratio * 100}%`, backgroundColor: color }}
        />
      )}
    </View>
  );
}
