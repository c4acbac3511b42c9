/** The space outside outerRadius, for ticks and compass letters. */
const RIM_MARGIN = 28;

/** Below this size a node no longer fits between innerRadius and outerRadius. */
const MIN_SIZE = 200;

export interface CompassLayout {
  size: number;
  /** The circle around the readout. Overhead zones are drawn on it. */
  innerRadius: number;
  nodeRadius: number;
  outerRadius: number;
}

export function getCompassLayout(availableSize: number): CompassLayout {
  const size = Math.max(availableSize, MIN_SIZE);
  const outerRadius = size / 2 - RIM_MARGIN;
  return { size, innerRadius: outerRadius * 0.3, nodeRadius: outerRadius * 0.66, outerRadius };
}
