import {
  getAngularDistanceDeg,
  getSignedAngleDeg,
  normalizeHeadingDeg,
  roundBearingDeg,
} from './angles';

it.each([
  [-10, 350],
  [360, 0],
  [725, 5],
])('normalizes %d° to %d°', (angleDeg, expectedDeg) => {
  expect(normalizeHeadingDeg(angleDeg)).toBe(expectedDeg);
});

it.each([
  [359.6, 0],
  [359.4, 359],
  [-0.4, 0],
])('rounds a heading of %d° to a bearing of %d°', (headingDeg, expectedDeg) => {
  expect(roundBearingDeg(headingDeg)).toBe(expectedDeg);
});

it.each([
  [100, 90, 10],
  [350, 10, 20],
  [0, 180, 180],
])('measures the distance from %d° to %d° as %d°', (headingDeg, bearingDeg, expectedDeg) => {
  expect(getAngularDistanceDeg(headingDeg, bearingDeg)).toBe(expectedDeg);
});

it.each([
  [350, 10, 20],
  [10, 350, -20],
])('measures the turn from %d° to %d° as %d°', (fromDeg, toDeg, expectedDeg) => {
  expect(getSignedAngleDeg(fromDeg, toDeg)).toBe(expectedDeg);
});
