import { createHighPassFilter } from './highPassFilter';

function measureGain(frequencyHz: number, sampleRateHz: number): number {
  const filter = createHighPassFilter();
  const outputs = Array.from({ length: 2 * sampleRateHz }, (_, index) =>
    filter.filterValue(
      Math.sin((2 * Math.PI * frequencyHz * index) / sampleRateHz),
      1000 / sampleRateHz,
    ),
  );
  return Math.max(...outputs.slice(sampleRateHz));
}

describe.each([50, 100, 200, 400])('at %d Hz', (sampleRateHz) => {
  it('removes arm movement at 2 Hz', () => {
    expect(measureGain(2, sampleRateHz)).toBeLessThan(0.05);
  });

  it('passes vibration at 23 Hz', () => {
    expect(measureGain(23, sampleRateHz)).toBeCloseTo(1, 1);
  });
});
