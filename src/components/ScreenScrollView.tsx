import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { useHeaderDivider } from './useHeaderDivider';

/** Scrolling screen content with the 16 dp gutter and an 8 dp gap between children. */
export function ScreenScrollView({ children }: { children: ReactNode }): ReactElement {
  const { dividerClassName, onScroll } = useHeaderDivider();
  return (
    <ScrollView
      className={`flex-1 ${dividerClassName}`}
      onScroll={onScroll}
      scrollEventThrottle={16}
      contentContainerClassName="grow gap-2 px-4 pb-4"
      keyboardShouldPersistTaps="handled"
      // Lets a hardware keyboard scroll content that has no control of its own.
      tabIndex={0}
    >
      {children}
    </ScrollView>
  );
}
