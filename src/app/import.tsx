import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DeviceImportScreen } from '../phone/deviceImport/DeviceImportScreen';

export default function DeviceImportRoute(): ReactElement {
  const { roomId, setup } = useLocalSearchParams<{ roomId?: string; setup?: string }>();
  return <DeviceImportScreen roomId={roomId} isSetupStep={setup === 'true'} />;
}
