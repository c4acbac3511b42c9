import type { ReactElement } from 'react';

import type { Trigger } from '../core/model/trigger';
import type { IconStyleProps } from './Icon';
import { PathIcon } from './PathIcon';
import { TRIGGER_ICON_PATHS, TRIGGER_ICON_STROKE_WIDTH } from './triggerIconPaths';

interface TriggerIconProps extends IconStyleProps {
  trigger: Trigger;
}

export function TriggerIcon({
  trigger,
  size = 22,
  tone = 'primary',
  color,
}: TriggerIconProps): ReactElement {
  return (
    <PathIcon
      path={TRIGGER_ICON_PATHS[trigger]}
      strokeWidth={TRIGGER_ICON_STROKE_WIDTH}
      size={size}
      tone={tone}
      color={color}
    />
  );
}
