import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import type { Device } from '../../core/model/device';
import { ZoneRowContent } from '../zones/ZoneRowContent';

interface ReviewRowProps {
  device: Device;
  roomDevices: readonly Device[];
  onRedo: () => void;
}

export function ReviewRow({ device, roomDevices, onRedo }: ReviewRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card isPadded={false} className="flex-row items-center gap-3 py-2 pl-3.5 pr-2.5">
      <ZoneRowContent device={device} roomDevices={roomDevices} />
      <Button
        label={t('directions.step.redo')}
        aria-label={t('directions.step.redoDevice', { name: device.name })}
        variant="accent"
        size="small"
        onPress={onRedo}
      />
    </Card>
  );
}
