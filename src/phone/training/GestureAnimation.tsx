import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { Card } from '../../components/Card';
import { TriggerIcon } from '../../components/TriggerIcon';
import type { GestureKind } from '../../core/model/trigger';
import { Beam } from '../common/Beam';
import { PointingArm } from './PointingArm';

const LOOP_DURATION_MS = 2_200;

/** The gesture's intensity, from 0 to 1, at fractions of the loop's duration. */
const SNAP_KEYFRAMES = { times: [0.4, 0.43, 0.55], intensities: [0, 1, 0] };
const DOUBLE_SNAP_KEYFRAMES = {
  times: [0.4, 0.43, 0.54, 0.57, 0.69],
  intensities: [0, 1, 0, 1, 0],
};
const MOVEMENT_KEYFRAMES = { times: [0.4, 0.48, 0.62], intensities: [0, 1, 0] };

/** tiltDeg and scaleY are the arm's transform at full intensity. */
const MOTIONS = {
  snap: { ...SNAP_KEYFRAMES, tiltDeg: 1.5, scaleY: 1 },
  double_snap: { ...DOUBLE_SNAP_KEYFRAMES, tiltDeg: 1.5, scaleY: 1 },
  flick_up: { ...MOVEMENT_KEYFRAMES, tiltDeg: -14, scaleY: 1 },
  flick_down: { ...MOVEMENT_KEYFRAMES, tiltDeg: 14, scaleY: 1 },
  rotate: { ...MOVEMENT_KEYFRAMES, tiltDeg: 0, scaleY: 0.55 },
};

/** Loops a demonstration of kind. With reduced motion it shows the resting pose and the icon. */
export function GestureAnimation({ kind }: { kind: GestureKind }): ReactElement {
  const { times, intensities, tiltDeg, scaleY } = MOTIONS[kind];
  const loopProgress = useSharedValue(0);

  useEffect(() => {
    const timing = withTiming(1, { duration: LOOP_DURATION_MS, easing: Easing.linear });
    loopProgress.set(withRepeat(timing, -1));
  }, [loopProgress]);

  const armStyle = useAnimatedStyle(() => {
    const intensity = interpolate(loopProgress.get(), times, intensities, 'clamp');
    return {
      transform: [
        { rotate: `${intensity * tiltDeg}deg` },
        { scaleY: 1 + intensity * (scaleY - 1) },
      ],
    };
  });
  const iconStyle = useAnimatedStyle(() => {
    const intensity = interpolate(loopProgress.get(), times, intensities, 'clamp');
    return { opacity: 0.6 + 0.4 * intensity, transform: [{ scale: 1 + 0.35 * intensity }] };
  });

  return (
    <Card
      aria-hidden
      isPadded={false}
      className="max-h-72 min-h-40 grow flex-row items-center overflow-hidden"
    >
      <Animated.View style={[{ marginLeft: -16, transformOrigin: 'left center' }, armStyle]}>
        <PointingArm />
      </Animated.View>
      <View className="mb-8">
        <Svg width={92} height={112} viewBox="-6 -56 92 112">
          <Beam headingDeg={90} sweepDeg={70} radius={80} dotRadius={2.5} />
        </Svg>
        <View className="absolute inset-y-0 right-4 justify-center">
          <Animated.View style={iconStyle}>
            <TriggerIcon trigger={kind} size={34} tone="default" />
          </Animated.View>
        </View>
      </View>
    </Card>
  );
}
