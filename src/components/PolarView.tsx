import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { getPoint } from './polarGeometry';

interface PolarViewProps {
  headingDeg: number;
  radius: number;
  children: ReactNode;
}

/** Offsets children by radius toward headingDeg. The parent centers its children. */
export function PolarView({ headingDeg, radius, children }: PolarViewProps): ReactElement {
  const { x, y } = getPoint(headingDeg, radius);
  return (
    <View className="absolute" style={{ transform: [{ translateX: x }, { translateY: y }] }}>
      {children}
    </View>
  );
}
