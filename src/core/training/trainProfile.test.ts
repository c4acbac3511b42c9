import { createId } from '../../../test/fixtures/factories';
import { createPipelineFixture } from '../../../test/synthetic/pipelineFixture';
import { recordTrainingSamples } from '../../../test/synthetic/syntheticTraining';
import { systemClock } from '../clock';
import { DEFAULT_PARAMETERS } from '../gestures/gestureParameters';
import { type GestureProfile, gestureProfileSchema } from '../model/gestureProfile';
import type { GestureKind } from '../model/trigger';
import type { TrainingSample } from './trainingSample';
import { trainProfile } from './trainProfile';

const context = { clock: systemClock, createId };

function trainValidProfile(kind: GestureKind, samples: TrainingSample[]): GestureProfile {
  const result = trainProfile(kind, samples, context);
  if (!result.ok) throw new Error(`Training of ${kind} failed with ${result.errorCode}`);
  return gestureProfileSchema.parse(result.profile);
}

it('turns recorded gaps of mean 300 ms and deviation 40 ms into a window of 220-380 ms', () => {
  const samples = recordTrainingSamples('double_snap', (index) => ({
    gapMs: index % 2 ? 260 : 340,
  }));

  const profile = trainValidProfile('double_snap', samples);

  expect(profile).toMatchObject({ windowMinMs: 220, windowMaxMs: 380 });
});

describe.each([
  ['double_snap', { gapMs: 120 }],
  ['flick_up', { peakRadPerS: 3 }],
  ['flick_up', { windUpDeg: 30, angleDeg: 50 }],
  ['flick_down', { offAxisRatio: 0.6 }],
  ['rotate', { peakRadPerS: 9 }],
] as const)('a personal %s with %j', (kind, options) => {
  it('is not recognized untrained', () => {
    const { performGesture, listKinds } = createPipelineFixture();

    performGesture(kind, options);

    expect(listKinds()).not.toContain(kind);
  });

  it('is recognized after training', () => {
    const profile = trainValidProfile(
      kind,
      recordTrainingSamples(kind, () => options),
    );
    const { performGesture, listKinds } = createPipelineFixture({ profiles: [profile] });

    performGesture(kind, options);

    expect(listKinds()).toEqual([kind]);
  });
});

it('recognizes a soft snap after training', () => {
  const samples = recordTrainingSamples('snap', (index) => ({
    peakAcceleration: index < 10 ? 8 : 3,
  }));
  const { performGesture, listKinds } = createPipelineFixture({
    profiles: [trainValidProfile('snap', samples)],
  });

  performGesture('snap', { peakAcceleration: 8 });

  expect(listKinds()).toEqual(['snap']);
});

it('scores a movement by its leave-one-out recall', () => {
  const samples = recordTrainingSamples('rotate', (index) => ({ peakRadPerS: index < 2 ? 9 : 20 }));

  expect(trainValidProfile('rotate', samples).quality).toBe(6 / 8);
});

it('keeps the default axis tolerance for a person whose flicks are consistent', () => {
  const profile = trainValidProfile('flick_up', recordTrainingSamples('flick_up'));

  expect(profile.minCorrelation).toBe(DEFAULT_PARAMETERS.flick_up.minCorrelation);
});

it('reports too few samples', () => {
  expect(trainProfile('rotate', [], context)).toEqual({ ok: false, errorCode: 'too_few_samples' });
});
