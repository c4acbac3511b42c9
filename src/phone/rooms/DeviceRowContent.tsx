import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeviceIcon } from '../../components/DeviceIcon';
import { RowContent } from '../../components/RowContent';
import type { Device } from '../../core/model/device';

export function DeviceRowContent({ device }: { device: Device }): ReactElement {
  const { t } = useTranslation();
  const { name, entityId, domain, deviceClass } = device;
  return (
    <RowContent
      icon={
        <DeviceIcon entityId={entityId} domain={domain} deviceClass={deviceClass} tone="primary" />
      }
      title={name}
      caption={entityId ?? t('devices.status.noEntity')}
      captionFont={entityId === null ? 'regular' : 'mono'}
    />
  );
}
