import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DeviceEditorScreen } from '../../../phone/devices/DeviceEditorScreen';

export default function DeviceRoute(): ReactElement {
  const { deviceId, positionId } = useLocalSearchParams<{
    deviceId: string;
    positionId?: string;
  }>();
  return <DeviceEditorScreen deviceId={deviceId} positionId={positionId ?? null} />;
}
