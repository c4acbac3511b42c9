import type { ReactElement } from 'react';
import { Pressable, View, type ViewProps } from 'react-native';

export const CARD_CLASS_NAME = 'rounded-lg border border-outline bg-card-fill';

interface CardProps extends ViewProps {
  /** Makes the card one button, which must not contain another control. */
  onPress?: () => void;
  /** False removes the 16 dp padding, so that className can set another. */
  isPadded?: boolean;
}

export function Card({
  onPress,
  isPadded = true,
  className = '',
  ...viewProps
}: CardProps): ReactElement {
  const cardClassName = `${CARD_CLASS_NAME} ${isPadded ? 'p-4' : ''} ${className}`;
  if (!onPress) return <View className={cardClassName} {...viewProps} />;

  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`${cardClassName} active:opacity-pressed`}
      {...viewProps}
    />
  );
}
