import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EditorScreen } from '../../components/EditorScreen';
import { deleteRoom, renameRoom } from '../../core/home/roomEdits';
import type { Room } from '../../core/model/room';
import { parseName } from '../../core/text/names';
import { DeleteButton } from '../common/DeleteButton';
import { NameField } from '../common/NameField';
import { SaveFooter } from '../homeDraft/SaveFooter';
import { useDraftNavigation } from '../homeDraft/useDraftNavigation';
import type { HomeDraft } from '../homeDraft/useHomeDraft';
import { RoomForm } from './RoomForm';

interface RoomEditorProps {
  draft: HomeDraft;
  /** The room in draft.home. Its name is the unparsed text of the name field. */
  room: Room;
  isNew: boolean;
}

export function RoomEditor({ draft, room, isNew }: RoomEditorProps): ReactElement {
  const { t } = useTranslation();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const nameResult = parseName(room.name);
  const title = nameResult.ok
    ? nameResult.name
    : t(isNew ? 'rooms.editor.newTitle' : 'devices.room.label');
  const deviceCount = draft.home.devices.filter((device) => device.roomId === room.id).length;

  function saveRoom(): boolean {
    setHasSubmitted(true);
    return nameResult.ok && draft.saveEdits((home) => renameRoom(home, room.id, nameResult.name));
  }

  const { dialogs, openScreen, saveAndLeave, deleteAndLeave } = useDraftNavigation(draft, saveRoom);

  return (
    <EditorScreen
      title={title}
      subtitle={t('rooms.deviceCount', { count: deviceCount })}
      isScrollable={false}
      actions={
        !isNew && (
          <DeleteButton
            label={t('rooms.delete.label')}
            title={t('rooms.delete.title', { name: title })}
            message={t('rooms.delete.message', { count: deviceCount })}
            onConfirm={() => deleteAndLeave((home) => deleteRoom(home, room.id))}
          />
        )
      }
      footer={
        <SaveFooter
          saveErrorCode={draft.saveErrorCode}
          invalidFieldLabel={hasSubmitted && !nameResult.ok ? t('common.name') : null}
          onSave={saveAndLeave}
        />
      }
    >
      <RoomForm
        draft={draft}
        roomId={room.id}
        isNew={isNew}
        onOpenScreen={openScreen}
        nameField={
          <NameField
            value={room.name}
            placeholder={t('rooms.editor.namePlaceholder')}
            autoFocus={isNew}
            hasSubmitted={hasSubmitted}
            onChangeText={(text) => draft.applyEdit((home) => renameRoom(home, room.id, text))}
          />
        }
      />
      {dialogs}
    </EditorScreen>
  );
}
