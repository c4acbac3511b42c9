import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '../../theme/ThemeProvider';
import { WriteRetryProvider } from '../common/WriteRetryProvider';
import { useStorageStore } from '../runtime/PhoneRuntimeContext';
import { UnreadableStorageScreen } from './UnreadableStorageScreen';

export function RootLayout(): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const hasUnreadableData = useStorageStore(({ problems }) => problems.length > 0);

  return (
    <WriteRetryProvider>
      {hasUnreadableData ? (
        <UnreadableStorageScreen />
      ) : (
        <Stack
          screenOptions={{
            headerShown: false,
            animation: isMotionReduced ? 'none' : 'default',
            contentStyle: { backgroundColor: colors.background },
          }}
        />
      )}
    </WriteRetryProvider>
  );
}
