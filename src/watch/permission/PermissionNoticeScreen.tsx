import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DeviceIcon } from '../../components/DeviceIcon';
import { Text } from '../../components/Text';
import type { Device } from '../../core/model/device';
import type { SensorAvailability } from '../../core/sensors/samples';
import { useTheme } from '../../theme/ThemeProvider';
import { WatchList } from '../components/WatchList';
import { WatchListItem } from '../components/WatchListItem';
import { usePreferencesStore } from '../runtime/WatchRuntimeContext';

interface PermissionNoticeScreenProps {
  sensorAvailability: Exclude<SensorAvailability, 'all'>;
  devices: Device[];
  onClose: () => void;
}

/** Explains what is off without the sensors, and lets the user choose the device to control. */
export function PermissionNoticeScreen({
  sensorAvailability,
  devices,
  onClose,
}: PermissionNoticeScreenProps): ReactElement {
  const { t } = useTranslation();
  const { getZoneColor } = useTheme();
  const chosenDeviceId = usePreferencesStore((state) => state.preferences.chosenDeviceId);
  const updatePreferences = usePreferencesStore((state) => state.updatePreferences);

  function renderDevice({
    id,
    name,
    entityId,
    domain,
    deviceClass,
    colorIndex,
  }: Device): ReactElement {
    const color = getZoneColor(colorIndex);
    return (
      <WatchListItem
        label={name}
        icon={
          <DeviceIcon
            entityId={entityId}
            domain={domain}
            deviceClass={deviceClass}
            size={16}
            color={color}
          />
        }
        isSelected={id === chosenDeviceId}
        onPress={() => {
          updatePreferences({ chosenDeviceId: id });
          onClose();
        }}
      />
    );
  }

  return (
    <WatchList
      title={t('common.back')}
      items={devices}
      renderItem={renderDevice}
      onBack={onClose}
      header={
        <View className="pb-2">
          <Text role="heading" font="semibold" tone="warning" className="text-center">
            {t(`watch.permission.${sensorAvailability}.title`)}
          </Text>
          <Text variant="caption" tone="muted" className="text-center">
            {t(`watch.permission.${sensorAvailability}.message`)}
          </Text>
        </View>
      }
    />
  );
}
