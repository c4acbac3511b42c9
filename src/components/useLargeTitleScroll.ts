import { useContext } from 'react';
import {
  useAnimatedScrollHandler,
  useSharedValue,
  type ScrollHandlerProcessed,
  type SharedValue,
} from 'react-native-reanimated';

import { SCREEN_GUTTER } from '../theme/tokens';
import { TabOverlayHeightContext } from './ScreenFrame';

interface LargeTitleScroll {
  scrollOffset: SharedValue<number>;
  handleScroll: ScrollHandlerProcessed;
  /** Keeps the last item clear of the tab bar and the watch status bar. */
  contentPadding: { paddingHorizontal: number; paddingBottom: number };
}

export function useLargeTitleScroll(): LargeTitleScroll {
  const overlayHeight = useContext(TabOverlayHeightContext);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    scrollOffset.set(contentOffset.y);
  });
  return {
    scrollOffset,
    handleScroll,
    contentPadding: {
      paddingHorizontal: SCREEN_GUTTER,
      paddingBottom: overlayHeight + SCREEN_GUTTER,
    },
  };
}
