import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import { Text } from '../../components/Text';
import { useIsShortWindow } from '../../components/useIsShortWindow';
import { useTheme } from '../../theme/ThemeProvider';

const MIN_BAR_HEIGHT = 6;
/** Keeps a limit line at the largest value inside the chart. */
const HEADROOM_RATIO = 1.08;

export interface BarGroup {
  label: string;
  /** A null value is a sample that has not been recorded, or that has no measurement. */
  values: (number | null)[];
  isMuted?: boolean;
}

interface BarChartProps {
  groups: BarGroup[];
  /** One threshold, or the two ends of a window, in the unit of the values. */
  limits?: number[];
}

/** One bar per training sample. */
export function BarChart({ groups, limits = [] }: BarChartProps): ReactElement {
  const { colors } = useTheme();
  const height = useIsShortWindow() ? 84 : 160;
  const allValues = groups.flatMap((group) => group.values.map((value) => value ?? 0));
  const scale = height / (HEADROOM_RATIO * Math.max(1, ...allValues, ...limits));
  const limitOffsets = limits.map((limit) => height - limit * scale);

  return (
    <View className="flex-row gap-5">
      {groups.map(({ label, values, isMuted }) => (
        <View key={label} className="flex-1 gap-2">
          <View className="flex-row justify-between gap-1" style={{ height }}>
            {values.map((value, index) => (
              <View
                key={index}
                className="max-w-4 flex-1 justify-end rounded-full bg-surface-raised"
              >
                {value !== null && (
                  <View
                    className={`rounded-full ${isMuted ? 'bg-foreground-subtle' : 'bg-primary'}`}
                    style={{ height: Math.max(MIN_BAR_HEIGHT, value * scale) }}
                  />
                )}
              </View>
            ))}
          </View>
          <Text variant="caption" tone="muted">
            {label}
          </Text>
        </View>
      ))}
      <View aria-hidden className="absolute inset-x-0 top-0">
        <Svg width="100%" height={height}>
          {limits.length > 1 && (
            <Rect
              y={Math.min(...limitOffsets)}
              width="100%"
              height={Math.max(...limitOffsets) - Math.min(...limitOffsets)}
              fill={colors.success}
              fillOpacity={0.1}
            />
          )}
          {limitOffsets.map((offset, index) => (
            <Line
              key={index}
              x2="100%"
              y1={offset}
              y2={offset}
              stroke={colors.foreground}
              strokeDasharray="3 4"
            />
          ))}
        </Svg>
      </View>
    </View>
  );
}
