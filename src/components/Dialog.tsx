import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../theme/ThemeProvider';
import { Button } from './Button';
import { ModalLayer } from './ModalLayer';
import { Text } from './Text';
import { useBottomInset } from './useBottomInset';

export interface DialogProps {
  title: string;
  /** Names the action, such as "Delete room". */
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

/** A centered dialog above the keyboard. It is open while mounted. */
export function Dialog({
  title,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onCancel,
  children,
}: DialogProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();

  return (
    <ModalLayer label={title} onClose={onCancel}>
      <View
        pointerEvents="box-none"
        className="flex-1 items-center justify-center p-6"
        style={{ marginTop: insets.top, marginBottom: bottomInset }}
      >
        <View
          className="w-full max-w-sm shrink gap-4 rounded-sheet border border-outline-strong p-5"
          style={{ backgroundColor: colors.surfaceModal }}
        >
          <ScrollView
            className="grow-0"
            contentContainerClassName="gap-3"
            keyboardShouldPersistTaps="handled"
          >
            <Text role="heading" variant="title">
              {title}
            </Text>
            {children}
          </ScrollView>
          <View className="flex-row flex-wrap-reverse gap-x-2 gap-y-1">
            <Button
              label={cancelLabel ?? t('common.cancel')}
              variant="secondary"
              onPress={onCancel}
              className="max-w-full grow"
            />
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              onPress={onConfirm}
              className="max-w-full grow"
            />
          </View>
        </View>
      </View>
    </ModalLayer>
  );
}
