import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  clamp,
  interpolate,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';

import { TEXT_STYLES } from '../theme/tokens';
import { MAX_DISPLAY_FONT_SCALE, Text } from './Text';

const BAR_HEIGHT = 48;
const COLLAPSED_TITLE_SCALE = 18 / TEXT_STYLES.display.fontSize;

export interface LargeTitleProps {
  /** One line of at most about 18 characters. EditorScreen suits names that users type. */
  title: string;
  subtitle?: string;
  /** IconButtons or a Badge at the end of the bar. */
  actions?: ReactNode;
}

interface LargeTitleHeaderProps extends Omit<LargeTitleProps, 'subtitle'> {
  scrollOffset: SharedValue<number>;
}

function useTitleHeight(): number {
  const { fontScale } = useWindowDimensions();
  return TEXT_STYLES.display.lineHeight * Math.min(fontScale, MAX_DISPLAY_FONT_SCALE);
}

/** The fixed bar, and the title that shrinks into it as scrollOffset grows. */
export function LargeTitleHeader({
  title,
  actions,
  scrollOffset,
}: LargeTitleHeaderProps): ReactElement {
  const collapseDistance = (BAR_HEIGHT + useTitleHeight()) / 2;
  const titleStyle = useAnimatedStyle(() => {
    const progress = clamp(scrollOffset.get() / collapseDistance, 0, 1);
    return {
      transform: [
        { translateY: -progress * collapseDistance },
        { scale: interpolate(progress, [0, 1], [1, COLLAPSED_TITLE_SCALE]) },
      ],
    };
  });
  const dividerStyle = useAnimatedStyle(() => ({
    opacity: clamp(scrollOffset.get() / collapseDistance - 1, 0, 1),
  }));

  return (
    <>
      <View className="pointer-events-none absolute inset-x-4 z-10" style={{ top: BAR_HEIGHT }}>
        <Animated.View style={[{ transformOrigin: 'left center' }, titleStyle]}>
          <Text role="heading" variant="display" numberOfLines={1} adjustsFontSizeToFit>
            {title}
          </Text>
        </Animated.View>
      </View>
      <View className="flex-row items-center justify-end pr-3" style={{ height: BAR_HEIGHT }}>
        {actions}
      </View>
      <Animated.View style={dividerStyle}>
        <View className="h-px bg-outline" />
      </Animated.View>
    </>
  );
}

/** The first item of the scrolling content: space for the expanded title, then the subtitle. */
export function LargeTitleSpacer({ subtitle }: Pick<LargeTitleProps, 'subtitle'>): ReactElement {
  const titleHeight = useTitleHeight();
  return (
    <View className="pb-2" style={{ paddingTop: titleHeight }}>
      {subtitle ? (
        <Text variant="label" tone="muted">
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}
