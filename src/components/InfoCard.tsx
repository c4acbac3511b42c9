import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface InfoCardProps {
  icon: IconName;
  title: string;
  description: string;
  children?: ReactNode;
}

export function InfoCard({ icon, title, description, children }: InfoCardProps): ReactElement {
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
