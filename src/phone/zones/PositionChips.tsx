import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../../components/Chip';
import type { PositionSelection } from './useSelectedPosition';

/** Renders nothing for a room that has only its default position. */
export function PositionChips({
  positions,
  positionId,
  selectPosition,
}: PositionSelection): ReactElement | null {
  const { t } = useTranslation();
  if (positions.length === 0) return null;

  const defaultPosition = { id: null, name: t('rooms.positions.defaultName') };
  return (
    <View
      role="radiogroup"
      aria-label={t('rooms.positions.label')}
      className="-my-1 flex-row flex-wrap gap-x-2"
    >
      {[defaultPosition, ...positions].map(({ id, name }) => (
        <Chip
          key={String(id)}
          label={name}
          icon="location-outline"
          isSelected={id === positionId}
          onPress={() => selectPosition(id)}
        />
      ))}
    </View>
  );
}
