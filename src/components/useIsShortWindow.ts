import { useWindowDimensions } from 'react-native';

const MIN_TALL_WINDOW_HEIGHT = 720;

export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT;
}
