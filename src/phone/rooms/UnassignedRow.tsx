import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import type { Device } from '../../core/model/device';
import { DeviceRowContent } from './DeviceRowContent';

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
        <DeviceRowContent device={device} />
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
