import { createSyntheticArm } from '../../../test/synthetic/syntheticArm';
import type { Direction } from '../model/zone';
import { roundBearingDeg } from './angles';
import { createDirectionCapture } from './directionCapture';

function createFixture(direction: Direction, headingOffsetDeg = 0) {
  const captures: Direction[] = [];
  const capture = createDirectionCapture(
    { forearmAxisSign: 1, headingOffsetDeg },
    { onCaptured: (captured) => captures.push(captured) },
  );
  return { arm: createSyntheticArm({ direction }), capture, captures };
}

it('captures the direction once, after a second of stillness', () => {
  const { arm, capture, captures } = createFixture({ headingDeg: 200, pitchDeg: 15 });

  arm.emitSamples(3000, capture);

  expect(captures).toEqual([{ headingDeg: expect.closeTo(200), pitchDeg: expect.closeTo(15) }]);
});

it('starts the second again when the arm moves', () => {
  const { arm, capture, captures } = createFixture({ headingDeg: 200, pitchDeg: 0 });
  arm.emitSamples(800, capture);

  arm.aimAt({ headingDeg: 230, pitchDeg: 0 });
  arm.emitSamples(1000, capture);

  expect(captures).toEqual([]);
});

it('averages headings on both sides of north to north', () => {
  const { arm, capture, captures } = createFixture({ headingDeg: 359, pitchDeg: 0 });
  arm.emitSamples(500, capture);

  arm.setDirection({ headingDeg: 1, pitchDeg: 0 });
  arm.emitSamples(600, capture);

  expect(captures.map(({ headingDeg }) => roundBearingDeg(headingDeg))).toEqual([0]);
});

it('subtracts the heading offset', () => {
  const { arm, capture, captures } = createFixture({ headingDeg: 10, pitchDeg: 0 }, 20);

  arm.emitSamples(1100, capture);

  expect(captures[0]?.headingDeg).toBeCloseTo(350);
});
