import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Handles the back key that some watches have. With a null onBack, the key closes the app. */
export function useBackKey(onBack: (() => void) | null): void {
  const handleBackPress = useEffectEvent(() => {
    onBack?.();
    return onBack !== null;
  });

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);
}
