import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { GESTURE_KINDS, type GestureKind } from '../../core/model/trigger';
import { trainProfile } from '../../core/training/trainProfile';
import { useTrainingCapture, type TrainingCapture } from '../capture/useTrainingCapture';
import { NotFoundScreen } from '../common/NotFoundScreen';
import { usePhoneRuntime } from '../runtime/PhoneRuntimeContext';
import { InstructionStep } from './InstructionStep';
import { RecordingStep } from './RecordingStep';
import { ResultStep } from './ResultStep';
import { RetryStep } from './RetryStep';

export function TrainGestureScreen({ kindName }: { kindName: string }): ReactElement {
  const kind = GESTURE_KINDS.find((gestureKind) => gestureKind === kindName) ?? null;
  const [hasStarted, setHasStarted] = useState(false);
  const capture = useTrainingCapture(hasStarted ? kind : null);

  if (!kind) return <NotFoundScreen subject="route" />;
  if (!hasStarted) return <InstructionStep kind={kind} onStart={() => setHasStarted(true)} />;
  if (capture.status !== 'done') return <RecordingStep kind={kind} capture={capture} />;
  return <TrainingOutcome kind={kind} capture={capture} />;
}

interface TrainingOutcomeProps {
  kind: GestureKind;
  capture: TrainingCapture;
}

/** Trains the profile once per recording, and reports the verdict to the watch. */
function TrainingOutcome({ kind, capture }: TrainingOutcomeProps): ReactElement {
  const { services } = usePhoneRuntime();
  const [result] = useState(() => trainProfile(kind, capture.samples, services));

  const reportVerdict = useEffectEvent(() => capture.endSession(result.ok ? 'done' : 'try_again'));
  useEffect(() => reportVerdict(), []);

  if (!result.ok) return <RetryStep kind={kind} onRestart={capture.restartSession} />;
  return <ResultStep result={result} onRestart={capture.restartSession} />;
}
