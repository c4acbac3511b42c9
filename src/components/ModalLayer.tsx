import type { ReactElement, ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import { ThemeProvider, useTheme } from '../theme/ThemeProvider';

interface ModalLayerProps {
  /** The accessible name of the dialog. */
  label: string;
  /** Called for Android back and for a press on the scrim. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * A native window above the app. Unlike a portal it keeps React context, receives Android back
 * first and confines TalkBack. A separate window needs its own gesture root and CSS variables.
 */
export function ModalLayer({ label, onClose, children }: ModalLayerProps): ReactElement {
  const { scheme } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={() => onClose()}
    >
      <GestureHandlerRootView>
        <ThemeProvider scheme={scheme}>
          <View
            className="absolute inset-0 bg-scrim"
            onStartShouldSetResponder={() => true}
            onResponderRelease={() => onClose()}
          />
          {children}
        </ThemeProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}
