import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DeviceIcon } from '../../components/DeviceIcon';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { summarizeEntity } from '../../core/actions/summarizeEntity';
import { getStringAttribute, isEntityActive } from '../../core/hub/entityAttributes';
import type { HubEntity } from '../../core/hub/hubEntity';
import { useActionText } from '../../i18n/useActionText';
import type { Tone } from '../../theme/tokens';
import { useTemperatureUnit } from './useTemperatureUnit';

function getStateTone(entity: HubEntity): Tone {
  if (entity.state === 'unavailable') return 'warning';
  return isEntityActive(entity) ? 'primary' : 'muted';
}

interface EntityRowContentProps {
  entity: HubEntity;
  areaName?: string;
}

/** The icon, name, state and ID of an entity. The parent is a `flex-row` with a gap. */
export function EntityRowContent({ entity, areaName }: EntityRowContentProps): ReactElement {
  const { formatEntitySummary } = useActionText();
  const temperatureUnit = useTemperatureUnit();
  const stateTone = getStateTone(entity);
  const isActive = isEntityActive(entity);

  return (
    <>
      <IconTile
        icon={
          <DeviceIcon
            entityId={entity.entityId}
            deviceClass={getStringAttribute(entity, 'device_class')}
            tone={stateTone}
            isFilled={isActive}
          />
        }
      />
      <View className="flex-1">
        <Text font="medium" numberOfLines={2}>
          {entity.name}
        </Text>
        <Text variant="caption" tone="muted" numberOfLines={1}>
          <Text variant="caption" tone={stateTone}>
            {formatEntitySummary(summarizeEntity(entity, temperatureUnit))}
          </Text>
          {areaName ? ` · ${areaName}` : null}
        </Text>
        <Text variant="footnote" font="mono" tone="subtle" numberOfLines={1} ellipsizeMode="middle">
          {entity.entityId}
        </Text>
      </View>
    </>
  );
}
