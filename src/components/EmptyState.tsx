import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getTintStyle } from '../theme/getTintStyle';
import { useTheme } from '../theme/ThemeProvider';
import type { Tone } from '../theme/tokens';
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
  return (
    <View className="grow items-center justify-center p-4">
      {typeof icon === 'string' ? <RingedIcon name={icon} tone={tone} /> : icon}
      <View aria-live="polite" collapsable={false} className="items-center">
        <Text role="heading" variant="title" className="mt-4 text-center">
          {title}
        </Text>
        <Text tone="muted" className="mt-1.5 max-w-80 text-center">
          {message}
        </Text>
      </View>
      {(action || secondaryAction) && (
        <View className="mt-5 min-w-52 max-w-full gap-1">
          {action && <Button {...action} />}
          {secondaryAction && <Button {...secondaryAction} variant="secondary" />}
        </View>
      )}
    </View>
  );
}

function RingedIcon({ name, tone }: { name: IconName; tone: Tone }): ReactElement {
  const { backgroundColor, borderColor } = getTintStyle(useTheme().scheme, tone);
  return (
    <View className="rounded-full border p-3" style={{ borderColor: backgroundColor }}>
      <View className="rounded-full border p-3" style={{ borderColor, backgroundColor }}>
        <View
          className="h-16 w-16 items-center justify-center rounded-full"
          style={{ backgroundColor }}
        >
          <Icon name={name} size={30} tone={tone} />
        </View>
      </View>
    </View>
  );
}
