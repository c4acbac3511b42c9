import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../theme/ThemeProvider';
import type { IconStyleProps } from './Icon';

/** The stroke width of an outlined Ionicons glyph, scaled to the 24-unit view box. */
const IONICONS_STROKE_WIDTH = 1.5;

interface PathIconProps extends IconStyleProps {
  /** SVG path data in a 24 × 24 view box. */
  path: string;
  strokeWidth?: number;
}

export function PathIcon({
  path,
  strokeWidth = IONICONS_STROKE_WIDTH,
  size = 20,
  tone = 'muted',
  color,
}: PathIconProps): ReactElement {
  const { getToneColor } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={path}
        fill="none"
        stroke={color ?? getToneColor(tone)}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
