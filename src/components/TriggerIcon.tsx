import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { Trigger } from '../core/model/trigger';
import { useTheme } from '../theme/ThemeProvider';
import type { IconStyleProps } from './Icon';
import {
  TRIGGER_ICON_PATHS,
  TRIGGER_ICON_STROKE_WIDTH,
  TRIGGER_ICON_VIEWBOX_SIZE,
} from './triggerIconPaths';

interface TriggerIconProps extends IconStyleProps {
  trigger: Trigger;
}

export function TriggerIcon({
  trigger,
  size = 22,
  tone = 'primary',
  color,
}: TriggerIconProps): ReactElement {
  const { getToneColor } = useTheme();
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${TRIGGER_ICON_VIEWBOX_SIZE} ${TRIGGER_ICON_VIEWBOX_SIZE}`}
    >
      <Path
        d={TRIGGER_ICON_PATHS[trigger]}
        fill="none"
        stroke={color ?? getToneColor(tone)}
        strokeWidth={TRIGGER_ICON_STROKE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
