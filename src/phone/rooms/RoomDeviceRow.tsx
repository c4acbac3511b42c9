import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { DeviceIcon } from '../../components/DeviceIcon';
import { Icon } from '../../components/Icon';
import type { Device } from '../../core/model/device';
import { ZoneRowContent } from '../zones/ZoneRowContent';

interface RoomDeviceRowProps {
  device: Device;
  roomDevices: readonly Device[];
  hasActions: boolean;
  onPress: () => void;
}

export function RoomDeviceRow({
  device,
  roomDevices,
  hasActions,
  onPress,
}: RoomDeviceRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card
      onPress={onPress}
      isPadded={false}
      className="mb-2 min-h-16 flex-row items-center gap-3 px-3.5 py-3"
    >
      <ZoneRowContent device={device} roomDevices={roomDevices} />
      {device.entityId === null || !hasActions ? (
        <Badge
          label={t(`devices.status.${device.entityId ? 'noActions' : 'noEntity'}`)}
          tone="warning"
        />
      ) : (
        <DeviceIcon
          entityId={device.entityId}
          domain={device.domain}
          deviceClass={device.deviceClass}
          size={18}
        />
      )}
      <Icon name="chevron-forward" size={18} tone="subtle" />
    </Card>
  );
}
