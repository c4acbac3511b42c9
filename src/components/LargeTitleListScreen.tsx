import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { LargeTitleHeader, LargeTitleSpacer, type LargeTitleProps } from './LargeTitleHeader';
import { ScreenFrame } from './ScreenFrame';
import { useLargeTitleScroll } from './useLargeTitleScroll';

// createAnimatedComponent drops the Item type parameter; the assertion restores it.
const AnimatedFlashList = Animated.createAnimatedComponent(FlashList) as typeof FlashList;

type ListProps<Item> = Pick<
  FlashListProps<Item>,
  'data' | 'renderItem' | 'keyExtractor' | 'getItemType' | 'ListFooterComponent'
>;

interface LargeTitleListScreenProps<Item> extends LargeTitleProps, ListProps<Item> {
  /** Content between the title and the first row, with an 8 dp gap between children. */
  listHeader?: ReactNode;
}

/** LargeTitleScreen over a virtualized list. Rows get the gutter and set their own spacing. */
export function LargeTitleListScreen<Item>({
  title,
  subtitle,
  actions,
  listHeader,
  ...listProps
}: LargeTitleListScreenProps<Item>): ReactElement {
  const { scrollOffset, handleScroll, contentPadding } = useLargeTitleScroll();
  return (
    <ScreenFrame>
      <LargeTitleHeader title={title} actions={actions} scrollOffset={scrollOffset} />
      <AnimatedFlashList
        {...listProps}
        onScroll={handleScroll}
        scrollEventThrottle={16}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={contentPadding}
        ListHeaderComponent={
          <View className="gap-2 pb-2">
            <LargeTitleSpacer subtitle={subtitle} />
            {listHeader}
          </View>
        }
      />
    </ScreenFrame>
  );
}
