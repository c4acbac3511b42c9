import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { RecordCounts } from '../../core/model/homeQueries';
import { useFormatters } from '../../i18n/useFormatters';

const COUNT_TILES = [
  { field: 'roomCount', icon: 'home-outline' },
  { field: 'deviceCount', icon: 'bulb-outline' },
  { field: 'mappingCount', icon: 'flash-outline' },
  { field: 'profileCount', icon: 'pulse-outline' },
] as const;

export function RecordCountGrid({ counts }: { counts: RecordCounts }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();

  return (
    <View role="list" className="flex-row flex-wrap gap-2">
      {COUNT_TILES.map(({ field, icon }) => {
        const countText = formatNumber(counts[field]);
        const label = t(`common.recordCounts.${field}`, { count: counts[field] });
        return (
          <Card
            key={field}
            accessible
            role="listitem"
            aria-label={`${countText} ${label}`}
            isPadded={false}
            className="grow basis-2/5 px-4 py-3"
          >
            <View className="flex-row items-center justify-between">
              <Text variant="title" font="mono">
                {countText}
              </Text>
              <Icon name={icon} size={18} tone="primary" />
            </View>
            <Text variant="caption" tone="muted">
              {label}
            </Text>
          </Card>
        );
      })}
    </View>
  );
}
