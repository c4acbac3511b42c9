import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../theme/ThemeProvider';
import { BottomFade } from './BottomFade';
import { useBottomInset } from './useBottomInset';

/** The height of the bars that float over a tab screen, safe area included; 0 outside the tabs. */
export const TabOverlayHeightContext = createContext(0);

interface ScreenFrameProps {
  /** Large buttons that stay visible below the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The background, safe areas and footer that every phone screen shares. */
export function ScreenFrame({ footer, children }: ScreenFrameProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const isTabScreen = useContext(TabOverlayHeightContext) > 0;

  return (
    <View
      className="flex-1 bg-background"
      style={{
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: isTabScreen ? 0 : bottomInset,
      }}
    >
      <View className="w-full max-w-2xl flex-1 self-center">
        {children}
        {footer ? <BottomFade color={colors.background} /> : null}
        {footer ? <View className="gap-2 px-4 pb-3 pt-1">{footer}</View> : null}
      </View>
    </View>
  );
}
