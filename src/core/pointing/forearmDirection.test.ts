import fc from 'fast-check';

import { getOrientation, getWatchAxes } from '../../../test/synthetic/armKinematics';
import { getAngularDistanceDeg } from './angles';
import { getForearmVector, getVectorDirection } from './forearmDirection';

it.each([
  [0, 0, 0, 1, 90, 0],
  [0, 0, 0, -1, 270, 0],
  [1.5708, 0, 0, 1, 0, 0],
  [0, 0, -0.5236, 1, 90, 30],
  [0.5798, 1.0823, -0.8165, 1, 100, 20],
] as const)(
  'converts (%d, %d, %d) with axis sign %d to heading %d° and pitch %d°',
  (alphaRad, betaRad, gammaRad, axisSign, headingDeg, pitchDeg) => {
    const vector = getForearmVector({ timeMs: 0, alphaRad, betaRad, gammaRad }, axisSign);

    const direction = getVectorDirection(vector, 0);

    expect(getAngularDistanceDeg(direction.headingDeg, headingDeg)).toBeCloseTo(0, 1);
    expect(direction.pitchDeg).toBeCloseTo(pitchDeg, 1);
  },
);

it('gives the same direction at any wrist roll, on either wrist', () => {
  const anglesArbitrary = fc.record({
    headingDeg: fc.integer({ min: 0, max: 359 }),
    pitchDeg: fc.integer({ min: -85, max: 85 }),
    rollDeg: fc.integer({ min: -180, max: 180 }),
  });

  fc.assert(
    fc.property(anglesArbitrary, fc.constantFrom(1, -1), (angles, axisSign) => {
      const sample = getOrientation(() => getWatchAxes(angles, axisSign), 0);

      const direction = getVectorDirection(getForearmVector(sample, axisSign), 0);

      expect(getAngularDistanceDeg(direction.headingDeg, angles.headingDeg)).toBeCloseTo(0);
      expect(direction.pitchDeg).toBeCloseTo(angles.pitchDeg);
    }),
  );
});
