import { createPipelineFixture, LAMP, TELEVISION } from '../../../test/synthetic/pipelineFixture';
import { createProfile } from '../../../test/synthetic/syntheticTraining';
import { MOVEMENT_KINDS } from '../model/trigger';
import { DEFAULT_PARAMETERS } from './gestureParameters';

const windUpProfile = createProfile('flick_up', {
  poseLimits: { ...DEFAULT_PARAMETERS.flick_up.poseLimits, windUpDeg: 45 },
});

it.each(MOVEMENT_KINDS)('counts three quick repetitions of %s at one device', (kind) => {
  const { performGesture, gestures } = createPipelineFixture();

  for (let count = 0; count < 3; count += 1) performGesture(kind, {}, 560);

  expect(gestures).toMatchObject(Array(3).fill({ kind, deviceId: LAMP.id }));
});

it('counts a flick down that directly follows a flick up and its return', () => {
  const { performGesture, listKinds } = createPipelineFixture();

  performGesture('flick_up', {}, 650);
  performGesture('flick_down');

  expect(listKinds()).toEqual(['flick_up', 'flick_down']);
});

it('does not count a stroke from another pitch as a repetition without a compass', () => {
  const { arm, advanceTime, performGesture, listKinds } = createPipelineFixture(
    { fixedDeviceId: LAMP.id },
    { orientationRateHz: 0 },
  );
  performGesture('flick_up', {}, 600);
  arm.addMotions([{ startMs: 0, durationMs: 800, turn: { pitchDeg: -45 } }]);
  advanceTime(800);

  performGesture('flick_up', { returnSpeedRatio: 0 });

  expect(listKinds()).toEqual(['flick_up']);
});

it('ignores a return stroke that follows a pause', () => {
  const { performGesture, listKinds } = createPipelineFixture();

  performGesture('flick_up', { returnSpeedRatio: 0 }, 1200);
  performGesture('flick_down', { returnSpeedRatio: 0 });

  expect(listKinds()).toEqual(['flick_up']);
});

it.each([
  ['dropping the arm', -20, 'flick_down'],
  ['raising the arm from hanging', -80, 'flick_up'],
] as const)('does not take %s for a flick', (_, pitchDeg, kind) => {
  const { performGesture, listKinds } = createPipelineFixture(
    {},
    { direction: { headingDeg: 90, pitchDeg } },
  );

  performGesture(kind, { angleDeg: 60, returnSpeedRatio: 0 });

  expect(listKinds()).toEqual([]);
});

it('does not take a lift of the hand that goes on turning for a flick', () => {
  const { arm, advanceTime, listKinds } = createPipelineFixture();

  arm.addMotions([
    { startMs: 0, durationMs: 350, turn: { pitchDeg: 50 } },
    { startMs: 180, durationMs: 500, turn: { rollDeg: 70 } },
  ]);
  advanceTime(2000);

  expect(listKinds()).toEqual([]);
});

it('recognizes a flick up that passes the vertical', () => {
  const { performGesture, listKinds } = createPipelineFixture(
    {},
    { direction: { headingDeg: 90, pitchDeg: 75 } },
  );

  performGesture('flick_up');

  expect(listKinds()).toEqual(['flick_up']);
});

describe('after training with a wind-up', () => {
  it('does not take the wind-up for the opposite flick', () => {
    const { performGesture, gestures } = createPipelineFixture({ profiles: [windUpProfile] });

    performGesture('flick_up', { windUpDeg: 35, angleDeg: 55 });

    expect(gestures).toMatchObject([{ kind: 'flick_up', deviceId: LAMP.id }]);
  });

  it.each([0, 1])(
    'recognizes the opposite flick at a return speed ratio of %d',
    (returnSpeedRatio) => {
      const { performGesture, listKinds } = createPipelineFixture({ profiles: [windUpProfile] });

      performGesture('flick_down', { returnSpeedRatio });

      expect(listKinds()).toEqual(['flick_down']);
    },
  );
});

describe('a rotation', () => {
  it.each([
    [1, 1],
    [1, -1],
    [-1, 1],
    [-1, -1],
  ] as const)('carries sign %d with axis sign %d', (rotationSign, forearmAxisSign) => {
    const { performGesture, gestures } = createPipelineFixture({}, { forearmAxisSign });

    performGesture('rotate', { rotationSign });

    expect(gestures).toMatchObject([{ kind: 'rotate', rotationSign }]);
  });

  it('is recognized off its axis and with a slower return', () => {
    const { performGesture, listKinds } = createPipelineFixture();

    performGesture('rotate', { peakRadPerS: 14, offAxisRatio: 0.35, returnSpeedRatio: 0.4 });

    expect(listKinds()).toEqual(['rotate']);
  });

  it('is recognized with a relaxed return', () => {
    const { performGesture, listKinds } = createPipelineFixture();

    performGesture('rotate', { peakRadPerS: 24, returnSpeedRatio: 0.25 });

    expect(listKinds()).toEqual(['rotate']);
  });

  it('does not take its sign from a wind-up', () => {
    const { performGesture, gestures } = createPipelineFixture();

    performGesture('rotate', { rotationSign: 1, angleDeg: 90, windUpDeg: 40 });

    expect(gestures).toMatchObject([{ kind: 'rotate', rotationSign: 1 }]);
  });

  it('does not act on the device that the arm has just left', () => {
    const { arm, advanceTime, performGesture, gestures } = createPipelineFixture();
    arm.addMotions([{ startMs: 0, durationMs: 600, turn: { headingDeg: 40 } }]);
    advanceTime(700);

    performGesture('rotate');

    expect(gestures).toMatchObject([{ kind: 'rotate', deviceId: TELEVISION.id }]);
  });

  it('counts once when the wrist keeps oscillating', () => {
    const { performGesture, listKinds } = createPipelineFixture();

    for (let count = 0; count < 4; count += 1) performGesture('rotate', {}, 400);

    expect(listKinds()).toEqual(['rotate']);
  });

  it('fires no snap when it starts with a jerk', () => {
    const { performGesture, listKinds } = createPipelineFixture();

    performGesture('rotate', {
      peakRadPerS: 14,
      angleDeg: 140,
      windUpDeg: 4,
      returnSpeedRatio: 0.5,
    });

    expect(listKinds()).toEqual(['rotate']);
  });
});
