import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NewDeviceScreen } from '../../phone/devices/DeviceEditorScreen';

export default function NewDeviceRoute(): ReactElement {
  const { roomId } = useLocalSearchParams<{ roomId?: string }>();
  return <NewDeviceScreen roomId={roomId ?? null} />;
}
