import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { useTheme } from '../theme/ThemeProvider';
import type { Tone } from '../theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

export interface IconStyleProps {
  size?: number;
  tone?: Tone;
  /** Overrides tone, for zone colors. */
  color?: string;
}

interface IconProps extends IconStyleProps {
  name: IconName;
}

/** Hidden from screen readers: the surrounding control or text carries the meaning. */
export function Icon({ name, size = 20, tone = 'muted', color }: IconProps): ReactElement {
  const { getToneColor } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? getToneColor(tone)} />;
}
