import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { HapticsContext } from '../../components/useHaptics';
import { LanguageProvider } from '../../i18n/LanguageProvider';
import { resolveLocale } from '../../i18n/resolveLanguage';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { PALETTES } from '../../theme/tokens';
import { usePhoneRuntime, useSettingsStore } from '../runtime/PhoneRuntimeContext';

/** Applies the appearance and language settings to children and to the system bars. */
export function PhoneProviders({ children }: { children: ReactNode }): ReactElement {
  const { services } = usePhoneRuntime();
  const language = useSettingsStore((state) => state.language);
  const appearance = useSettingsStore((state) => state.settings.appearance);
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = appearance === 'system' ? systemScheme : appearance;

  useEffect(() => {
    // The window background is visible during screen transitions.
    void setBackgroundColorAsync(PALETTES[scheme].background);
  }, [scheme]);

  return (
    <GestureHandlerRootView>
      <StatusBar style={scheme === 'light' ? 'dark' : 'light'} />
      <ThemeProvider scheme={scheme}>
        <LanguageProvider
          language={language}
          locale={resolveLocale(language, services.getSystemLocales())}
        >
          <HapticsContext value={(event) => services.playHaptic(event)}>{children}</HapticsContext>
        </LanguageProvider>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
