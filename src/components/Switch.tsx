import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { SHORT_TIMING } from '../theme/motion';
import { useTheme } from '../theme/ThemeProvider';
import { useHaptics } from './useHaptics';

const THUMB_TRAVEL = 18;

export interface SwitchStateProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

interface SwitchProps extends SwitchStateProps {
  /** The accessible name. */
  label: string;
  accessibilityHint?: string;
  /** The track color while on. Defaults to the primary color. */
  color?: string;
  className?: string;
  /** Visible content before the track, inside the touch target. */
  children?: ReactNode;
}

export function Switch({
  label,
  accessibilityHint,
  isOn,
  onChange,
  color,
  className = '',
  children,
}: SwitchProps): ReactElement {
  const { colors } = useTheme();
  const playHaptic = useHaptics();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, SHORT_TIMING) }],
  }));

  function handlePress(): void {
    playHaptic('selection');
    onChange(!isOn);
  }

  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={accessibilityHint}
      onPress={handlePress}
      className={`min-h-12 min-w-12 flex-row items-center gap-3 active:opacity-pressed ${className}`}
    >
      {children}
      <View
        className="w-11 items-start rounded-full p-[3px]"
        style={{ backgroundColor: isOn ? (color ?? colors.primary) : colors.outlineStrong }}
      >
        <Animated.View style={thumbStyle}>
          <View className="h-5 w-5 rounded-full bg-white" />
        </Animated.View>
      </View>
    </Pressable>
  );
}
