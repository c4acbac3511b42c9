import { Circle, DashPathEffect, Group, Path } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';

import { createArcPath, createSectorPath, EMPTY_PATH } from '../../components/polarGeometry';
import { getZoneArc } from '../../core/home/zoneOverlaps';
import type { Device } from '../../core/model/device';
import type { CompassLayout } from './compassLayout';
import { getDisplayedZone, type ZoneDrag } from './zoneDrag';

const SELECTED_FILL_OPACITY = 0.26;
const FILL_OPACITY = 0.09;
const DASH_INTERVALS = [4, 4];

interface ZoneSectorProps {
  device: Device;
  color: string;
  isSelected: boolean;
  layout: CompassLayout;
  drag: SharedValue<ZoneDrag | null>;
}

/** Draws a zone as a sector, or as the inner circle when it is overhead. */
export function ZoneSector({
  device,
  color,
  isSelected,
  layout: { innerRadius, outerRadius },
  drag,
}: ZoneSectorProps): ReactElement {
  const sectorPath = useDerivedValue(() => {
    const arc = getZoneArc(getDisplayedZone(device, drag.get()));
    return arc ? createSectorPath(arc, innerRadius, outerRadius) : EMPTY_PATH;
  });
  const rimPath = useDerivedValue(() => {
    const arc = getZoneArc(getDisplayedZone(device, drag.get()));
    return arc ? createArcPath(arc, outerRadius) : EMPTY_PATH;
  });
  const fillOpacity = isSelected && device.enabled ? SELECTED_FILL_OPACITY : FILL_OPACITY;
  const rimWidth = isSelected ? 3 : 2;
  const dashEffect = device.enabled ? null : <DashPathEffect intervals={DASH_INTERVALS} />;

  if (device.isOverhead) {
    return (
      <Group color={color}>
        <Circle cx={0} cy={0} r={innerRadius} opacity={fillOpacity} />
        <Circle cx={0} cy={0} r={innerRadius} style="stroke" strokeWidth={rimWidth}>
          {dashEffect}
        </Circle>
      </Group>
    );
  }
  return (
    <Group color={color}>
      <Path path={sectorPath} opacity={fillOpacity} />
      <Path path={sectorPath} style="stroke" strokeWidth={1} opacity={isSelected ? 0.9 : 0.4}>
        {dashEffect}
      </Path>
      <Path path={rimPath} style="stroke" strokeWidth={rimWidth}>
        {dashEffect}
      </Path>
    </Group>
  );
}
