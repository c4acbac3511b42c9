import { createPipelineFixture, LAMP, TELEVISION } from '../../../test/synthetic/pipelineFixture';
import { createProfile } from '../../../test/synthetic/syntheticTraining';
import { GESTURE_KINDS } from '../model/trigger';
import { DEFAULT_PARAMETERS } from './gestureParameters';

describe('the target', () => {
  it('is the device that was engaged at the onset', () => {
    const { arm, performGesture, advanceTime, gestures } = createPipelineFixture();
    performGesture('snap', {}, 100);

    arm.aimAt({ headingDeg: 130, pitchDeg: 0 });
    advanceTime(1000);

    expect(gestures).toMatchObject([{ kind: 'snap', deviceId: LAMP.id }]);
  });

  it('is null when no device is engaged', () => {
    const { performGesture, gestures } = createPipelineFixture({ devices: [TELEVISION] });

    performGesture('snap');

    expect(gestures).toMatchObject([{ deviceId: null, onsetDirection: { headingDeg: 90 } }]);
  });

  it('is selected with the heading offset subtracted', () => {
    const { engagements } = createPipelineFixture({ headingOffsetDeg: -40 });

    expect(engagements.at(-1)?.engagedDeviceId).toBe(TELEVISION.id);
  });
});

describe('without a compass', () => {
  it.each(GESTURE_KINDS)('%s acts on the fixed device, with pitch from gravity', (kind) => {
    const { performGesture, gestures } = createPipelineFixture(
      { fixedDeviceId: TELEVISION.id },
      { orientationRateHz: 0, forearmAxisSign: -1, direction: { headingDeg: 0, pitchDeg: 20 } },
    );

    performGesture(kind);

    expect(gestures).toMatchObject([
      {
        kind,
        deviceId: TELEVISION.id,
        onsetDirection: null,
        onsetPitchDeg: expect.closeTo(20, -1),
      },
    ]);
  });
});

it('recognizes a snap from the accelerometer alone', () => {
  const { performGesture, listKinds } = createPipelineFixture(
    {},
    { orientationRateHz: 0, gyroscopeRateHz: 0 },
  );

  performGesture('snap');

  expect(listKinds()).toEqual(['snap']);
});

it('reports the delivered sample rate', () => {
  const { pipeline, advanceTime } = createPipelineFixture({}, { sampleRateHz: 25 });

  advanceTime(1000);

  expect(pipeline.getSampleRateHz()).toBe(25);
});

describe('a pending snap', () => {
  it('is discarded by resetState', () => {
    const { pipeline, performGesture, advanceTime, listKinds } = createPipelineFixture();
    performGesture('snap', {}, 200);

    pipeline.resetState();
    advanceTime(1000);

    expect(listKinds()).toEqual([]);
  });

  it.each([
    ['is discarded by a configuration without its device', [TELEVISION], []],
    ['survives a configuration with its device', [LAMP], ['snap']],
  ])('%s', (_, devices, expectedKinds) => {
    const { pipeline, config, performGesture, advanceTime, listKinds } = createPipelineFixture();
    performGesture('snap', {}, 200);

    pipeline.setConfig({ ...config, devices });
    advanceTime(1000);

    expect(listKinds()).toEqual(expectedKinds);
  });
});

describe('a rejected attempt', () => {
  it.each([
    ['too_soft', 'snap', { peakAcceleration: 6 }],
    ['outside_window', 'double_snap', { gapMs: 600 }],
    ['too_slow', 'flick_up', { peakRadPerS: 2.5, returnSpeedRatio: 0 }],
    ['too_slow', 'rotate', { peakRadPerS: 8 }],
    ['wrong_shape', 'flick_up', { offAxisRatio: 1, returnSpeedRatio: 0 }],
    ['no_return', 'rotate', { returnSpeedRatio: 0 }],
  ] as const)('is %s for %s with %j', (reason, kind, options) => {
    const { performGesture, rejections } = createPipelineFixture();

    performGesture(kind, options);

    expect(rejections).toMatchObject([{ kind, reason }]);
  });

  it('is arm_moving for a hard knock', () => {
    const { arm, advanceTime, rejections } = createPipelineFixture();

    arm.performNonSnap({ peakAcceleration: 60 });
    advanceTime(2000);

    expect(rejections).toMatchObject([{ kind: 'snap', reason: 'arm_moving' }]);
  });

  it.each([
    [
      'wrong_shape',
      { templateVector: DEFAULT_PARAMETERS.snap.templateVector.map((_, index) => index) },
    ],
    ['wrist_turned', { wristRollMinDeg: 45 }],
  ])('is %s for a snap that differs from the trained one', (reason, overrides) => {
    const { performGesture, rejections } = createPipelineFixture({
      profiles: [createProfile('snap', overrides)],
    });

    performGesture('snap');

    expect(rejections).toMatchObject([{ reason }]);
  });

  it.each(GESTURE_KINDS)('is not reported for a recognized %s', (kind) => {
    const { performGesture, rejections } = createPipelineFixture();

    performGesture(kind);

    expect(rejections).toEqual([]);
  });
});
