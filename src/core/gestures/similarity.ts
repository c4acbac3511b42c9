// Importing simple-statistics would add the whole library to the watch bundle.
function getSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns the length of vector along direction, or 0 when direction has no length. */
export function getProjection(vector: number[], direction: number[]): number {
  const directionLength = Math.hypot(...direction);
  if (directionLength === 0) return 0;
  return getSum(vector.map((value, index) => value * (direction[index] ?? 0))) / directionLength;
}

function subtractMean(values: number[]): number[] {
  const meanValue = getSum(values) / values.length;
  return values.map((value) => value - meanValue);
}

/** Returns Pearson's correlation coefficient, or 0 when either series is constant or empty. */
export function getCorrelation(first: number[], second: number[]): number {
  const deviations = subtractMean(first);
  const length = Math.hypot(...deviations);
  return length === 0 ? 0 : getProjection(deviations, subtractMean(second)) / length;
}
