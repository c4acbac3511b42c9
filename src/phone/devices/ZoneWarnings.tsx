import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { listOverlaps } from '../../core/home/zoneOverlaps';
import type { Device } from '../../core/model/device';
import { hasDirection } from '../../core/model/zone';
import { useZoneText } from '../zones/useZoneText';

interface ZoneWarningsProps {
  device: Device;
  roomDevices: readonly Device[];
}

/** Lists why pointing may not select device. None of these prevents saving. */
export function ZoneWarnings({ device, roomDevices }: ZoneWarningsProps): ReactElement {
  const { t } = useTranslation();
  const { formatOverlap } = useZoneText();
  return (
    <View aria-live="polite" collapsable={false} className="items-center">
      {!device.enabled && <WarningLine text={t('devices.zone.disabledHint')} />}
      {device.roomId === null && <WarningLine text={t('devices.room.noneHint')} />}
      {!hasDirection(device) && <WarningLine text={t('devices.status.needsDirection')} />}
      {listOverlaps(device, roomDevices).map((overlap) => (
        <WarningLine key={overlap.device.id} text={formatOverlap(device, overlap)} />
      ))}
    </View>
  );
}

function WarningLine({ text }: { text: string }): ReactElement {
  return (
    <View className="max-w-full flex-row items-center gap-1.5 pt-2">
      <Icon name="warning-outline" size={15} tone="warning" />
      <Text variant="caption" font="medium" tone="warning" className="shrink">
        {text}
      </Text>
    </View>
  );
}
