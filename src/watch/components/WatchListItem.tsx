import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';

interface WatchListItemProps {
  label: string;
  'aria-label'?: string;
  icon?: ReactElement;
  /** Displayed at the end of the row while it is not selected. */
  count?: string;
  /** Undefined for a row that is an action and not an option. */
  isSelected?: boolean;
  /** An outlined row, which belongs to the filled row above it. */
  isNested?: boolean;
  onPress: () => void;
}

export function WatchListItem({
  label,
  'aria-label': accessibilityLabel,
  icon,
  count,
  isSelected,
  isNested = false,
  onPress,
}: WatchListItemProps): ReactElement {
  const fillClassName = isSelected ? 'bg-surface-selected' : 'bg-surface-raised';
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={accessibilityLabel ?? label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={`mb-1 min-h-12 flex-row items-center gap-2 rounded-full px-4 py-1 active:opacity-pressed ${isNested ? 'border border-outline-strong' : fillClassName}`}
    >
      {icon}
      <Text
        variant="label"
        font="medium"
        numberOfLines={2}
        className="flex-1"
        style={{ lineHeight: 17 }}
      >
        {label}
      </Text>
      {isSelected ? <Icon name="checkmark" size={16} tone="primary" /> : null}
      {count && !isSelected ? (
        <Text variant="caption" font="mono" tone="muted">
          {count}
        </Text>
      ) : null}
    </Pressable>
  );
}
