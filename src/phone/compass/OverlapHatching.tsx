import { LinearGradient, Path } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';

import { createSectorPath, EMPTY_PATH } from '../../components/polarGeometry';
import { getOverlapArc } from '../../core/home/zoneOverlaps';
import type { Device } from '../../core/model/device';
import type { Zone } from '../../core/model/zone';
import { applyOpacity } from '../../theme/applyOpacity';
import type { CompassLayout } from './compassLayout';
import { getDisplayedZone, type ZoneDrag } from './zoneDrag';

/** One diagonal stripe of the repeating gradient. */
const STRIPE = { start: { x: 0, y: 0 }, end: { x: 4, y: 3 }, positions: [0, 0.1, 0.3, 0.4] };

interface OverlapHatchingProps {
  devices: readonly Device[];
  color: string;
  layout: CompassLayout;
  drag: SharedValue<ZoneDrag | null>;
}

function createOverlapsPath(zones: Zone[], { innerRadius, outerRadius }: CompassLayout): string {
  'worklet';
  const paths = [EMPTY_PATH];
  for (const [index, zone] of zones.entries()) {
    for (const otherZone of zones.slice(index + 1)) {
      const arc = getOverlapArc(zone, otherZone);
      if (arc) paths.push(createSectorPath(arc, innerRadius, outerRadius));
    }
  }
  return paths.join(' ');
}

export function OverlapHatching({
  devices,
  color,
  layout,
  drag,
}: OverlapHatchingProps): ReactElement {
  const sectorDevices = devices.filter((device) => device.enabled && !device.isOverhead);
  const path = useDerivedValue(() => {
    const zones = sectorDevices.map((device) => getDisplayedZone(device, drag.get()));
    return createOverlapsPath(zones, layout);
  });
  const gapColor = applyOpacity(color, 0);

  return (
    <Path path={path}>
      <LinearGradient {...STRIPE} mode="repeat" colors={[gapColor, color, color, gapColor]} />
    </Path>
  );
}
