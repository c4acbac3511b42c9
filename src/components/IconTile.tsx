import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '../theme/tokens';
import { Icon, type IconName } from './Icon';

export interface IconTileProps {
  /** An Ionicons name, or an element such as a TriggerIcon or a DeviceIcon. */
  icon: IconName | ReactElement;
  tone?: Tone;
}

export function IconTile({ icon, tone = 'primary' }: IconTileProps): ReactElement {
  return (
    <View className="h-10 w-10 items-center justify-center rounded-md bg-surface-raised">
      {typeof icon === 'string' ? <Icon name={icon} tone={tone} /> : icon}
    </View>
  );
}
