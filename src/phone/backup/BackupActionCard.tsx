import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';

interface BackupActionCardProps {
  icon: IconName;
  title: string;
  description: string;
  children: ReactNode;
}

export function BackupActionCard({
  icon,
  title,
  description,
  children,
}: BackupActionCardProps): ReactElement {
  return (
    <Card className="gap-3">
      <View className="flex-row gap-3">
        <IconTile icon={icon} />
        <View className="flex-1">
          <Text role="heading" font="medium">
            {title}
          </Text>
          <Text variant="label" tone="muted">
            {description}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}
