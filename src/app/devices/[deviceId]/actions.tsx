import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ActionMappingScreen } from '../../../phone/mappings/ActionMappingScreen';

export default function ActionMappingRoute(): ReactElement {
  const { deviceId } = useLocalSearchParams<{ deviceId: string }>();
  return <ActionMappingScreen deviceId={deviceId} />;
}
