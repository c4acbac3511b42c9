import type { ReactElement } from 'react';
import { View } from 'react-native';

import { applyOpacity } from '../theme/applyOpacity';
import { useTheme } from '../theme/ThemeProvider';
import { Button, type ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  /** An Ionicons name, drawn inside concentric rings, or a complete illustration. */
  icon: IconName | ReactElement;
  /** A failure uses `warning` or `error`, so that it never looks like an empty list. */
  tone?: 'primary' | 'success' | 'warning' | 'error';
  title: string;
  message: string;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
}

/** Centers itself in the remaining height of a screen. */
export function EmptyState({
  icon,
  tone = 'primary',
  title,
  message,
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  const color = useTheme().getToneColor(tone);
  return (
    <View className="grow items-center justify-center p-4">
      {typeof icon === 'string' ? <RingedIcon name={icon} color={color} /> : icon}
      <Text role="heading" variant="title" className="mt-4 text-center">
        {title}
      </Text>
      <Text tone="muted" className="mt-1.5 max-w-80 text-center">
        {message}
      </Text>
      {(action || secondaryAction) && (
        <View className="mt-5 min-w-52 max-w-full gap-1">
          {action && <Button {...action} />}
          {secondaryAction && <Button {...secondaryAction} variant="secondary" />}
        </View>
      )}
    </View>
  );
}

function RingedIcon({ name, color }: { name: IconName; color: string }): ReactElement {
  return (
    <View className="rounded-full border p-3" style={{ borderColor: applyOpacity(color, 0.1) }}>
      <View className="rounded-full border p-3" style={{ borderColor: applyOpacity(color, 0.2) }}>
        <View
          className="h-16 w-16 items-center justify-center rounded-full"
          style={{ backgroundColor: applyOpacity(color, 0.12) }}
        >
          <Icon name={name} size={30} color={color} />
        </View>
      </View>
    </View>
  );
}
