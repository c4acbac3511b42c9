import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { SlidingIndicator } from './SlidingIndicator';
import { Text } from './Text';
import { useHaptics } from './useHaptics';

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  /** Two to four short options. OptionSheet takes more. */
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const playHaptic = useHaptics();
  const selectedIndex = options.findIndex((option) => option.value === value);

  function selectValue(nextValue: Value): void {
    playHaptic('selection');
    onChange(nextValue);
  }

  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-lg bg-surface-raised">
      {selectedIndex >= 0 && (
        <SlidingIndicator selectedIndex={selectedIndex} itemCount={options.length}>
          <View className="m-1 flex-1 rounded-xl bg-surface-selected" />
        </SlidingIndicator>
      )}
      {options.map((option, index) => (
        <Pressable
          key={String(option.value)}
          role="radio"
          aria-checked={index === selectedIndex}
          onPress={() => selectValue(option.value)}
          className="min-h-12 flex-1 justify-center p-2 active:opacity-pressed"
        >
          <Text
            variant="label"
            font="semibold"
            tone={index === selectedIndex ? 'default' : 'muted'}
            numberOfLines={2}
            className="text-center"
          >
            {option.label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
