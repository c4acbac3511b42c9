import type { GestureKind } from '../../core/model/trigger';
import type { TrainingSample } from '../../core/training/trainingSample';
import { useCaptureSession, type CaptureSession } from './useCaptureSession';

export interface TrainingCapture extends Pick<
  CaptureSession,
  'status' | 'sampleRateHz' | 'restartSession'
> {
  /** One sample for each prompt of listTrainingPrompts(kind) that has been recorded so far. */
  samples: TrainingSample[];
  /** Ends the session once status is `done`. The watch displays verdict. */
  endSession: (verdict: 'done' | 'try_again') => void;
}

/** Has the watch record the training samples of kind, while kind is not null. */
export function useTrainingCapture(kind: GestureKind | null): TrainingCapture {
  const { status, events, sampleRateHz, restartSession, endSession } = useCaptureSession(
    kind && { mode: 'training', kind },
  );
  const samples = events.flatMap((event) => (event.type === 'sample' ? [event.sample] : []));
  return { status, samples, sampleRateHz, restartSession, endSession };
}
