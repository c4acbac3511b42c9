import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';

import { useTheme } from '../theme/ThemeProvider';
import { NumberEntryDialog } from './NumberEntryDialog';
import { constrainToRange } from './sliderRange';
import { Text } from './Text';
import { TickTrack } from './TickTrack';
import { useSliderGesture } from './useSliderGesture';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface TickSliderProps {
  label: string;
  /** Null shows "Not set"; a drag then starts from min. */
  value: number | null;
  min: number;
  max: number;
  step?: number;
  /** Wraps from max to min, for bearings. */
  isCircular?: boolean;
  formatValue: (value: number) => string;
  /** Called for each step of a drag, for a typed value and for a screen reader adjustment. */
  onChange: (value: number) => void;
  /** The color of the thumb and the filled ticks. Defaults to the primary color. */
  color?: string;
  /** Layout only, such as `flex-1`. */
  className?: string;
}

export function TickSlider({
  label,
  value,
  min,
  max,
  step = 1,
  isCircular = false,
  formatValue,
  onChange,
  color,
  className,
}: TickSliderProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [trackWidth, setTrackWidth] = useState(0);
  const [isEntryOpen, setIsEntryOpen] = useState(false);
  const range = { min, max, step, isCircular };
  const currentValue = value ?? min;
  const valueText = value === null ? t('common.notSet') : formatValue(value);
  const gesture = useSliderGesture({
    testId: label,
    value: currentValue,
    range,
    trackWidth,
    onChange,
  });

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const valueOffset = nativeEvent.actionName === 'increment' ? step : -step;
    onChange(constrainToRange(currentValue + valueOffset, range));
  }

  function submitTypedValue(typedValue: number): void {
    setIsEntryOpen(false);
    onChange(constrainToRange(typedValue, range));
  }

  return (
    <View className={className}>
      <Pressable
        role="button"
        aria-label={t('common.numberEntry.open', { label, value: valueText })}
        onPress={() => setIsEntryOpen(true)}
        className="-mt-1.5 min-h-12 grow flex-row items-center gap-2 pt-1.5 active:opacity-pressed"
      >
        <Text variant="caption" tone="muted" className="flex-1">
          {label}
        </Text>
        <View className="rounded-md bg-surface-raised px-2.5 py-1">
          <Text variant="label" font={value === null ? 'regular' : 'mono'}>
            {valueText}
          </Text>
        </View>
      </Pressable>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          role="slider"
          aria-label={label}
          // Android accepts only integers here; aria-valuetext carries the exact value.
          aria-valuemin={Math.floor(min)}
          aria-valuemax={Math.ceil(max)}
          aria-valuenow={Math.round(currentValue)}
          aria-valuetext={valueText}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}
          onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
          className="-mb-4 h-12"
        >
          <TickTrack
            ratio={value === null ? null : clamp((value - min) / (max - min), 0, 1)}
            color={color ?? colors.primary}
          />
        </View>
      </GestureDetector>
      {isEntryOpen && (
        <NumberEntryDialog
          label={label}
          initialValue={value}
          min={min}
          max={max}
          formatValue={formatValue}
          onSubmit={submitTypedValue}
          onCancel={() => setIsEntryOpen(false)}
        />
      )}
    </View>
  );
}
