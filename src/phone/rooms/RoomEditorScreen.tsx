import { useState, type ReactElement } from 'react';

import { addRoom, createEmptyRoom } from '../../core/home/roomEdits';
import { NotFoundScreen } from '../common/NotFoundScreen';
import { useHomeDraft } from '../homeDraft/useHomeDraft';
import { useHomeStore, usePhoneRuntime } from '../runtime/PhoneRuntimeContext';
import { RoomEditor } from './RoomEditor';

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
