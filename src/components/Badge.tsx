import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getTintStyle } from '../theme/getTintStyle';
import { useTheme } from '../theme/ThemeProvider';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: 'muted' | 'primary' | 'success' | 'warning' | 'error';
  icon?: IconName;
  /** Layout only: `self-start` keeps the badge from stretching in a column. */
  className?: string;
}

export function Badge({ label, tone = 'muted', icon, className = '' }: BadgeProps): ReactElement {
  const { scheme } = useTheme();
  return (
    <View
      className={`flex-row items-center gap-1 rounded-full border px-2 py-0.5 ${className}`}
      style={getTintStyle(scheme, tone)}
    >
      {icon && <Icon name={icon} size={12} tone={tone} />}
      <Text variant="caption" font="medium" tone={tone} numberOfLines={1} className="shrink">
        {label}
      </Text>
    </View>
  );
}
