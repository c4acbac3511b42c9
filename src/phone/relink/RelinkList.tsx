import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DeviceIcon } from '../../components/DeviceIcon';
import { NavigationRow } from '../../components/NavigationRow';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import type { RelinkProposal } from '../../core/hub/relinkProposals';
import type { Device } from '../../core/model/device';
import { useTheme } from '../../theme/ThemeProvider';
import { SCREEN_GUTTER } from '../../theme/tokens';
import { DeleteUnmatchedButton } from './DeleteUnmatchedButton';

type SectionName = 'matched' | 'unmatched';

function createSection(
  sectionName: SectionName,
  proposals: RelinkProposal[],
): (SectionName | RelinkProposal)[] {
  return proposals.length > 0 ? [sectionName, ...proposals] : [];
}

interface RelinkListProps {
  proposals: RelinkProposal[];
  onDevicePress: (device: Device) => void;
}

export function RelinkList({ proposals, onDevicePress }: RelinkListProps): ReactElement {
  const { t } = useTranslation();
  const matched = proposals.filter(({ entity }) => entity !== null);
  const unmatched = proposals.filter(({ entity }) => entity === null);

  return (
    <FlashList
      data={[...createSection('matched', matched), ...createSection('unmatched', unmatched)]}
      keyExtractor={(row) => (typeof row === 'string' ? row : row.device.id)}
      getItemType={(row) => typeof row}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <SectionHeader title={t(`hub.relink.${item}`)} className="pb-2" />
        ) : (
          <RelinkRow {...item} onPress={() => onDevicePress(item.device)} />
        )
      }
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: SCREEN_GUTTER }}
      ListHeaderComponent={<Text tone="muted">{t('hub.relink.explanation')}</Text>}
      ListFooterComponent={
        <DeleteUnmatchedButton devices={unmatched.map(({ device }) => device)} />
      }
    />
  );
}

function RelinkRow({
  device,
  entity,
  onPress,
}: RelinkProposal & { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const color = useTheme().getZoneColor(device.colorIndex);
  const entityId = entity?.entityId ?? device.entityId ?? device.lastHubEntityId;
  const problem = entityId
    ? t('hub.relink.entityMissing', { entityId })
    : t('hub.relink.chooseEntity');

  return (
    <View className="pb-2">
      <NavigationRow
        icon={
          <DeviceIcon
            entityId={entityId}
            domain={device.domain}
            deviceClass={device.deviceClass}
            color={color}
          />
        }
        title={device.name}
        caption={entity ? `→ ${entity.entityId}` : problem}
        captionFont={entity ? 'mono' : 'regular'}
        captionTone={entity ? 'success' : 'warning'}
        onPress={onPress}
      />
    </View>
  );
}
