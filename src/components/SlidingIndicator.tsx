import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { LONG_TIMING } from '../theme/motion';

interface SlidingIndicatorProps {
  selectedIndex: number;
  itemCount: number;
  children: ReactNode;
}

/** Fills its parent, and slides children to the selected one of itemCount equal columns. */
export function SlidingIndicator({
  selectedIndex,
  itemCount,
  children,
}: SlidingIndicatorProps): ReactElement {
  const animatedIndex = useDerivedValue(() => withTiming(selectedIndex, LONG_TIMING));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${animatedIndex.get() * 100}%` }],
  }));

  return (
    <View className="pointer-events-none absolute inset-0">
      <Animated.View style={[{ flex: 1, width: `${100 / itemCount}%` }, slideStyle]}>
        {children}
      </Animated.View>
    </View>
  );
}
