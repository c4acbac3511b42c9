import { Group, Path } from '@shopify/react-native-skia';
import { useEffect, type ReactElement } from 'react';
import { Easing, ReduceMotion, useSharedValue, withTiming } from 'react-native-reanimated';

import { GESTURE_DISPLAY_MS, type LiveState } from '../../core/live/liveState';
import {
  TRIGGER_ICON_PATHS,
  TRIGGER_ICON_STROKE_WIDTH,
  TRIGGER_ICON_VIEWBOX_SIZE,
} from '../triggerIconPaths';

/** Reduced motion would skip to the end and hide the icon, and a fade moves nothing. */
const FADE_TIMING = {
  duration: GESTURE_DISPLAY_MS,
  easing: Easing.in(Easing.cubic),
  reduceMotion: ReduceMotion.Never,
};

interface GestureGlyphProps {
  gesture: NonNullable<LiveState['lastGesture']>;
  center: { x: number; y: number };
  color: string;
}

/** The icon of the last detected gesture, which fades out. */
export function GestureGlyph({ gesture, center, color }: GestureGlyphProps): ReactElement {
  const opacity = useSharedValue(1);
  const halfSize = TRIGGER_ICON_VIEWBOX_SIZE / 2;

  useEffect(() => {
    opacity.set(1);
    opacity.set(withTiming(0, FADE_TIMING));
  }, [gesture, opacity]);

  return (
    <Group transform={[{ translateX: center.x - halfSize }, { translateY: center.y - halfSize }]}>
      <Path
        path={TRIGGER_ICON_PATHS[gesture.trigger]}
        style="stroke"
        strokeWidth={TRIGGER_ICON_STROKE_WIDTH}
        strokeCap="round"
        strokeJoin="round"
        color={color}
        opacity={opacity}
      />
    </Group>
  );
}
