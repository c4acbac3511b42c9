import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BackButton } from './BackButton';
import { IconButton } from './IconButton';
import { ScreenFrame } from './ScreenFrame';
import { ScreenScrollView } from './ScreenScrollView';
import { Text } from './Text';
import { useIsShortWindow } from './useIsShortWindow';

/** Keeps most titles on one line in a short window. */
const COMPACT_TITLE_STYLE = { fontSize: 27, lineHeight: 33 };

interface SetupScreenProps {
  /** Starts at 1. */
  stepNumber: number;
  stepCount: number;
  /** Ends the step line: "3 of 3 · Result". */
  stepLabel: string;
  title: string;
  description?: string;
  /** Replaces the back button with a close button. */
  onClose?: () => void;
  /** Large buttons that stay visible below the content and above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** One step of a guided flow. */
export function SetupScreen({
  stepNumber,
  stepCount,
  stepLabel,
  title,
  description,
  onClose,
  footer,
  children,
}: SetupScreenProps): ReactElement {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  return (
    <ScreenFrame footer={footer}>
      <View className="h-14 flex-row items-center pl-1 pr-4">
        {onClose ? (
          <IconButton icon="close" label={t('common.close')} variant="plain" onPress={onClose} />
        ) : (
          <BackButton />
        )}
        <View className="flex-1 flex-row gap-2">
          {Array.from({ length: stepCount }, (_, index) => (
            <View
              key={index}
              className={`h-1 flex-1 rounded-full ${index < stepNumber ? 'bg-primary' : 'bg-outline'}`}
            />
          ))}
        </View>
      </View>
      <ScreenScrollView>
        <View aria-live="polite" collapsable={false} className="gap-2 py-3">
          <Text variant="overline" font="mono" tone="primary">
            {`${t('common.stepProgress', { stepNumber, stepCount })} · ${stepLabel}`}
          </Text>
          <Text role="heading" variant="display" style={isShortWindow && COMPACT_TITLE_STYLE}>
            {title}
          </Text>
          {description ? <Text tone="muted">{description}</Text> : null}
        </View>
        {children}
      </ScreenScrollView>
    </ScreenFrame>
  );
}
