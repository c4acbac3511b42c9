import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { JetBrainsMono_400Regular } from '@expo-google-fonts/jetbrains-mono/400Regular';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';

import { FONT_FAMILIES } from './tokens';

const FONT_ASSETS = {
  [FONT_FAMILIES.regular]: Inter_400Regular,
  [FONT_FAMILIES.medium]: Inter_500Medium,
  [FONT_FAMILIES.semibold]: Inter_600SemiBold,
  [FONT_FAMILIES.bold]: Inter_700Bold,
  [FONT_FAMILIES.mono]: JetBrainsMono_400Regular,
  ...Ionicons.font,
};

/** Returns true once loading has ended. After a load error, text uses the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, loadError] = useFonts(FONT_ASSETS);
  return isLoaded || loadError !== null;
}
