import { getPoint } from '../polarGeometry';

/** A round face is drawn in a square of this many units, and scaled to its size on screen. */
export const FACE_UNITS = 200;
export const FACE_CENTER = FACE_UNITS / 2;
const RIM_RADIUS = 94;

function formatRimPoint(angleDeg: number): string {
  const { x, y } = getPoint(angleDeg, RIM_RADIUS);
  return `${(FACE_CENTER + x).toFixed(2)} ${(FACE_CENTER + y).toFixed(2)}`;
}

/** Returns SVG path data for an arc of the rim. Angles are clockwise from 12 o'clock. */
export function createRimArcPath(startDeg: number, sweepDeg: number): string {
  // Two halves, because one SVG arc cannot describe a full circle.
  const arcCommand = `A${RIM_RADIUS} ${RIM_RADIUS} 0 0 1 `;
  const points = [0, 0.5, 1].map((ratio) => formatRimPoint(startDeg + ratio * sweepDeg));
  return `M${points.join(arcCommand)}`;
}
