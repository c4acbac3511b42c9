import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FaceButtonProps } from '../../components/live/FaceButton';
import { Text } from '../../components/Text';
import { TriggerIcon } from '../../components/TriggerIcon';
import type { PracticeAttempt } from '../../core/link/captureMessages';
import { ProgressRim } from '../components/ProgressRim';
import { WatchPrompt } from '../components/WatchPrompt';

interface PracticePromptProps {
  lastAttempt: PracticeAttempt | null;
  action: FaceButtonProps;
}

export function PracticePrompt({ lastAttempt, action }: PracticePromptProps): ReactElement {
  const { t } = useTranslation();
  const isRecognized = lastAttempt?.rejectionReason === null;
  const rim = <ProgressRim segmentCount={1} filledCount={isRecognized ? 1 : 0} isComplete />;

  if (!lastAttempt) {
    return (
      <WatchPrompt
        icon="locate-outline"
        title={t('capture.watch.practice')}
        hint={t('capture.watch.practiceHint')}
        action={action}
        rim={rim}
      />
    );
  }
  return (
    <WatchPrompt
      title={t(`common.triggers.${lastAttempt.kind}`)}
      hint={t(isRecognized ? 'capture.watch.recognized' : 'capture.watch.missed')}
      action={action}
      rim={rim}
    >
      <Text variant="caption" font="medium" tone="primary" className="py-1">
        {t('capture.watch.practice')}
      </Text>
      <TriggerIcon
        trigger={lastAttempt.kind}
        size={34}
        tone={isRecognized ? 'success' : 'warning'}
      />
    </WatchPrompt>
  );
}
