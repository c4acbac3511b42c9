import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { Tone } from '../../theme/tokens';

interface TrainingTileProps {
  icon: ReactElement;
  title: string;
  caption: string;
  captionTone?: Tone;
  /** Replaces the chevron. */
  trailing?: ReactElement;
  onPress: () => void;
}

/** A card that takes half the width of a wrapping `flex-row` parent. */
export function TrainingTile({
  icon,
  title,
  caption,
  captionTone = 'muted',
  trailing,
  onPress,
}: TrainingTileProps): ReactElement {
  // The column is reversed so that the accessible name starts with the title.
  return (
    <Card
      onPress={onPress}
      isPadded={false}
      className="grow basis-2/5 flex-col-reverse justify-end gap-3 p-3.5"
    >
      <View>
        <Text font="medium">{title}</Text>
        <Text variant="caption" tone={captionTone}>
          {caption}
        </Text>
      </View>
      <View className="flex-row items-start justify-between">
        {icon}
        {trailing ?? <Icon name="chevron-forward" size={18} tone="subtle" />}
      </View>
    </Card>
  );
}
