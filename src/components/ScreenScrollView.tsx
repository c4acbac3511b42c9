import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

/** Scrolling screen content with the 16 dp gutter and an 8 dp gap between children. */
export function ScreenScrollView({ children }: { children: ReactNode }): ReactElement {
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <ScrollView
      className={`flex-1 border-t ${isScrolled ? 'border-outline' : 'border-background'}`}
      onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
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
