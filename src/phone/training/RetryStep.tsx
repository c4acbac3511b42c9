import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import type { GestureKind } from '../../core/model/trigger';
import { MIN_VALID_SAMPLE_COUNT } from '../../core/training/trainingResult';
import { GestureAnimation } from './GestureAnimation';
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
      description={t(`training.instruction.${kind}.description`)}
      footer={<Button label={t('common.tryAgain')} size="large" onPress={onRestart} />}
    >
      <Notice
        tone="warning"
        title={t('training.retry.noticeTitle')}
        message={t(`training.retry.${kind === 'double_snap' ? kind : 'other'}`, {
          minCount: MIN_VALID_SAMPLE_COUNT,
        })}
      />
      <GestureAnimation kind={kind} />
    </TrainingFrame>
  );
}
