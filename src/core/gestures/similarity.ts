import { sum } from 'simple-statistics';

/** Returns the cosine of the angle between two vectors, or 0 when either has no length. */
export function getCosineSimilarity(first: number[], second: number[]): number {
  const lengthProduct = Math.hypot(...first) * Math.hypot(...second);
  if (lengthProduct === 0) return 0;
  return sum(first.map((value, index) => value * (second[index] ?? 0))) / lengthProduct;
}

function subtractMean(values: number[]): number[] {
  const meanValue = sum(values) / values.length;
  return values.map((value) => value - meanValue);
}

/** Returns Pearson's correlation coefficient, or 0 when either series is constant or empty. */
export function getCorrelation(first: number[], second: number[]): number {
  return getCosineSimilarity(subtractMean(first), subtractMean(second));
}
