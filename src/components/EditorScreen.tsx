import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { BackButton } from './BackButton';
import { ScreenFrame } from './ScreenFrame';
import { ScreenScrollView } from './ScreenScrollView';
import { Text } from './Text';

interface EditorScreenProps {
  title: string;
  /** A string, or inline content such as a mono caption Text. */
  subtitle?: ReactNode;
  /** IconButtons or a Badge at the end of the header. */
  actions?: ReactNode;
  /** Large buttons that stay visible below the content and above the keyboard. */
  footer?: ReactNode;
  /** False gives children the remaining height without padding, for a FlashList. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** A pushed screen with a compact header. */
export function EditorScreen({
  title,
  subtitle,
  actions,
  footer,
  isScrollable = true,
  children,
}: EditorScreenProps): ReactElement {
  return (
    <ScreenFrame footer={footer}>
      <View className="min-h-16 flex-row items-center py-2 pl-1 pr-3">
        <BackButton />
        <View className="flex-1 pr-2">
          <Text role="heading" variant="title" numberOfLines={1}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" tone="muted" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions}
      </View>
      {isScrollable ? (
        <ScreenScrollView>{children}</ScreenScrollView>
      ) : (
        <View className="flex-1">{children}</View>
      )}
    </ScreenFrame>
  );
}
