import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

interface HeaderDivider {
  dividerClassName: string;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/** A top border that is visible only while content is scrolled under the header. */
export function useHeaderDivider(): HeaderDivider {
  const [isScrolled, setIsScrolled] = useState(false);
  return {
    dividerClassName: `border-t ${isScrolled ? 'border-outline' : 'border-background'}`,
    onScroll: ({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0),
  };
}
