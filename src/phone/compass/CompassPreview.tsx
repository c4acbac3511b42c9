import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { CenteredSvg } from '../../components/CenteredSvg';
import { createArcPath, createSectorPath } from '../../components/polarGeometry';
import { getZoneArc } from '../../core/home/zoneOverlaps';
import type { Device } from '../../core/model/device';
import { useTheme } from '../../theme/ThemeProvider';

const SIZE = 64;
const ZONE_RADIUS = 27;
const OVERHEAD_RADIUS = 8;
/** More zones than this are indistinguishable at SIZE. */
const MAX_ZONE_COUNT = 24;

/** A thumbnail of the compass for list rows. It is SVG, because each Skia canvas holds a surface. */
export function CompassPreview({ devices }: { devices: readonly Device[] }): ReactElement {
  const { colors } = useTheme();
  const enabledDevices = devices.filter((device) => device.enabled).slice(0, MAX_ZONE_COUNT);
  return (
    <CenteredSvg radius={SIZE / 2}>
      <Circle r={SIZE / 2 - 0.5} fill="none" stroke={colors.outlineStrong} />
      {enabledDevices.map((device) => (
        <PreviewZone key={device.id} device={device} />
      ))}
      <Circle r={2.5} fill={colors.foreground} />
    </CenteredSvg>
  );
}

function PreviewZone({ device }: { device: Device }): ReactElement | null {
  const color = useTheme().getZoneColor(device.colorIndex);
  const arc = getZoneArc(device);
  if (arc === null) return null;
  if (device.isOverhead) {
    return <Circle r={OVERHEAD_RADIUS} fill="none" stroke={color} strokeWidth={2} />;
  }
  return (
    <G>
      <Path d={createSectorPath(arc, 0, ZONE_RADIUS)} fill={color} fillOpacity={0.22} />
      <Path
        d={createArcPath(arc, ZONE_RADIUS)}
        fill="none"
        stroke={color}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
    </G>
  );
}
