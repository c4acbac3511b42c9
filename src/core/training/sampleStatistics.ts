import { mean } from 'simple-statistics';

/** Returns the element-wise mean of vectors of equal length. */
export function getMeanVector(vectors: number[][]): number[] {
  return (vectors[0] ?? []).map((_, index) => mean(vectors.map((vector) => vector[index] ?? 0)));
}

/** Counts the samples that isRecognized accepts when it is given only the other samples. */
export function countLeaveOneOutMatches<Sample>(
  samples: Sample[],
  isRecognized: (sample: Sample, otherSamples: Sample[]) => boolean,
): number {
  return samples.filter((sample, sampleIndex) =>
    isRecognized(
      sample,
      samples.filter((_, index) => index !== sampleIndex),
    ),
  ).length;
}
