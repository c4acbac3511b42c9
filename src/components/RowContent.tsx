import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '../theme/tokens';
import { IconTile, type IconTileProps } from './IconTile';
import { Text } from './Text';

export interface RowContentProps {
  icon?: IconTileProps['icon'];
  title: string;
  /** A Badge beside the title, which leaves the caption the full width. */
  titleBadge?: ReactNode;
  /** Colors the title and the icon: `error` marks a destructive row. */
  tone?: Tone;
  caption?: string;
  captionTone?: Tone;
  captionFont?: 'regular' | 'mono';
}

/** The icon tile, title and caption of a row. The parent is a `flex-row` with a gap. */
export function RowContent({
  icon,
  title,
  titleBadge,
  tone,
  caption,
  captionTone = 'muted',
  captionFont,
}: RowContentProps): ReactElement {
  return (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <Text font="medium" tone={tone} className="shrink">
            {title}
          </Text>
          {titleBadge}
        </View>
        {caption ? (
          <Text
            variant="caption"
            font={captionFont}
            tone={captionTone}
            numberOfLines={captionFont === 'mono' ? 1 : undefined}
          >
            {caption}
          </Text>
        ) : null}
      </View>
    </>
  );
}
