import { constrainToRange } from './sliderRange';

it.each([
  [4, 10],
  [30.4, 30],
  [95, 90],
])('rounds and clamps %d to %d', (value, expected) => {
  expect(constrainToRange(value, { min: 10, max: 90, step: 1, isCircular: false })).toBe(expected);
});

it.each([
  [359.6, 0],
  [370, 10],
  [-1, 359],
])('wraps %d to %d in a circular range', (value, expected) => {
  expect(constrainToRange(value, { min: 0, max: 359, step: 1, isCircular: true })).toBe(expected);
});

it('returns an exact decimal for a fractional step', () => {
  expect(constrainToRange(0.31, { min: 0, max: 1, step: 0.1, isCircular: false })).toBe(0.3);
});
