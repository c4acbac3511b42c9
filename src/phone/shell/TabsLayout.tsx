import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { TabOverlayHeightContext } from '../../components/ScreenFrame';
import { useTheme } from '../../theme/ThemeProvider';
import { useIsSetUp } from '../common/useIsSetUp';
import { WatchStatusBar } from '../watchLink/WatchStatusBar';
import { FloatingBarSlot } from './FloatingBarSlot';
import { TabBar } from './TabBar';

/** Applies until the first layout, which includes the safe area and the font scale. */
const ESTIMATED_OVERLAY_HEIGHT = 125;

export function TabsLayout(): ReactElement {
  const { colors } = useTheme();
  const isSetUp = useIsSetUp();
  const [overlayHeight, setOverlayHeight] = useState(ESTIMATED_OVERLAY_HEIGHT);
  if (!isSetUp) return <Redirect href="/welcome" />;

  return (
    <TabOverlayHeightContext value={overlayHeight}>
      <Tabs
        screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.background } }}
        tabBar={(tabBarProps) => (
          <View
            className="absolute inset-x-0 bottom-0"
            onLayout={({ nativeEvent }) => setOverlayHeight(nativeEvent.layout.height)}
          >
            <FloatingBarSlot>
              <WatchStatusBar />
            </FloatingBarSlot>
            <TabBar {...tabBarProps} />
          </View>
        )}
      />
    </TabOverlayHeightContext>
  );
}
