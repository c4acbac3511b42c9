import { useTranslation } from 'react-i18next';

import type { GestureKind } from '../../core/model/trigger';
import { isNonSnapPrompt, listTrainingPrompts } from '../../core/training/trainingPlan';
import type { TrainingSample } from '../../core/training/trainingSample';
import type { BarGroup } from './BarChart';

function getSampleValue(sample: TrainingSample | undefined): number | null {
  if (!sample) return null;
  if (sample.type === 'double_snap') return sample.gapMs;
  return sample.type === 'movement' ? sample.peakRadPerS : sample.peak;
}

/** Returns one bar for each training prompt of kind, filled in as far as samples go. */
export function useBarGroups(kind: GestureKind, samples: TrainingSample[]): BarGroup[] {
  const { t } = useTranslation();
  const prompts = listTrainingPrompts(kind);
  const values = prompts.map((_, index) => getSampleValue(samples[index]));
  if (kind === 'double_snap') return [{ label: t('training.result.gaps'), values }];
  if (kind !== 'snap') return [{ label: t('training.result.speeds'), values }];

  const snapCount = prompts.findIndex(isNonSnapPrompt);
  return [
    { label: t('training.result.snaps'), values: values.slice(0, snapCount) },
    { label: t('training.result.otherMovements'), values: values.slice(snapCount), isMuted: true },
  ];
}
