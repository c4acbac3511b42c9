import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EditorScreen } from '../../components/EditorScreen';
import { addRoom, createEmptyRoom, deleteRoom, renameRoom } from '../../core/home/roomEdits';
import type { Room } from '../../core/model/room';
import { parseName } from '../../core/text/names';
import { DeleteButton } from '../common/DeleteButton';
import { NameField } from '../common/NameField';
import { NotFoundScreen } from '../common/NotFoundScreen';
import { SaveFooter } from '../homeDraft/SaveFooter';
import { useDraftNavigation } from '../homeDraft/useDraftNavigation';
import { useHomeDraft, type HomeDraft } from '../homeDraft/useHomeDraft';
import { useHomeStore, usePhoneRuntime } from '../runtime/PhoneRuntimeContext';
import { RoomForm } from './RoomForm';

export function RoomEditorScreen({ roomId }: { roomId: string }): ReactElement {
  const draft = useHomeDraft();
  const room = draft.home.rooms.find(({ id }) => id === roomId);
  if (!room) return <NotFoundScreen subject="room" />;
  return <RoomEditor draft={draft} room={room} isNew={false} />;
}

export function NewRoomScreen(): ReactElement {
  const { services } = usePhoneRuntime();
  const rooms = useHomeStore((state) => state.home.rooms);
  const [emptyRoom] = useState(() => createEmptyRoom(rooms, '', services));
  const draft = useHomeDraft((home) => addRoom(home, emptyRoom));
  const room = draft.home.rooms.find(({ id }) => id === emptyRoom.id);
  if (!room) return <NotFoundScreen subject="room" />;
  return <RoomEditor draft={draft} room={room} isNew />;
}

interface RoomEditorProps {
  draft: HomeDraft;
  /** The room in draft.home. Its name is the unparsed text of the name field. */
  room: Room;
  isNew: boolean;
}

function RoomEditor({ draft, room, isNew }: RoomEditorProps): ReactElement {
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
