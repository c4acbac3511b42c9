import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Chip } from '../../components/Chip';
import type { AreaGroup } from './areaGroups';

interface AreaChipsProps {
  groups: AreaGroup[];
  selectedIds: ReadonlySet<string>;
  onChange: (entityIds: string[], isSelected: boolean) => void;
}

export function AreaChips({ groups, selectedIds, onChange }: AreaChipsProps): ReactElement | null {
  const { t } = useTranslation();
  if (groups.length === 0) return null;

  const allAreas: AreaGroup = {
    areaId: '',
    name: t('deviceImport.allAreas'),
    entityIds: groups.flatMap((group) => group.entityIds),
  };

  return (
    <View role="group" aria-label={t('deviceImport.selectByArea')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4"
      >
        {(groups.length > 1 ? [allAreas, ...groups] : groups).map(({ areaId, name, entityIds }) => {
          const isSelected = entityIds.every((entityId) => selectedIds.has(entityId));
          return (
            <Chip
              key={areaId}
              role="checkbox"
              label={name}
              icon={isSelected ? 'checkmark' : 'add'}
              isSelected={isSelected}
              onPress={() => onChange(entityIds, !isSelected)}
            />
          );
        })}
      </ScrollView>
    </View>
  );
}
