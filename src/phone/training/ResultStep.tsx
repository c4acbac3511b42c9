import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useHaptics } from '../../components/useHaptics';
import { setProfile } from '../../core/home/profileEdits';
import type { TrainingResult } from '../../core/training/trainingResult';
import { useUnsavedChangesGuard } from '../common/useUnsavedChangesGuard';
import { useRetryableWrite } from '../common/WriteRetryProvider';
import { useHomeStore } from '../runtime/PhoneRuntimeContext';
import type { SaveResult } from '../runtime/saveResult';
import { isReliableProfile } from './isReliableProfile';
import { ResultCard } from './ResultCard';
import { TrainingFrame } from './TrainingFrame';

interface ResultStepProps {
  result: Extract<TrainingResult, { ok: true }>;
  onRestart: () => void;
}

/** The previous profile stays in use until the user saves this one. */
export function ResultStep({ result, onRestart }: ResultStepProps): ReactElement {
  const { t } = useTranslation();
  const playHaptic = useHaptics();
  const runWrite = useRetryableWrite();
  const updateHome = useHomeStore((state) => state.updateHome);
  const { discardDialog, leaveScreen } = useUnsavedChangesGuard(true);
  const { profile, plot, recognizedCount, attemptCount } = result;
  const isReliable = isReliableProfile(profile);

  function saveProfile(): SaveResult {
    const saveResult = updateHome((home) => setProfile(home, profile));
    if (saveResult.ok) {
      playHaptic('success');
      leaveScreen();
    }
    return saveResult;
  }

  return (
    <TrainingFrame
      step="result"
      title={
        isReliable
          ? t(`training.result.reliableTitles.${plot.type}`)
          : t('training.result.unreliableTitle')
      }
      description={t('training.result.summary', { recognizedCount, attemptCount })}
      footer={
        <>
          <Button
            label={t('common.save')}
            variant={isReliable ? 'primary' : 'secondary'}
            size="large"
            onPress={() => runWrite(saveProfile)}
          />
          <Button
            label={t('training.result.recordAgain')}
            variant={isReliable ? 'secondary' : 'primary'}
            size="large"
            onPress={onRestart}
          />
        </>
      }
    >
      {!isReliable && (
        <Notice
          tone="warning"
          title={t('training.result.warningTitle')}
          message={t(`training.result.warnings.${plot.type}`)}
        />
      )}
      <ResultCard profile={profile} plot={plot} />
      {discardDialog}
    </TrainingFrame>
  );
}
