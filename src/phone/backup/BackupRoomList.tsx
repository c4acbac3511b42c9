import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import type { Home } from '../../core/model/home';
import { listUnassignedDevices } from '../../core/model/homeQueries';

/** Each room of home with the names of its devices, then the unassigned devices. */
export function BackupRoomList({ home }: { home: Home }): ReactElement {
  const { t } = useTranslation();
  const hasUnassignedDevices = listUnassignedDevices(home).length > 0;
  const groups = hasUnassignedDevices
    ? [...home.rooms, { id: null, name: t('backup.preview.unassigned') }]
    : home.rooms;

  function formatDeviceNames(roomId: string | null): string {
    const devices = home.devices.filter((device) => device.roomId === roomId);
    return devices.map(({ name }) => name).join(', ') || t('backup.preview.noDevices');
  }

  return (
    <View className="px-1">
      {groups.map(({ id, name }, index) => (
        <View key={id ?? ''} className={`py-2.5 ${index > 0 ? 'border-t border-outline' : ''}`}>
          <Text font="medium" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="caption" tone="muted" numberOfLines={2}>
            {formatDeviceNames(id)}
          </Text>
        </View>
      ))}
    </View>
  );
}
