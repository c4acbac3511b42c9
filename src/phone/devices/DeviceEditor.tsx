import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EditorScreen } from '../../components/EditorScreen';
import { IconButton } from '../../components/IconButton';
import { NavigationRow } from '../../components/NavigationRow';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { TriggerIcon } from '../../components/TriggerIcon';
import { isSecurityDevice } from '../../core/actions/holdPolicy';
import { deleteDevice, renameDevice, updateDevice } from '../../core/home/deviceEdits';
import type { Device } from '../../core/model/device';
import { TRIGGERS } from '../../core/model/trigger';
import { parseName } from '../../core/text/names';
import { DeleteButton } from '../common/DeleteButton';
import { SaveFooter } from '../homeDraft/SaveFooter';
import { useDraftNavigation } from '../homeDraft/useDraftNavigation';
import type { HomeDraft } from '../homeDraft/useHomeDraft';
import { useHomeStore } from '../runtime/PhoneRuntimeContext';
import { findInvalidField } from './deviceValidation';
import { IdentitySection } from './IdentitySection';
import { ZoneSection } from './ZoneSection';

const FIELD_LABEL_KEYS = {
  entity: 'devices.entity.label',
  name: 'common.name',
  pitchBand: 'devices.zone.pitchMin',
} as const;

interface DeviceEditorProps {
  draft: HomeDraft;
  /** The device in draft.home. Its name is the unparsed text of the name field. */
  device: Device;
  positionId: string | null;
  isNew: boolean;
}

export function DeviceEditor({
  draft,
  device,
  positionId,
  isNew,
}: DeviceEditorProps): ReactElement {
  const { t } = useTranslation();
  const savedDevice = useHomeStore((state) =>
    state.home.devices.find(({ id }) => id === device.id),
  );
  const [hasSubmitted, setHasSubmitted] = useState(false);
  // A missing entity or room goes above the compass. The order is fixed, so fields never jump.
  const [isIdentityFirst] = useState(device.entityId === null || device.roomId === null);

  const nameResult = parseName(device.name);
  const name = nameResult.ok ? nameResult.name : t(isNew ? 'devices.newTitle' : 'devices.untitled');
  const room = draft.home.rooms.find(({ id }) => id === device.roomId);
  const roomName = room?.name ?? t('devices.room.none');
  const mappingCount = draft.home.mappings.filter(({ deviceId }) => deviceId === device.id).length;
  const invalidField = findInvalidField(draft.home, device, isNew);

  function saveDevice(): boolean {
    setHasSubmitted(true);
    if (invalidField !== null) return false;
    return draft.saveEdits((home) => renameDevice(home, savedDevice ?? device, name));
  }

  const { dialogs, openScreen, saveAndLeave, deleteAndLeave } = useDraftNavigation(
    draft,
    saveDevice,
  );

  const openActions = (): void => openScreen(`/devices/${device.id}/actions`);

  const identitySection = (
    <IdentitySection
      draft={draft}
      device={device}
      roomName={roomName}
      hasSubmitted={hasSubmitted}
      isEntityInvalid={invalidField === 'entity'}
    />
  );

  return (
    <EditorScreen
      title={name}
      subtitle={
        <>
          {`${roomName} · `}
          <Text variant="caption" font={device.entityId === null ? 'regular' : 'mono'} tone="muted">
            {device.entityId ?? t('devices.status.noEntity')}
          </Text>
        </>
      }
      actions={
        !isNew && (
          <>
            <IconButton
              icon="flash-outline"
              label={t('devices.actions.edit')}
              onPress={openActions}
            />
            <DeleteButton
              label={t('devices.delete.label')}
              title={t('devices.delete.title', { name })}
              message={t('devices.delete.message')}
              onConfirm={() => deleteAndLeave((home) => deleteDevice(home, device.id))}
            />
          </>
        )
      }
      footer={
        <SaveFooter
          saveErrorCode={draft.saveErrorCode}
          invalidFieldLabel={
            hasSubmitted && invalidField ? t(FIELD_LABEL_KEYS[invalidField]) : null
          }
          onSave={saveAndLeave}
        />
      }
    >
      {isIdentityFirst && <View className="gap-2 pt-2">{identitySection}</View>}
      <ZoneSection
        draft={draft}
        device={device}
        displayName={name}
        initialPositionId={positionId}
      />
      <NavigationRow
        icon={<TriggerIcon trigger="snap" tone="primary" />}
        title={t('devices.actions.title')}
        caption={t('devices.actions.caption', { mappingCount, triggerCount: TRIGGERS.length })}
        onPress={openActions}
      />
      <SwitchRow
        icon="finger-print-outline"
        title={t('devices.hold.title')}
        caption={t(`devices.hold.${isSecurityDevice(device) ? 'securityCaption' : 'caption'}`)}
        isOn={device.requiresHold}
        onChange={(requiresHold) =>
          draft.applyEdit((home) => updateDevice(home, device.id, { requiresHold }))
        }
      />
      {!isIdentityFirst && <View className="gap-2 pt-4">{identitySection}</View>}
      {dialogs}
    </EditorScreen>
  );
}
