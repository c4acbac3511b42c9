import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { hasCrossedHapticStep } from '../../components/hasCrossedHapticStep';
import { useHaptics } from '../../components/useHaptics';
import { useStableCallback } from '../../components/useStableCallback';
import type { Device } from '../../core/model/device';
import type { Zone } from '../../core/model/zone';
import type { CompassLayout } from './compassLayout';
import {
  getDisplayedZone,
  getDraggedZone,
  getHandlePoint,
  getHandleValueDeg,
  type DragHandle,
  type ZoneDrag,
} from './zoneDrag';

/** Above the jitter of a tap, and below the 8 dp at which a scroll view takes the touch. */
const MIN_DRAG_DISTANCE = 3;

const BASE_STYLE = {
  position: 'absolute',
  alignItems: 'center',
  justifyContent: 'center',
} as const;

interface ZoneHandleProps {
  device: Device;
  handle: DragHandle;
  layout: CompassLayout;
  drag: SharedValue<ZoneDrag | null>;
  onTouch?: () => void;
  /** Called once, on release. Without it the handle only marks a point. */
  onZoneChange?: (zone: Zone) => void;
  children: ReactNode;
}

/** A point of a zone. Only handles capture touches, so the rest of the compass scrolls the screen. */
export function ZoneHandle(props: ZoneHandleProps): ReactElement {
  const { device, handle, layout, drag, onZoneChange, children } = props;
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = getHandlePoint(getDisplayedZone(device, drag.get()), handle, layout);
    return { transform: [{ translateX: x }, { translateY: y }] };
  });

  return (
    <Animated.View
      pointerEvents={onZoneChange ? 'auto' : 'none'}
      style={[BASE_STYLE, positionStyle]}
    >
      {onZoneChange ? <DragTarget {...props} /> : children}
    </Animated.View>
  );
}

function DragTarget({
  device,
  handle,
  layout,
  drag,
  onTouch,
  onZoneChange,
  children,
}: ZoneHandleProps): ReactElement {
  const playHaptic = useHaptics();
  const handleTouch = useStableCallback(() => onTouch?.());
  const handleRelease = useStableCallback((zone: Zone) => onZoneChange?.(zone));
  // The gesture reads props through a shared value, because replacing it would cancel the drag.
  const origin = useDerivedValue(() => ({ device, layout }));
  const deviceId = device.id;

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId(`${deviceId}-${handle}`)
        .minDistance(MIN_DRAG_DISTANCE)
        .onBegin(() => scheduleOnRN(handleTouch))
        .onUpdate(({ translationX, translationY }) => {
          const start = origin.get();
          const translation = { x: translationX, y: translationY };
          const zone = getDraggedZone(start.device, handle, translation, start.layout);
          const previousDeg = getHandleValueDeg(getDisplayedZone(start.device, drag.get()), handle);
          const nextDeg = getHandleValueDeg(zone, handle);
          if (nextDeg === previousDeg) return;
          if (hasCrossedHapticStep(previousDeg, nextDeg)) scheduleOnRN(playHaptic, 'drag_step');
          drag.set({ deviceId, handle, zone });
        })
        .onEnd(() => {
          const zoneDrag = drag.get();
          if (zoneDrag?.deviceId === deviceId) scheduleOnRN(handleRelease, zoneDrag.zone);
        }),
    [deviceId, drag, handle, handleRelease, handleTouch, origin, playHaptic],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} className="h-14 w-14 items-center justify-center">
        {children}
      </View>
    </GestureDetector>
  );
}
