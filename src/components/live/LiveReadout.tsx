import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider';
import { DeviceIcon } from '../DeviceIcon';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { MAX_FACE_FONT_SCALE } from './FaceButton';
import type { LiveScene, LiveView } from './liveView';
import { useLiveLabels } from './useLiveLabels';

const MIN_LARGE_FACE_SIZE = 220;
/** A longer title takes two smaller lines, and a longer status omits its icon. */
const MAX_SINGLE_LINE_TITLE_LENGTH = 16;
const MAX_STATUS_WITH_ICON_LENGTH = 22;

interface LiveReadoutProps {
  size: number;
  scene: LiveScene;
  view: LiveView;
}

/** The device's icon and name, and the status line. */
export function LiveReadout({ size, scene, view }: LiveReadoutProps): ReactElement {
  const { getZoneColor } = useTheme();
  const { title, status } = useLiveLabels(view, scene);
  const { device, hasFailed } = view;
  const iconSize = Math.round(size * 0.145);
  const isTitleLong = title.length > MAX_SINGLE_LINE_TITLE_LENGTH;
  const titleVariant = size >= MIN_LARGE_FACE_SIZE ? 'title' : 'heading';

  return (
    <View
      aria-live="polite"
      collapsable={false}
      className="absolute inset-x-[9%] top-[29%] items-center"
    >
      <View className="justify-center" style={{ height: size * 0.15 }}>
        {device ? (
          <DeviceIcon
            entityId={device.entityId}
            domain={device.domain}
            deviceClass={device.deviceClass}
            size={iconSize}
            isFilled={!hasFailed}
            color={hasFailed ? undefined : getZoneColor(device.colorIndex)}
          />
        ) : (
          <Icon name="locate-outline" size={iconSize} tone="subtle" />
        )}
      </View>
      <View className="justify-center self-stretch" style={{ minHeight: size * 0.17 }}>
        <Text
          variant={isTitleLong ? 'label' : titleVariant}
          font="semibold"
          tone={device ? 'default' : 'muted'}
          numberOfLines={isTitleLong ? 2 : 1}
          maxFontSizeMultiplier={MAX_FACE_FONT_SCALE}
          className="text-center"
          style={isTitleLong ? { lineHeight: 16 } : undefined}
        >
          {title}
        </Text>
      </View>
      <View className="flex-row items-center justify-center gap-1 self-stretch">
        {status.icon && status.text.length <= MAX_STATUS_WITH_ICON_LENGTH ? (
          <Icon name={status.icon} size={14} tone={status.tone} />
        ) : null}
        <Text
          variant="caption"
          tone={status.tone}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FACE_FONT_SCALE}
          className="shrink text-center"
        >
          {status.text}
        </Text>
      </View>
    </View>
  );
}
