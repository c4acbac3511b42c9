import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { BottomFade } from '../../components/BottomFade';
import { useTheme } from '../../theme/ThemeProvider';

/** Positions a bar above the tabs, and fades the content that scrolls under it. */
export function FloatingBarSlot({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return (
    <View className="w-full max-w-2xl self-center px-4 pb-2">
      <View className="absolute inset-x-0 bottom-0 top-1 bg-background">
        <BottomFade color={colors.background} />
      </View>
      {children}
    </View>
  );
}
