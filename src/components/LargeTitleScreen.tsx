import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { LargeTitleHeader, LargeTitleSpacer, type LargeTitleProps } from './LargeTitleHeader';
import { ScreenFrame } from './ScreenFrame';
import { useLargeTitleScroll } from './useLargeTitleScroll';

interface LargeTitleScreenProps extends LargeTitleProps {
  children: ReactNode;
}

/** A scrolling screen with a collapsing title and an 8 dp gap between children. */
export function LargeTitleScreen({
  subtitle,
  children,
  ...headerProps
}: LargeTitleScreenProps): ReactElement {
  const { scrollOffset, handleScroll, contentPadding } = useLargeTitleScroll();
  return (
    <ScreenFrame>
      <LargeTitleHeader {...headerProps} scrollOffset={scrollOffset} />
      <Animated.ScrollView
        onScroll={handleScroll}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        contentContainerStyle={{ flexGrow: 1, ...contentPadding }}
      >
        <View className="grow gap-2">
          <LargeTitleSpacer subtitle={subtitle} />
          {children}
        </View>
      </Animated.ScrollView>
    </ScreenFrame>
  );
}
