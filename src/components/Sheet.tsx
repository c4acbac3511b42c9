import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LONG_TIMING } from '../theme/motion';
import { useTheme } from '../theme/ThemeProvider';
import { BottomFade } from './BottomFade';
import { IconButton } from './IconButton';
import { ModalLayer } from './ModalLayer';
import { Text } from './Text';
import { useBottomInset } from './useBottomInset';

const HANDLE_HEIGHT = 24;
const MIN_TOP_MARGIN = 16;

export interface SheetProps {
  /** The content is unmounted while the sheet is closed, so its state resets. */
  isOpen: boolean;
  title: string;
  subtitle?: string;
  /** Called for the close button, the scrim, a drag on the handle and Android back. */
  onClose: () => void;
  /** Buttons that stay visible below the content and above the keyboard. */
  footer?: ReactNode;
  /** Takes the full height without scrolling or padding, for content that is a FlashList. */
  isFullHeight?: boolean;
  children: ReactNode;
}

/** A bottom sheet as tall as its content, which scrolls when it exceeds the screen. */
export function Sheet({ isOpen, ...panelProps }: SheetProps): ReactElement | null {
  if (!isOpen) return null;

  return (
    <ModalLayer label={panelProps.title} onClose={panelProps.onClose}>
      <SheetPanel {...panelProps} />
    </ModalLayer>
  );
}

function SheetPanel({
  title,
  subtitle,
  onClose,
  footer,
  isFullHeight = false,
  children,
}: Omit<SheetProps, 'isOpen'>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const sheetRef = useRef<BottomSheet>(null);
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const maxHeight = useWindowDimensions().height - insets.top - MIN_TOP_MARGIN - HANDLE_HEIGHT;

  function handleDragClose(): void {
    onClose();
    // The parent can keep the sheet open, for example to confirm discarding a draft.
    sheetRef.current?.expand();
  }

  return (
    <BottomSheet
      ref={sheetRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      animationConfigs={LONG_TIMING}
      enablePanDownToClose
      enableOverDrag={false}
      overDragResistanceFactor={0}
      enableContentPanningGesture={false}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onClose={handleDragClose}
    >
      <BottomSheetView>
        <View
          style={{
            maxHeight,
            height: isFullHeight ? maxHeight : undefined,
            paddingBottom: bottomInset,
          }}
        >
          <View className="flex-row items-center gap-2 pb-2 pl-4 pr-1">
            <View className="flex-1">
              <Text role="heading" variant="title" numberOfLines={2}>
                {title}
              </Text>
              {subtitle ? (
                <Text variant="label" tone="muted">
                  {subtitle}
                </Text>
              ) : null}
            </View>
            <IconButton icon="close" label={t('common.close')} variant="plain" onPress={onClose} />
          </View>
          {isFullHeight ? (
            <View className="flex-1">{children}</View>
          ) : (
            <ScrollView
              className="grow-0"
              contentContainerClassName="gap-2 px-4 pb-4"
              keyboardShouldPersistTaps="handled"
            >
              {children}
            </ScrollView>
          )}
          {footer ? <BottomFade color={colors.surfaceModal} /> : null}
          {footer ? <View className="gap-2 px-4 pb-3 pt-1">{footer}</View> : null}
        </View>
      </BottomSheetView>
    </BottomSheet>
  );
}

function SheetBackground(): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      className="absolute -inset-x-px inset-y-0 rounded-t-sheet border border-b-0 border-outline-strong"
      style={{ backgroundColor: colors.surfaceModal }}
    />
  );
}

function SheetHandle(): ReactElement {
  return (
    <View className="items-center justify-center" style={{ height: HANDLE_HEIGHT }}>
      <View className="h-1 w-9 rounded-full bg-outline-strong" />
    </View>
  );
}
