import type { ReactElement } from 'react';
import { View } from 'react-native';

import { OptionRow, type OptionContent } from './OptionRow';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetOption<Value> extends OptionContent {
  value: Value;
}

interface OptionSheetProps<Value> extends Pick<
  SheetProps,
  'isOpen' | 'title' | 'subtitle' | 'onClose'
> {
  options: readonly SheetOption<Value>[];
  /** The current choice. Without it the sheet is a menu of buttons. */
  value?: Value;
  /** Called after onClose. */
  onSelect: (value: Value) => void;
}

export function OptionSheet<Value>({
  options,
  value,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  const isMenu = value === undefined;

  function selectValue(selectedValue: Value): void {
    sheetProps.onClose();
    onSelect(selectedValue);
  }

  return (
    <Sheet {...sheetProps}>
      <View role={isMenu ? undefined : 'radiogroup'} className="-mx-2 gap-0.5">
        {options.map(({ value: optionValue, ...content }) => (
          <OptionRow
            key={String(optionValue)}
            {...content}
            isSelected={isMenu ? undefined : optionValue === value}
            onPress={() => selectValue(optionValue)}
          />
        ))}
      </View>
    </Sheet>
  );
}
