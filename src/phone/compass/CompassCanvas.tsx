import { Canvas, Circle, Group, Path } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { createTicksPath } from '../../components/polarGeometry';
import type { Device } from '../../core/model/device';
import { hasDirection } from '../../core/model/zone';
import { DEGREES_PER_RADIAN } from '../../core/pointing/angles';
import { useTheme } from '../../theme/ThemeProvider';
import type { CompassLayout } from './compassLayout';
import { HeadingBeam } from './HeadingBeam';
import { OverlapHatching } from './OverlapHatching';
import type { ZoneDrag } from './zoneDrag';
import { ZoneSector } from './ZoneSector';

interface CompassCanvasProps {
  devices: readonly Device[];
  selectedDeviceId: string | null;
  referenceHeadingDeg: number | null;
  liveHeadingDeg?: SharedValue<number | null>;
  layout: CompassLayout;
  drag: SharedValue<ZoneDrag | null>;
}

/** The shapes of the compass. React context does not reach into a Canvas, so colors are props. */
export function CompassCanvas({
  devices,
  selectedDeviceId,
  referenceHeadingDeg,
  liveHeadingDeg,
  layout,
  drag,
}: CompassCanvasProps): ReactElement {
  const { colors, getZoneColor } = useTheme();
  const { size, nodeRadius, outerRadius } = layout;

  return (
    <Canvas style={{ width: size, height: size }}>
      <Group transform={[{ translateX: size / 2 }, { translateY: size / 2 }]}>
        <Group style="stroke" strokeWidth={1}>
          <Circle cx={0} cy={0} r={outerRadius} color={colors.outline} />
          <Circle cx={0} cy={0} r={nodeRadius} color={colors.outline} />
          <Path path={createTicksPath(5, outerRadius + 4, 3)} color={colors.outlineStrong} />
          <Path path={createTicksPath(30, outerRadius + 4, 6)} color={colors.foregroundSubtle} />
        </Group>
        {devices.filter(hasDirection).map((device) => (
          <ZoneSector
            key={device.id}
            device={device}
            color={getZoneColor(device.colorIndex)}
            isSelected={device.id === selectedDeviceId}
            layout={layout}
            drag={drag}
          />
        ))}
        <OverlapHatching devices={devices} color={colors.warning} layout={layout} drag={drag} />
        {referenceHeadingDeg !== null && (
          <Group transform={[{ rotate: referenceHeadingDeg / DEGREES_PER_RADIAN }]}>
            <Path path={`M0 ${-outerRadius - 3} l-6 -9 h12 Z`} color={colors.primaryForeground} />
          </Group>
        )}
        {liveHeadingDeg && (
          <HeadingBeam headingDeg={liveHeadingDeg} color={colors.foreground} layout={layout} />
        )}
      </Group>
    </Canvas>
  );
}
