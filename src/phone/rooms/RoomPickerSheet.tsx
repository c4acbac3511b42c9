import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet, type SheetOption } from '../../components/OptionSheet';
import { useHomeStore } from '../runtime/PhoneRuntimeContext';
import { listRoomSummaries } from './listRoomSummaries';

interface RoomPickerSheetProps {
  deviceName: string;
  roomId: string | null;
  onSelect: (roomId: string | null) => void;
  onClose: () => void;
}

/** Open while mounted. */
export function RoomPickerSheet({
  deviceName,
  roomId,
  onSelect,
  onClose,
}: RoomPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const home = useHomeStore((state) => state.home);
  const roomOptions = listRoomSummaries(home).map(
    ({ room, devices }): SheetOption<string | null> => ({
      value: room.id,
      icon: 'home-outline',
      label: room.name,
      caption: t('rooms.deviceCount', { count: devices.length }),
    }),
  );

  return (
    <OptionSheet
      isOpen
      title={t('devices.room.choose')}
      subtitle={deviceName}
      options={[
        ...roomOptions,
        { value: null, icon: 'cube-outline', label: t('devices.room.none') },
      ]}
      value={roomId}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
