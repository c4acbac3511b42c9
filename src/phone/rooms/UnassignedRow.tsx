import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DeviceIcon } from '../../components/DeviceIcon';
import { RowContent } from '../../components/RowContent';
import type { Device } from '../../core/model/device';

interface UnassignedRowProps {
  device: Device;
  onAssign?: () => void;
}

export function UnassignedRow({ device, onAssign }: UnassignedRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card isPadded={false} className="mb-2 flex-row items-center pr-2.5">
      <Pressable
        role="button"
        aria-label={device.name}
        onPress={() => router.navigate(`/devices/${device.id}`)}
        className="flex-1 flex-row items-center gap-3 py-3 pl-3.5 pr-2 active:opacity-pressed"
      >
        <RowContent
          icon={
            <DeviceIcon
              entityId={device.entityId}
              domain={device.domain}
              deviceClass={device.deviceClass}
              tone="primary"
            />
          }
          title={device.name}
          caption={device.entityId ?? t('devices.status.noEntity')}
          captionFont={device.entityId === null ? 'regular' : 'mono'}
        />
      </Pressable>
      {onAssign && (
        <Button
          label={t('rooms.unassigned.assign')}
          aria-label={t('rooms.unassigned.assignDevice', { name: device.name })}
          variant="accent"
          size="small"
          onPress={onAssign}
        />
      )}
    </Card>
  );
}
