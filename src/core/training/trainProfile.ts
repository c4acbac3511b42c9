import { getTimestamp } from '../clock';
import type { RecordContext } from '../model/fields';
import type { GestureKind } from '../model/trigger';
import { trainDoubleSnap } from './trainDoubleSnap';
import type { TrainingFit, TrainingResult } from './trainingResult';
import type { TrainingSample } from './trainingSample';
import { trainMovement } from './trainMovement';
import { trainSnap } from './trainSnap';

function fitSamples(kind: GestureKind, samples: readonly TrainingSample[]): TrainingFit | null {
  if (kind === 'snap') return trainSnap(samples);
  if (kind === 'double_snap') return trainDoubleSnap(samples);
  return trainMovement(kind, samples);
}

export function trainProfile(
  kind: GestureKind,
  samples: readonly TrainingSample[],
  { clock, createId }: RecordContext,
): TrainingResult {
  const fit = fitSamples(kind, samples);
  if (!fit) return { ok: false, errorCode: 'too_few_samples' };

  const { parameters, quality, sampleCount, ...summary } = fit;
  const trainedAt = getTimestamp(clock);
  return {
    ok: true,
    profile: { id: createId(), kind, ...parameters, sampleCount, quality, trainedAt },
    ...summary,
  };
}
