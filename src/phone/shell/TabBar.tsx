import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { SlidingIndicator } from '../../components/SlidingIndicator';
import { Text } from '../../components/Text';
import { useHaptics } from '../../components/useHaptics';
import { useTheme } from '../../theme/ThemeProvider';

const TABS = [
  { routeName: 'index', icon: 'home' },
  { routeName: 'training', icon: 'pulse' },
  { routeName: 'activity', icon: 'time' },
  { routeName: 'settings', icon: 'settings' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { scheme, colors } = useTheme();
  const playHaptic = useHaptics();
  // The primary color has enough contrast for text only on a dark surface.
  const selectedColor = scheme === 'light' ? colors.primaryForeground : colors.primary;
  const selectedRouteName = state.routes[state.index]?.name;
  const selectedIndex = TABS.findIndex(({ routeName }) => routeName === selectedRouteName);

  function selectTab(routeName: string): void {
    playHaptic('selection');
    navigation.navigate(routeName);
  }

  return (
    <View
      className="border-t border-outline bg-surface"
      style={{ paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <View role="tablist" className="w-full max-w-2xl flex-row self-center">
        <SlidingIndicator selectedIndex={selectedIndex} itemCount={TABS.length}>
          <View className="-mt-px h-[3px] w-7 self-center rounded-full bg-primary" />
        </SlidingIndicator>
        {TABS.map(({ routeName, icon }, index) => {
          const color = index === selectedIndex ? selectedColor : colors.foregroundSubtle;
          const label = t(`shell.tabs.${routeName}`);
          return (
            <Pressable
              key={routeName}
              role="tab"
              aria-label={label}
              aria-selected={index === selectedIndex}
              onPress={() => selectTab(routeName)}
              className="min-h-14 flex-1 items-center justify-center gap-0.5 pb-1 pt-2 active:opacity-pressed"
            >
              <Icon name={icon} size={22} color={color} />
              <Text
                variant="footnote"
                font="medium"
                style={{ color }}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {label}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
