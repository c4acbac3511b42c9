import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../../components/Icon';
import {
  FaceButton,
  MAX_FACE_FONT_SCALE,
  type FaceButtonProps,
} from '../../components/live/FaceButton';
import { Text } from '../../components/Text';
import type { Tone } from '../../theme/tokens';

interface WatchPromptProps {
  icon?: IconName;
  tone?: Tone;
  /** Displayed above the title, in place of icon. */
  children?: ReactNode;
  title: string;
  hint?: string;
  rim?: ReactElement;
  action?: FaceButtonProps;
}

/** A full-screen message that stays inside the circle: a figure, a title, a hint and one button. */
export function WatchPrompt({
  icon,
  tone = 'primary',
  children,
  title,
  hint,
  rim,
  action,
}: WatchPromptProps): ReactElement {
  return (
    <View className="flex-1">
      {rim}
      <View
        className={`absolute inset-x-[12%] top-[9%] items-center justify-center ${action ? 'bottom-[27%]' : 'bottom-[14%]'}`}
      >
        {icon ? <Icon name={icon} size={34} tone={tone} /> : children}
        <View aria-live="polite" collapsable={false} className="mt-1 gap-0.5 self-stretch">
          <Text
            role="heading"
            font="semibold"
            numberOfLines={children ? 1 : 2}
            maxFontSizeMultiplier={MAX_FACE_FONT_SCALE}
            className="text-center"
            style={{ lineHeight: 19 }}
          >
            {title}
          </Text>
          {hint ? (
            <Text
              variant="caption"
              tone="muted"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_FACE_FONT_SCALE}
              className="text-center"
            >
              {hint}
            </Text>
          ) : null}
        </View>
      </View>
      {action ? <FaceButton {...action} /> : null}
    </View>
  );
}
