import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { Beam } from '../common/Beam';

export function AppLogo(): ReactElement {
  return (
    <View aria-hidden className="rounded-sheet border border-outline bg-surface-raised">
      <Svg width={84} height={84} viewBox="-24 -60 84 84">
        <Beam headingDeg={45} sweepDeg={48} radius={44} dotRadius={5} />
      </Svg>
    </View>
  );
}
