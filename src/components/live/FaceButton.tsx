import type { ReactElement } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';

import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

/** Text on a round face has no room to grow further; lists scroll and are not limited. */
export const MAX_FACE_FONT_SCALE = 1.15;

export interface FaceButtonProps extends Pick<
  PressableProps,
  'aria-label' | 'onPressIn' | 'onPressOut'
> {
  label: string;
  icon?: IconName;
  iconColor?: string;
  onPress: () => void;
}

/** The pill at the bottom of a round face. Its touch target is the whole bottom quarter. */
export function FaceButton({
  label,
  icon,
  iconColor,
  onPress,
  ...pressableProps
}: FaceButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="absolute inset-x-[22%] bottom-0 h-[26%] min-h-12 items-center active:opacity-pressed"
      {...pressableProps}
    >
      <View className="h-7 min-w-[72px] max-w-full flex-row items-center justify-center gap-1 rounded-full bg-surface-selected px-2">
        {icon ? <Icon name={icon} size={13} color={iconColor} /> : null}
        <Text
          variant="caption"
          font="medium"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FACE_FONT_SCALE}
          className="shrink"
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
