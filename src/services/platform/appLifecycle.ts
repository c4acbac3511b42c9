import { AppState } from 'react-native';

import type { AppLifecycle } from '../serviceTypes';

export const appLifecycle: AppLifecycle = {
  isForeground: () => AppState.currentState === 'active',
  onForegroundChange(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};
