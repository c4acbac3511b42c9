import { useWindowDimensions } from 'react-native';

/** Returns the diameter of the round screen, in dp. */
export function useFaceSize(): number {
  const { width, height } = useWindowDimensions();
  return Math.min(width, height);
}
