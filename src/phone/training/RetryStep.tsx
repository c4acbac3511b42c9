import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { GestureKind } from '../../core/model/trigger';
import { MIN_VALID_SAMPLE_COUNT } from '../../core/training/trainingResult';
import { TrainingFrame } from './TrainingFrame';

interface RetryStepProps {
  kind: GestureKind;
  onRestart: () => void;
}

/** The result of a recording with too few valid samples. */
export function RetryStep({ kind, onRestart }: RetryStepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TrainingFrame
      step="result"
      title={t('training.retry.title')}
      footer={<Button label={t('common.tryAgain')} size="large" onPress={onRestart} />}
    >
      <EmptyState
        icon="refresh-outline"
        tone="warning"
        title={t('training.retry.emptyTitle')}
        message={t(`training.retry.${kind === 'double_snap' ? kind : 'other'}`, {
          minCount: MIN_VALID_SAMPLE_COUNT,
        })}
      />
    </TrainingFrame>
  );
}
