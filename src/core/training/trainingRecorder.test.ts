import { createSyntheticArm } from '../../../test/synthetic/syntheticArm';
import { recordTrainingSamples } from '../../../test/synthetic/syntheticTraining';
import { GESTURE_KINDS, type GestureKind } from '../model/trigger';
import { listTrainingPrompts } from './trainingPlan';
import { createTrainingRecorder } from './trainingRecorder';
import { trainingSampleSchema } from './trainingSample';

function createFixture(kind: GestureKind, startIndex = 0, pitchDeg = 0) {
  const onSample = jest.fn();
  const recorder = createTrainingRecorder(
    { kind, forearmAxisSign: 1, profiles: [], startIndex },
    { onSample },
  );
  const arm = createSyntheticArm({ direction: { headingDeg: 0, pitchDeg } });
  arm.emitSamples(1000, recorder);
  return { arm, recorder, onSample };
}

it.each(GESTURE_KINDS)('records a sample that can cross the link for each %s prompt', (kind) => {
  const samples = recordTrainingSamples(kind, undefined, { sampleRateHz: 50 });

  const received = trainingSampleSchema.array().parse(JSON.parse(JSON.stringify(samples)));

  expect(received).toHaveLength(listTrainingPrompts(kind).length);
});

it.each([100, 300, 900])('measures a double snap with a gap of %d ms', (gapMs) => {
  const { arm, recorder, onSample } = createFixture('double_snap');

  arm.performGesture('double_snap', { gapMs });
  arm.emitSamples(3000, recorder);

  expect(onSample.mock.calls).toMatchObject([[{ gapMs }, 0]]);
});

it('records a lone snap as a double snap without a gap', () => {
  const { arm, recorder, onSample } = createFixture('double_snap');

  arm.performGesture('snap');
  arm.emitSamples(2000, recorder);

  expect(onSample.mock.calls).toMatchObject([[{ gapMs: null }, 0]]);
});

it('records the snap, not the smaller spike before it', () => {
  const { arm, recorder, onSample } = createFixture('snap');
  arm.performGesture('snap', { peakAcceleration: 5 });
  arm.emitSamples(250, recorder);

  arm.performGesture('snap', { peakAcceleration: 50 });
  arm.emitSamples(1000, recorder);

  expect(onSample.mock.calls).toMatchObject([[{ peak: expect.closeTo(40, 0) }, 0]]);
});

it('leaves an impact in full swing out of the peak of a non-snap', () => {
  const { arm, recorder, onSample } = createFixture('snap', 10);
  arm.performGesture('flick_down', { returnSpeedRatio: 0 });
  arm.emitSamples(240, recorder);

  arm.performGesture('snap', { peakAcceleration: 100 });
  arm.emitSamples(2000, recorder);

  expect(onSample.mock.calls[0][0].peak).toBeLessThan(8);
});

it('does not record raising the arm as a flick up', () => {
  const { arm, recorder, onSample } = createFixture('flick_up', 0, -85);

  arm.performGesture('flick_up', { angleDeg: 85, returnSpeedRatio: 0 });
  arm.emitSamples(2000, recorder);

  expect(onSample).not.toHaveBeenCalled();
});

it('does not record the return stroke of the opposite flick', () => {
  const { arm, recorder, onSample } = createFixture('flick_up');

  arm.performGesture('flick_down');
  arm.emitSamples(2000, recorder);

  expect(onSample).not.toHaveBeenCalled();
});

it('resumes at startIndex and stops after the last prompt', () => {
  const { arm, recorder, onSample } = createFixture('rotate', 7);

  arm.performGesture('rotate');
  arm.performGesture('rotate');
  arm.emitSamples(3000, recorder);

  expect(onSample.mock.calls).toMatchObject([[{ type: 'movement' }, 7]]);
});
