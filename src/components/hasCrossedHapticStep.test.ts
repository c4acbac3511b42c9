import { hasCrossedHapticStep } from './hasCrossedHapticStep';

it.each([
  [61, 64, 1, false],
  [64, 65, 1, true],
  [359, 0, 1, true],
  [22, 22.5, 0.5, true],
])('returns from %d to %d in steps of %d: %s', (previousValue, nextValue, step, expected) => {
  expect(hasCrossedHapticStep(previousValue, nextValue, step)).toBe(expected);
});
