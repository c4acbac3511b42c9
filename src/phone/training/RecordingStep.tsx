import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { navigateBack } from '../../components/navigateBack';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import type { GestureKind } from '../../core/model/trigger';
import { listTrainingPrompts, MIN_RELIABLE_SAMPLE_RATE_HZ } from '../../core/training/trainingPlan';
import { useFormatters } from '../../i18n/useFormatters';
import { CaptureStatus } from '../capture/CaptureStatus';
import type { TrainingCapture } from '../capture/useTrainingCapture';
import { BarChart } from './BarChart';
import { GestureAnimation } from './GestureAnimation';
import { ProgressBar } from './ProgressBar';
import { TrainingFrame } from './TrainingFrame';
import { useBarGroups } from './useBarGroups';

interface RecordingStepProps {
  kind: GestureKind;
  capture: TrainingCapture;
}

export function RecordingStep({ kind, capture }: RecordingStepProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { status, samples, sampleRateHz, restartSession } = capture;
  const groups = useBarGroups(kind, samples);
  const prompts = listTrainingPrompts(kind);
  const prompt = prompts[samples.length] ?? kind;
  const counts = { recordedCount: samples.length, sampleCount: prompts.length };
  const isSnapKind = kind === 'snap' || kind === 'double_snap';

  return (
    <TrainingFrame
      step="recording"
      title={t(`capture.watch.prompts.${prompt}.title`)}
      description={t(`capture.watch.prompts.${prompt}.hint`)}
      footer={
        <Button
          label={t('common.cancel')}
          variant="secondary"
          size="large"
          onPress={navigateBack}
        />
      }
    >
      {status !== 'recording' && <CaptureStatus status={status} onRetry={restartSession} />}
      <Card className="gap-4">
        <View
          accessible
          role="progressbar"
          aria-label={t('training.recording.progressValue', counts)}
          aria-valuemin={0}
          aria-valuemax={counts.sampleCount}
          aria-valuenow={counts.recordedCount}
          className="gap-2"
        >
          <View className="flex-row items-baseline">
            <Text variant="label" tone="muted" className="flex-1">
              {t('training.recording.progress')}
            </Text>
            <Text variant="display" font="mono">
              {counts.recordedCount}
            </Text>
            <Text variant="title" font="mono" tone="muted">{`/${counts.sampleCount}`}</Text>
          </View>
          <ProgressBar ratio={counts.recordedCount / counts.sampleCount} />
        </View>
        <BarChart groups={groups} />
      </Card>
      {isSnapKind &&
        sampleRateHz !== null &&
        Math.round(sampleRateHz) < MIN_RELIABLE_SAMPLE_RATE_HZ && (
          <Notice
            tone="warning"
            title={t('training.recording.lowRateTitle')}
            message={t('training.recording.lowRateMessage', {
              rate: formatNumber(sampleRateHz, 0),
            })}
          />
        )}
      {status === 'recording' && prompt === kind && <GestureAnimation kind={kind} />}
    </TrainingFrame>
  );
}
