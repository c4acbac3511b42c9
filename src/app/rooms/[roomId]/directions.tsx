import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { GuidedDirectionsScreen } from '../../../phone/directions/GuidedDirectionsScreen';

export default function DirectionsRoute(): ReactElement {
  const { roomId, positionId } = useLocalSearchParams<{ roomId: string; positionId?: string }>();
  return <GuidedDirectionsScreen roomId={roomId} positionId={positionId ?? null} />;
}
