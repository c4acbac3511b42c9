import { createSyntheticArm } from '../../../test/synthetic/syntheticArm';
import { createAxisCalibration } from './axisCalibration';

it.each([1, -1] as const)('measures axis sign %d on a hanging arm', (forearmAxisSign) => {
  const onCalibrated = jest.fn();
  const arm = createSyntheticArm({ forearmAxisSign, direction: { headingDeg: 0, pitchDeg: -75 } });

  arm.emitSamples(3000, createAxisCalibration({ onCalibrated }));

  expect(onCalibrated.mock.calls).toEqual([[forearmAxisSign]]);
});

it('waits while the arm is level', () => {
  const onCalibrated = jest.fn();

  createSyntheticArm().emitSamples(3000, createAxisCalibration({ onCalibrated }));

  expect(onCalibrated).not.toHaveBeenCalled();
});
