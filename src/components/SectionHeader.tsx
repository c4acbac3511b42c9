import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  /** A count or a small button at the end of the line. */
  trailing?: ReactNode;
  className?: string;
}

export function SectionHeader({
  title,
  trailing,
  className = '',
}: SectionHeaderProps): ReactElement {
  return (
    <View className={`flex-row items-center gap-3 pt-4 ${className}`}>
      <Text role="heading" variant="overline" tone="subtle" className="flex-1">
        {title}
      </Text>
      {trailing}
    </View>
  );
}
