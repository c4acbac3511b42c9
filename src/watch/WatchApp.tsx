import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { LanguageProvider } from '../i18n/LanguageProvider';
import { resolveLanguage, resolveLocale } from '../i18n/resolveLanguage';
import { useAppFonts } from '../theme/fonts';
import { ThemeProvider } from '../theme/ThemeProvider';
import type { WatchRuntime } from './runtime/createWatchRuntime';
import { WatchRuntimeContext } from './runtime/WatchRuntimeContext';
import { WatchErrorBoundary } from './shell/WatchErrorBoundary';
import { WatchScreens } from './shell/WatchScreens';

export function WatchApp({ runtime }: { runtime: WatchRuntime }): ReactElement {
  const areFontsReady = useAppFonts();
  const syncedLanguage = useStore(runtime.snapshotStore, (state) => state.snapshot?.language);
  const systemLocales = runtime.services.getSystemLocales();
  const language = syncedLanguage ?? resolveLanguage('system', systemLocales);

  return (
    <WatchRuntimeContext value={runtime}>
      <ThemeProvider scheme="watch">
        <LanguageProvider language={language} locale={resolveLocale(language, systemLocales)}>
          <View className="flex-1 bg-background">
            <WatchErrorBoundary>{areFontsReady ? <WatchScreens /> : null}</WatchErrorBoundary>
          </View>
        </LanguageProvider>
      </ThemeProvider>
    </WatchRuntimeContext>
  );
}
