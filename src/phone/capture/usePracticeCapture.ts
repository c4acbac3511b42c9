import type { PracticeAttempt } from '../../core/link/captureMessages';
import type { Direction } from '../../core/model/zone';
import { useCaptureSession, type CaptureSession } from './useCaptureSession';

export interface PracticeCapture extends Omit<CaptureSession, 'events' | 'endSession'> {
  /** Oldest first. */
  attempts: PracticeAttempt[];
}

/** Has the watch recognize gestures without acting on them, until the caller unmounts. */
export function usePracticeCapture(listener: {
  onDirection?: (direction: Direction) => void;
}): PracticeCapture {
  const { status, events, location, sampleRateHz, restartSession, fetchRecording } =
    useCaptureSession({ mode: 'practice' }, listener);
  const attempts = events.flatMap((event) => (event.type === 'attempt' ? [event.attempt] : []));
  return { status, attempts, location, sampleRateHz, restartSession, fetchRecording };
}
