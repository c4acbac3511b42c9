import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { TrainGestureScreen } from '../../phone/training/TrainGestureScreen';

export default function TrainGestureRoute(): ReactElement {
  const { kind } = useLocalSearchParams<{ kind: string }>();
  return <TrainGestureScreen kindName={kind} />;
}
