import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { Device } from '../../core/model/device';
import { hasDirection } from '../../core/model/zone';
import { ZoneNumber } from './ZoneNumber';

interface CompassLegendProps {
  /** The same array as the Compass's, so that the numbers match. */
  devices: readonly Device[];
  hasReference?: boolean;
}

export function CompassLegend({ devices, hasReference = false }: CompassLegendProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap justify-center gap-x-3.5 gap-y-1.5">
      {devices.map(
        (device, index) =>
          hasDirection(device) && (
            <View key={device.id} className="max-w-full flex-row items-center gap-1.5">
              <ZoneNumber device={device} index={index} />
              <Text variant="caption" tone="muted" numberOfLines={1} className="shrink">
                {device.name}
              </Text>
            </View>
          ),
      )}
      {hasReference && (
        <View className="flex-row items-center gap-1">
          <Icon name="caret-down" size={14} tone="primary" />
          <Text variant="caption" tone="muted">
            {t('directions.compass.reference')}
          </Text>
        </View>
      )}
    </View>
  );
}
