import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NavigationRow } from '../../components/NavigationRow';
import { moveDevice, updateDevice } from '../../core/home/deviceEdits';
import type { Device } from '../../core/model/device';
import { NameField } from '../common/NameField';
import type { HomeDraft } from '../homeDraft/useHomeDraft';
import { RoomPickerSheet } from '../rooms/RoomPickerSheet';
import { EntityRow } from './EntityRow';

interface IdentitySectionProps {
  draft: HomeDraft;
  device: Device;
  roomName: string;
  hasSubmitted: boolean;
  isEntityInvalid: boolean;
}

/** The name, entity and room of device. */
export function IdentitySection({
  draft,
  device,
  roomName,
  hasSubmitted,
  isEntityInvalid,
}: IdentitySectionProps): ReactElement {
  const { t } = useTranslation();
  const [isRoomPickerOpen, setIsRoomPickerOpen] = useState(false);

  return (
    <>
      <NameField
        value={device.name}
        placeholder={t('devices.namePlaceholder')}
        hint={t('devices.nameHint')}
        hasSubmitted={hasSubmitted}
        onChangeText={(name) => draft.applyEdit((home) => updateDevice(home, device.id, { name }))}
      />
      <EntityRow draft={draft} device={device} isInvalid={hasSubmitted && isEntityInvalid} />
      <NavigationRow
        icon="home-outline"
        title={t('devices.room.label')}
        caption={roomName}
        captionTone={device.roomId === null ? 'warning' : 'muted'}
        onPress={() => setIsRoomPickerOpen(true)}
      />
      {isRoomPickerOpen && (
        <RoomPickerSheet
          deviceName={device.name}
          roomId={device.roomId}
          onSelect={(roomId) => draft.applyEdit((home) => moveDevice(home, device.id, roomId))}
          onClose={() => setIsRoomPickerOpen(false)}
        />
      )}
    </>
  );
}
