import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import { useTheme } from '../../theme/ThemeProvider';
import { useCurrentTimeMs } from '../common/useCurrentTimeMs';
import { useSyncStore } from '../runtime/PhoneRuntimeContext';
import { LINK_STATUS_STYLES } from './linkStatus';
import { useLinkStatus } from './useLinkStatus';

/** The bar above the tabs, which opens Watch Link. */
export function WatchStatusBar(): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const { getToneColor } = useTheme();
  const { status, watchName, lastSyncAt } = useLinkStatus();
  const roomName = useSyncStore((state) => state.watchReport?.roomName);
  const timeMs = useCurrentTimeMs();

  function formatCaption(): string {
    if (status !== 'synced' || !lastSyncAt) return t(`watchLink.status.${status}.label`);
    const syncText = t('watchLink.syncedAt', { time: formatRelativeTime(lastSyncAt, timeMs) });
    return roomName ? `${roomName} · ${syncText}` : syncText;
  }
  const caption = formatCaption();

  return (
    <Pressable
      role="button"
      aria-label={`${watchName}, ${caption}`}
      accessibilityHint={t('watchLink.title')}
      onPress={() => router.navigate('/watch-link')}
      className="min-h-[60px] flex-row items-center gap-3 rounded-lg border border-outline-strong bg-surface-raised px-3.5 py-2 active:opacity-pressed"
    >
      <Icon name="watch-outline" size={24} tone="primary" />
      <View className="flex-1">
        <Text variant="label" font="medium" numberOfLines={1}>
          {watchName}
        </Text>
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {caption}
        </Text>
      </View>
      <View
        className="h-2 w-2 rounded-full"
        style={{ backgroundColor: getToneColor(LINK_STATUS_STYLES[status].tone) }}
      />
      <Icon name="chevron-forward" size={18} />
    </Pressable>
  );
}
