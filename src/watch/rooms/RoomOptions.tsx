import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import type { PointingLocation } from '../../core/live/pointingLocation';
import type { Position } from '../../core/model/room';
import { WatchListItem } from '../components/WatchListItem';

interface RoomOptionsProps {
  location: PointingLocation;
  /** The room's positions besides the default one. */
  positions: Position[];
  onSelectPosition: (positionId: string | null) => void;
  onRealign: () => void;
}

/** The rows under the current room: its positions, and Re-align once a reference is set. */
export function RoomOptions({
  location: { room, position },
  positions,
  onSelectPosition,
  onRealign,
}: RoomOptionsProps): ReactElement {
  const { t } = useTranslation();
  const defaultPosition = { id: null, name: t('watch.rooms.defaultPosition') };
  const options = positions.length > 0 ? [defaultPosition, ...positions] : [];

  return (
    <>
      {options.map(({ id, name }) => (
        <WatchListItem
          key={id ?? room.id}
          isNested
          label={name}
          icon={<Icon name="location-outline" size={16} />}
          isSelected={id === (position?.id ?? null)}
          onPress={() => onSelectPosition(id)}
        />
      ))}
      {(position ?? room).referenceHeadingDeg === null ? null : (
        <WatchListItem
          isNested
          label={t('watch.realign.title')}
          icon={<Icon name="compass-outline" size={16} tone="primary" />}
          onPress={onRealign}
        />
      )}
    </>
  );
}
