import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DeviceIcon } from '../../components/DeviceIcon';
import { Icon } from '../../components/Icon';
import { SwipeableRow } from '../../components/SwipeableRow';
import { Text } from '../../components/Text';
import { needsDirection } from '../../core/home/guidedDirections';
import type { Device } from '../../core/model/device';
import { useTheme } from '../../theme/ThemeProvider';
import { CompassPreview } from '../compass/CompassPreview';
import type { RoomSummary } from './listRoomSummaries';

const MAX_ICON_COUNT = 6;

interface RoomCardProps extends RoomSummary {
  onDelete: () => void;
}

export function RoomCard({ room, devices, onDelete }: RoomCardProps): ReactElement {
  const { t } = useTranslation();
  const deviceCountText = t('rooms.deviceCount', { count: devices.length });
  const missingDirectionCount = devices.filter(needsDirection).length;

  return (
    <SwipeableRow
      actionLabel={t('common.delete')}
      onAction={onDelete}
      gestureTestId={`${room.id}-swipe`}
    >
      <Card isPadded={false}>
        <Pressable
          role="button"
          aria-label={`${room.name}, ${deviceCountText}`}
          accessibilityActions={[{ name: 'delete', label: t('rooms.delete.label') }]}
          onAccessibilityAction={onDelete}
          onPress={() => router.navigate(`/rooms/${room.id}`)}
          className="flex-row items-center gap-3.5 p-3.5 active:opacity-pressed"
        >
          <CompassPreview devices={devices} />
          <View className="flex-1 gap-0.5">
            <Text variant="heading" numberOfLines={2}>
              {room.name}
            </Text>
            <Text variant="caption" tone="muted">
              {deviceCountText}
            </Text>
            {devices.length > 0 && <DeviceIcons devices={devices} />}
          </View>
          <Icon name="chevron-forward" size={18} tone="subtle" />
        </Pressable>
        {missingDirectionCount > 0 && (
          <View className="flex-row items-center gap-2 border-t border-outline py-1 pl-3.5 pr-2.5">
            <Icon name="compass-outline" size={18} tone="warning" />
            <Text variant="label" tone="warning" className="flex-1">
              {t('rooms.missingDirectionCount', { count: missingDirectionCount })}
            </Text>
            <Button
              label={t('directions.start')}
              aria-label={t('directions.startForRoom', { name: room.name })}
              variant="tonal"
              size="small"
              onPress={() => router.navigate(`/rooms/${room.id}/directions`)}
            />
          </View>
        )}
      </Card>
    </SwipeableRow>
  );
}

function DeviceIcons({ devices }: { devices: Device[] }): ReactElement {
  const { colors, getZoneColor } = useTheme();
  const hiddenCount = devices.length - MAX_ICON_COUNT;
  return (
    <View className="mt-1 flex-row items-center gap-2">
      {devices.slice(0, MAX_ICON_COUNT).map((device) => (
        <DeviceIcon
          key={device.id}
          entityId={device.entityId}
          domain={device.domain}
          deviceClass={device.deviceClass}
          size={17}
          color={device.enabled ? getZoneColor(device.colorIndex) : colors.foregroundSubtle}
        />
      ))}
      {hiddenCount > 0 && (
        <Text variant="caption" font="mono" tone="muted">{`+${hiddenCount}`}</Text>
      )}
    </View>
  );
}
