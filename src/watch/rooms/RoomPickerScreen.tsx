import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import type { PointingLocation } from '../../core/live/pointingLocation';
import type { Home } from '../../core/model/home';
import type { Room } from '../../core/model/room';
import type { SensorAvailability } from '../../core/sensors/samples';
import { useFormatters } from '../../i18n/useFormatters';
import { WatchList } from '../components/WatchList';
import { WatchListItem } from '../components/WatchListItem';
import { usePreferencesStore } from '../runtime/WatchRuntimeContext';
import { RoomOptions } from './RoomOptions';

interface RoomPickerScreenProps {
  home: Home;
  location: PointingLocation;
  sensorAvailability: SensorAvailability;
  onRealign: () => void;
  onSwitchWrist: () => void;
  onClose: () => void;
}

export function RoomPickerScreen({
  home,
  location,
  sensorAvailability,
  onRealign,
  onSwitchWrist,
  onClose,
}: RoomPickerScreenProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const updatePreferences = usePreferencesStore((state) => state.updatePreferences);
  const hasCompass = sensorAvailability === 'all';

  function renderRoom({ id: roomId, name }: Room): ReactElement {
    const count = home.devices.filter((device) => device.roomId === roomId).length;
    const positions = home.positions.filter((position) => position.roomId === roomId);
    const isSelected = roomId === location.room.id;

    function selectRoom(): void {
      if (!isSelected) updatePreferences({ roomId, positionId: null });
      // A newly selected room with positions stays open, so that one of them can be chosen.
      if (isSelected || positions.length === 0 || !hasCompass) onClose();
    }

    function selectPosition(positionId: string | null): void {
      updatePreferences({ roomId, positionId });
      onClose();
    }

    return (
      <>
        <WatchListItem
          label={name}
          aria-label={t('watch.rooms.deviceCount', { name, count })}
          count={formatNumber(count)}
          isSelected={isSelected}
          onPress={selectRoom}
        />
        {isSelected && hasCompass ? (
          <RoomOptions
            location={location}
            positions={positions}
            onSelectPosition={selectPosition}
            onRealign={onRealign}
          />
        ) : null}
      </>
    );
  }

  return (
    <WatchList
      title={t('watch.rooms.title')}
      items={home.rooms}
      renderItem={renderRoom}
      onBack={onClose}
      footer={
        sensorAvailability === 'none' ? null : (
          <WatchListItem
            label={t('watch.rooms.switchWrist')}
            icon={<Icon name="swap-horizontal" size={16} tone="primary" />}
            onPress={onSwitchWrist}
          />
        )
      }
    />
  );
}
