import type { Arc } from '../core/home/zoneOverlaps';
import { DEGREES_PER_RADIAN, normalizeHeadingDeg } from '../core/pointing/angles';

// Coordinates are relative to the center of a circle, with heading 0 at the top. Paths are SVG path
// data, which both Skia and react-native-svg draw.

export interface Point {
  x: number;
  y: number;
}

export const EMPTY_PATH = 'M0 0';

export function getPoint(headingDeg: number, radius: number): Point {
  'worklet';
  const headingRad = headingDeg / DEGREES_PER_RADIAN;
  return { x: radius * Math.sin(headingRad), y: -radius * Math.cos(headingRad) };
}

export function getHeadingDeg({ x, y }: Point): number {
  'worklet';
  return normalizeHeadingDeg(Math.atan2(x, -y) * DEGREES_PER_RADIAN);
}

function formatPoint(headingDeg: number, radius: number): string {
  'worklet';
  const { x, y } = getPoint(headingDeg, radius);
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

/** arc.sweepDeg must be less than 180. */
export function createArcPath({ startDeg, sweepDeg }: Arc, radius: number): string {
  'worklet';
  const endPoint = formatPoint(startDeg + sweepDeg, radius);
  return `M${formatPoint(startDeg, radius)} A${radius} ${radius} 0 0 1 ${endPoint}`;
}

/** arc.sweepDeg must be less than 180. */
export function createSectorPath(arc: Arc, innerRadius: number, outerRadius: number): string {
  'worklet';
  const innerEnd = formatPoint(arc.startDeg + arc.sweepDeg, innerRadius);
  const innerStart = formatPoint(arc.startDeg, innerRadius);
  const innerArc = `L${innerEnd} A${innerRadius} ${innerRadius} 0 0 0 ${innerStart}`;
  return `${createArcPath(arc, outerRadius)} ${innerArc} Z`;
}

/** Returns one radial line at each multiple of intervalDeg. */
export function createTicksPath(intervalDeg: number, radius: number, length: number): string {
  return Array.from({ length: 360 / intervalDeg }, (_, index) => {
    const headingDeg = index * intervalDeg;
    return `M${formatPoint(headingDeg, radius)} L${formatPoint(headingDeg, radius + length)}`;
  }).join(' ');
}
