import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Text } from '../../components/Text';
import { useTheme } from '../../theme/ThemeProvider';

const TITLE_WIDTHS = ['55%', '40%', '65%', '45%', '60%', '35%', '50%'] as const;

export function EntityListSkeleton(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View className="flex-1 overflow-hidden px-4">
      <View role="status" className="min-h-12 flex-row items-center gap-3">
        <ActivityIndicator aria-hidden color={colors.primaryForeground} />
        <Text variant="label" tone="muted" className="flex-1">
          {t('hub.entities.loading')}
        </Text>
      </View>
      {TITLE_WIDTHS.map((width, index) => (
        <View
          key={width}
          className="flex-row items-center gap-3 border-b border-outline py-4"
          style={{ opacity: 1 - index / TITLE_WIDTHS.length }}
        >
          <View className="h-10 w-10 rounded-md bg-surface-raised" />
          <View className="flex-1 gap-2">
            <View className="h-3 rounded-full bg-surface-raised" style={{ width }} />
            <View className="h-2 w-1/4 rounded-full bg-surface-raised" />
          </View>
        </View>
      ))}
    </View>
  );
}
