import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';

import { useAppFonts } from '../theme/fonts';
import { routeContext } from './routeContext';
import type { PhoneRuntime } from './runtime/createPhoneRuntime';
import { PhoneRuntimeContext } from './runtime/PhoneRuntimeContext';
import { PhoneProviders } from './shell/PhoneProviders';

void SplashScreen.preventAutoHideAsync();

export function PhoneApp({ runtime }: { runtime: PhoneRuntime }): ReactElement | null {
  const areFontsReady = useAppFonts();

  useEffect(() => {
    if (areFontsReady) SplashScreen.hide();
  }, [areFontsReady]);

  if (!areFontsReady) return null;

  return (
    <PhoneRuntimeContext value={runtime}>
      <PhoneProviders>
        <ExpoRoot context={routeContext} />
      </PhoneProviders>
    </PhoneRuntimeContext>
  );
}
