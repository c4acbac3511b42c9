import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import type { Device } from '../../core/model/device';
import { hasDirection } from '../../core/model/zone';
import { useTheme } from '../../theme/ThemeProvider';
import { ZONE_COLORS } from '../../theme/tokens';

interface ZoneNumberProps {
  device: Device;
  /** The index of device in its room. */
  index: number;
  isLarge?: boolean;
}

/** The numbered dot that identifies a device. It is hollow while pointing cannot select it. */
export function ZoneNumber({ device, index, isLarge = false }: ZoneNumberProps): ReactElement {
  const { colors, getZoneColor } = useTheme();
  const isSelectable = device.enabled && hasDirection(device);
  // No single text color reaches 4.5:1 on all light zone colors, so both schemes use the dark fill.
  const fillColor = isSelectable ? ZONE_COLORS[device.colorIndex]?.dark : colors.surface;

  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full border ${isLarge ? 'h-8 w-8' : 'h-5 w-5'}`}
      style={{ backgroundColor: fillColor, borderColor: getZoneColor(device.colorIndex) }}
    >
      <Text
        variant={isLarge ? 'label' : 'footnote'}
        font="mono"
        tone={isSelectable ? 'onPrimary' : 'muted'}
        allowFontScaling={false}
      >
        {index + 1}
      </Text>
    </View>
  );
}
