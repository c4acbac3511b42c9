import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { FaceButtonProps } from '../../components/live/FaceButton';
import { WatchPrompt } from '../components/WatchPrompt';
import type { CaptureHost } from './captureHost';
import { DirectionPrompt } from './DirectionPrompt';
import { DonePrompt } from './DonePrompt';
import type { HostedSessionState } from './hostedSession';
import { MeasurementGate } from './MeasurementGate';
import { PracticePrompt } from './PracticePrompt';
import { TrainingPrompt } from './TrainingPrompt';

function renderModePrompt(session: HostedSessionState, action: FaceButtonProps): ReactElement {
  const { request, lastEvent } = session;
  switch (request.mode) {
    case 'direction':
      return (
        <DirectionPrompt
          label={request.label}
          step={request.step}
          measurement={session}
          action={action}
        />
      );
    case 'training':
      return <TrainingPrompt kind={request.kind} session={session} action={action} />;
    case 'practice':
      return (
        <PracticePrompt
          lastAttempt={lastEvent?.type === 'attempt' ? lastEvent.attempt : null}
          action={action}
        />
      );
  }
}

/** Displays the capture session that the phone has opened. */
export function CaptureScreen({ host }: { host: CaptureHost }): ReactElement | null {
  const { t } = useTranslation();
  const { session, endReason } = useStore(host.store);
  const cancelAction = { label: t('common.cancel'), onPress: host.cancelSession };
  const closeAction = { label: t('common.close'), onPress: host.cancelSession };

  if (!session) return null;
  if (endReason === 'disconnected') {
    return (
      <WatchPrompt
        icon="phone-portrait-outline"
        tone="error"
        title={t('capture.watch.disconnected')}
        hint={t('capture.watch.disconnectedHint')}
        action={closeAction}
      />
    );
  }
  if (endReason === 'try_again') {
    return (
      <WatchPrompt
        icon="refresh"
        tone="warning"
        title={t('common.tryAgain')}
        hint={t('capture.watch.tryAgainHint')}
        action={closeAction}
      />
    );
  }
  if (session.phase === 'done') {
    return <DonePrompt title={t('common.done')} hint={t('capture.watch.doneHint')} />;
  }
  return (
    <MeasurementGate measurement={session} action={cancelAction}>
      {renderModePrompt(session, cancelAction)}
    </MeasurementGate>
  );
}
