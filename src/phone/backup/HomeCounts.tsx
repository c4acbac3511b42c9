import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import type { Home } from '../../core/model/home';
import { useFormatters } from '../../i18n/useFormatters';

const COUNTED_COLLECTIONS = [
  { collection: 'rooms', icon: 'home-outline' },
  { collection: 'devices', icon: 'bulb-outline' },
  { collection: 'mappings', icon: 'flash-outline' },
  { collection: 'profiles', icon: 'pulse-outline' },
] as const;

export function HomeCounts({ home }: { home: Home }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <Card className="flex-row flex-wrap gap-y-4">
      {COUNTED_COLLECTIONS.map(({ collection, icon }) => (
        <View key={collection} accessible className="w-1/2 flex-row gap-3">
          <IconTile icon={icon} />
          <View className="flex-1">
            <Text variant="heading" font="mono">
              {formatNumber(home[collection].length)}
            </Text>
            <Text variant="caption" tone="muted">
              {t(`backup.counts.${collection}`, { count: home[collection].length })}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}
