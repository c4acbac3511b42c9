import { useId, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../../theme/ThemeProvider';

/** Positions a bar above the tabs, and fades the content that scrolls under it. */
export function FloatingBarSlot({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View pointerEvents="box-none" className="w-full max-w-2xl self-center px-4 pb-2 pt-3">
      <View aria-hidden className="pointer-events-none absolute inset-0">
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.background} stopOpacity={0} />
              <Stop offset="0.4" stopColor={colors.background} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
}
