import { getHeadingDeg, getPoint, type Point } from '../../components/polarGeometry';
import { clampNumber } from '../../core/clampNumber';
import type { Device } from '../../core/model/device';
import { MAX_ZONE_WIDTH_DEG, MIN_ZONE_WIDTH_DEG, type Zone } from '../../core/model/zone';
import { getAngularDistanceDeg, roundBearingDeg } from '../../core/pointing/angles';
import type { CompassLayout } from './compassLayout';

/** The node sets bearingDeg. Either edge sets zoneWidthDeg, symmetrically about the bearing. */
export type DragHandle = 'node' | 'start_edge' | 'end_edge';

/** The zone under the finger, which replaces the device's zone until React has committed it. */
export interface ZoneDrag {
  deviceId: string;
  handle: DragHandle;
  zone: Zone;
}

export function getDisplayedZone(device: Device, drag: ZoneDrag | null): Zone {
  'worklet';
  return drag?.deviceId === device.id ? drag.zone : device;
}

export function getHandlePoint(zone: Zone, handle: DragHandle, layout: CompassLayout): Point {
  'worklet';
  const bearingDeg = zone.bearingDeg ?? 0;
  if (handle === 'node') return getPoint(bearingDeg, layout.nodeRadius);
  const edgeSign = handle === 'start_edge' ? -1 : 1;
  return getPoint(bearingDeg + (edgeSign * zone.zoneWidthDeg) / 2, layout.outerRadius);
}

/** Returns zone after handle has moved by translation, in whole degrees. */
export function getDraggedZone(
  zone: Zone,
  handle: DragHandle,
  translation: Point,
  layout: CompassLayout,
): Zone {
  'worklet';
  const start = getHandlePoint(zone, handle, layout);
  const headingDeg = getHeadingDeg({ x: start.x + translation.x, y: start.y + translation.y });
  if (handle === 'node') return { ...zone, bearingDeg: roundBearingDeg(headingDeg) };

  const widthDeg = Math.round(2 * getAngularDistanceDeg(headingDeg, zone.bearingDeg ?? 0));
  return { ...zone, zoneWidthDeg: clampNumber(widthDeg, MIN_ZONE_WIDTH_DEG, MAX_ZONE_WIDTH_DEG) };
}

/** Returns the field of zone that handle sets. */
export function getHandleValueDeg(zone: Zone, handle: DragHandle): number {
  'worklet';
  return handle === 'node' ? (zone.bearingDeg ?? 0) : zone.zoneWidthDeg;
}
