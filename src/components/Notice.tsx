import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getTintStyle } from '../theme/getTintStyle';
import { useTheme } from '../theme/ThemeProvider';
import { Button, type ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const DEFAULT_ICONS = {
  primary: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  error: 'alert-circle-outline',
} as const;

interface NoticeProps {
  /** `warning` and `error` have the role `alert`; the others have the role `status`. */
  tone?: keyof typeof DEFAULT_ICONS;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: ButtonAction;
}

/** An inline message, which screen readers announce when it appears or changes. */
export function Notice({
  tone = 'primary',
  icon,
  title,
  message,
  action,
}: NoticeProps): ReactElement {
  const { scheme } = useTheme();
  return (
    <View
      role={tone === 'warning' || tone === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      collapsable={false}
      className="flex-row gap-3 rounded-lg border px-3.5 py-3"
      style={getTintStyle(scheme, tone)}
    >
      <Icon name={icon ?? DEFAULT_ICONS[tone]} tone={tone} />
      <View className="flex-1 gap-0.5">
        {title ? (
          <Text variant="label" font="semibold" tone={tone}>
            {title}
          </Text>
        ) : null}
        {message ? <Text variant="label">{message}</Text> : null}
        {action && (
          <Button {...action} variant="tonal" size="small" className="-mb-1 mt-1 self-start" />
        )}
      </View>
    </View>
  );
}
