import { useMemo, useRef } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';

import { hasCrossedHapticStep } from './hasCrossedHapticStep';
import { constrainToRange, type SliderRange } from './sliderRange';
import { useHaptics } from './useHaptics';
import { useStableCallback } from './useStableCallback';

interface SliderGestureOptions {
  testId: string;
  value: number;
  range: SliderRange;
  trackWidth: number;
  onChange: (value: number) => void;
}

/** Returns a relative drag: the value moves from where it was, and never jumps to the finger. */
export function useSliderGesture({
  testId,
  value,
  range,
  trackWidth,
  onChange,
}: SliderGestureOptions): PanGesture {
  const playHaptic = useHaptics();
  const startValueRef = useRef(value);

  const handleStart = useStableCallback(() => {
    startValueRef.current = value;
  });

  const handleUpdate = useStableCallback(({ translationX }: { translationX: number }) => {
    if (trackWidth === 0) return;
    const valueOffset = (translationX / trackWidth) * (range.max - range.min);
    const nextValue = constrainToRange(startValueRef.current + valueOffset, range);
    if (nextValue === value) return;

    if (hasCrossedHapticStep(value, nextValue, range.step)) playHaptic('drag_step');
    onChange(nextValue);
  });

  return useMemo(
    () =>
      Gesture.Pan()
        .withTestId(testId)
        .runOnJS(true)
        .activeOffsetX([-4, 4])
        .failOffsetY([-12, 12])
        .onStart(handleStart)
        .onUpdate(handleUpdate),
    [testId, handleStart, handleUpdate],
  );
}
