import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../../theme/ThemeProvider';
import type { Tone } from '../../theme/tokens';

const SIZE = 56;
const STROKE_WIDTH = 3;
const CENTER = SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

interface QualityRingProps {
  /** From 0 to 1. */
  quality: number;
  tone: Tone;
  children: ReactNode;
}

export function QualityRing({ quality, tone, children }: QualityRingProps): ReactElement {
  const { colors, getToneColor } = useTheme();
  const circleProps = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH };
  return (
    <View>
      <Svg aria-hidden width={SIZE} height={SIZE}>
        <Circle {...circleProps} fill={colors.surfaceRaised} stroke={colors.surfaceSelected} />
        {quality > 0 && (
          <Circle
            {...circleProps}
            fill="none"
            stroke={getToneColor(tone)}
            strokeLinecap="round"
            strokeDasharray={`${quality * CIRCUMFERENCE} ${CIRCUMFERENCE}`}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
      </Svg>
      <View className="absolute inset-0 items-center justify-center">{children}</View>
    </View>
  );
}
