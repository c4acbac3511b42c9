import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { HapticsContext } from '../../src/components/useHaptics';
import { LanguageProvider } from '../../src/i18n/LanguageProvider';
import { ThemeProvider } from '../../src/theme/ThemeProvider';

/** Renders a design-system component in English and the dark theme, without an app runtime. */
export function renderComponent(element: ReactElement) {
  const playHaptic = jest.fn();

  function Providers({ children }: { children: ReactNode }) {
    return (
      <GestureHandlerRootView>
        <ThemeProvider scheme="dark">
          <LanguageProvider language="en">
            <HapticsContext value={playHaptic}>{children}</HapticsContext>
          </LanguageProvider>
        </ThemeProvider>
      </GestureHandlerRootView>
    );
  }

  render(element, { wrapper: Providers });
  return { playHaptic };
}
