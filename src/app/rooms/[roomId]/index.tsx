import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RoomEditorScreen } from '../../../phone/rooms/RoomEditorScreen';

export default function RoomRoute(): ReactElement {
  const { roomId } = useLocalSearchParams<{ roomId: string }>();
  return <RoomEditorScreen roomId={roomId} />;
}
