import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { DeviceIcon } from '../../components/DeviceIcon';
import { Icon } from '../../components/Icon';
import { RowContent } from '../../components/RowContent';
import { summarizeEntity } from '../../core/actions/summarizeEntity';
import { DEMO_TEMPERATURE_UNIT } from '../../core/demo/demoTemperatureUnit';
import { isEntityActive } from '../../core/hub/entityAttributes';
import type { Device } from '../../core/model/device';
import { hasDirection } from '../../core/model/zone';
import { useActionText } from '../../i18n/useActionText';
import { useTheme } from '../../theme/ThemeProvider';
import { useEntityStore } from '../runtime/PhoneRuntimeContext';

interface DemoDeviceRowProps {
  device: Device;
  isEngaged: boolean;
  onPress: () => void;
}

/** A device with its simulated state. */
export function DemoDeviceRow({ device, isEngaged, onPress }: DemoDeviceRowProps): ReactElement {
  const { t } = useTranslation();
  const { getZoneColor } = useTheme();
  const { formatActionMessage, formatEntitySummary } = useActionText();
  const entity = useEntityStore((state) => state.entitiesById.get(device.entityId ?? ''));
  const color = getZoneColor(device.colorIndex);
  const stateText = entity
    ? formatEntitySummary(summarizeEntity(entity, DEMO_TEMPERATURE_UNIT))
    : formatActionMessage({ code: 'entity_unlinked' });
  const isActive = entity !== undefined && isEntityActive(entity);

  return (
    <Card
      isPadded={false}
      onPress={onPress}
      className="min-h-16 flex-row items-center gap-3 px-3.5 py-3"
      style={isEngaged ? { borderColor: color } : undefined}
    >
      <RowContent
        icon={
          <DeviceIcon
            entityId={device.entityId}
            domain={device.domain}
            deviceClass={device.deviceClass}
            color={color}
            isFilled={isActive}
          />
        }
        title={device.name}
        caption={hasDirection(device) ? stateText : t('live.demo.needsDirection')}
        captionTone={hasDirection(device) ? 'muted' : 'warning'}
      />
      <Icon
        name={hasDirection(device) ? 'locate-outline' : 'chevron-forward'}
        tone="subtle"
        color={isEngaged ? color : undefined}
      />
    </Card>
  );
}
