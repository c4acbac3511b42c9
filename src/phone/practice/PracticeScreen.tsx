import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { Card } from '../../components/Card';
import { EditorScreen } from '../../components/EditorScreen';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { listRoomDevices } from '../../core/model/homeQueries';
import { evaluateAttempt, isCountedVerdict } from '../../core/practice/evaluateAttempt';
import { CaptureStatus } from '../capture/CaptureStatus';
import { usePracticeCapture } from '../capture/usePracticeCapture';
import { Compass } from '../compass/Compass';
import { CompassLegend } from '../compass/CompassLegend';
import { useHomeStore } from '../runtime/PhoneRuntimeContext';
import { AttemptRow } from './AttemptRow';
import { PracticePrompt } from './PracticePrompt';
import { ShareRecordingButton } from './ShareRecordingButton';

const MAX_VISIBLE_ATTEMPT_COUNT = 20;
/** Leaves the latest attempt on screen, because the user cannot scroll while pointing. */
const COMPASS_HEIGHT_RATIO = 0.33;

export function PracticeScreen(): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const home = useHomeStore((state) => state.home);
  const liveHeadingDeg = useSharedValue<number | null>(null);
  const { status, attempts, location, restartSession, fetchRecording } = usePracticeCapture({
    onDirection: ({ headingDeg }) => liveHeadingDeg.set(headingDeg),
  });
  const devices = location?.roomId
    ? listRoomDevices(home, location.roomId, location.positionId)
    : [];
  const rows = attempts.map((attempt, index) => ({
    index,
    kind: attempt.kind,
    verdict: evaluateAttempt(attempt, devices),
  }));
  const countedCount = rows.filter(({ verdict }) => isCountedVerdict(verdict)).length;
  const hasRecording = status === 'recording' || rows.length > 0;

  return (
    <EditorScreen
      title={t('practice.title')}
      subtitle={t('practice.subtitle')}
      footer={hasRecording ? <ShareRecordingButton fetchRecording={fetchRecording} /> : undefined}
    >
      {status !== 'recording' && <CaptureStatus status={status} onRetry={restartSession} />}
      <Card className="gap-2">
        <Compass
          devices={devices}
          liveHeadingDeg={liveHeadingDeg}
          maxSize={Math.round(height * COMPASS_HEIGHT_RATIO)}
        />
        <CompassLegend devices={devices} />
      </Card>
      {status === 'recording' && rows.length === 0 && <PracticePrompt />}
      {rows.length > 0 && (
        <SectionHeader
          title={t('practice.attempts')}
          trailing={
            <Text variant="caption" font="mono" tone="muted">
              {t('practice.score', { countedCount, attemptCount: rows.length })}
            </Text>
          }
        />
      )}
      <View aria-live="polite" collapsable={false}>
        {rows
          .slice(-MAX_VISIBLE_ATTEMPT_COUNT)
          .reverse()
          .map(({ index, kind, verdict }) => (
            <AttemptRow
              key={index}
              kind={kind}
              verdict={verdict}
              isLatest={index === rows.length - 1}
            />
          ))}
      </View>
    </EditorScreen>
  );
}
