import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { LONG_TIMING } from '../theme/motion';
import { Icon } from './Icon';
import { Text } from './Text';
import { useHaptics } from './useHaptics';
import { useStableCallback } from './useStableCallback';

const THRESHOLD_DISTANCE = 88;
const MAX_DISTANCE = 128;

interface SwipeableRowProps {
  /** Shown behind the row during the swipe. */
  actionLabel: string;
  /** Called on release past the threshold. The screen must also offer it through a button. */
  onAction: () => void;
  /** Identifies the gesture for gesture-handler's `getByGestureTestId`. */
  gestureTestId?: string;
  children: ReactNode;
}

/** Wraps a card in a swipe to the left for a destructive action. The card always slides back. */
export function SwipeableRow({
  actionLabel,
  onAction,
  gestureTestId = 'swipeable-row',
  children,
}: SwipeableRowProps): ReactElement {
  const playHaptic = useHaptics();
  const handleAction = useStableCallback(onAction);
  const [isSwiping, setIsSwiping] = useState(false);
  const distance = useSharedValue(0);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId(gestureTestId)
        .activeOffsetX(-12)
        .failOffsetY([-12, 12])
        .onStart(() => {
          'worklet';
          scheduleOnRN(setIsSwiping, true);
        })
        .onUpdate(({ translationX }) => {
          'worklet';
          const wasPastThreshold = distance.get() >= THRESHOLD_DISTANCE;
          const isPastThreshold = -translationX >= THRESHOLD_DISTANCE;
          if (isPastThreshold !== wasPastThreshold) scheduleOnRN(playHaptic, 'swipe_threshold');
          distance.set(clamp(-translationX, 0, MAX_DISTANCE));
        })
        .onEnd(({ translationX }, isCompleted) => {
          'worklet';
          if (isCompleted && -translationX >= THRESHOLD_DISTANCE) scheduleOnRN(handleAction);
          distance.set(withTiming(0, LONG_TIMING));
          scheduleOnRN(setIsSwiping, false);
        }),
    [distance, gestureTestId, handleAction, playHaptic],
  );
  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -distance.get() }] }));
  const actionStyle = useAnimatedStyle(() => ({
    opacity: Math.min(distance.get() / THRESHOLD_DISTANCE, 1),
  }));

  return (
    <View>
      <View aria-hidden className="absolute inset-0">
        <Animated.View style={[{ flex: 1 }, actionStyle]}>
          <View className="flex-1 items-end rounded-lg bg-surface-raised">
            <View className="min-w-[88px] flex-1 items-center justify-center gap-1">
              <Icon name="trash-outline" tone="error" />
              <Text variant="caption" font="medium" tone="error">
                {actionLabel}
              </Text>
            </View>
          </View>
        </Animated.View>
      </View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={rowStyle}>
          {/* Without pointer events, releasing the swipe cannot also press the card. */}
          <View
            collapsable={false}
            pointerEvents={isSwiping ? 'none' : 'auto'}
            className="rounded-lg bg-background"
          >
            {children}
          </View>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}
