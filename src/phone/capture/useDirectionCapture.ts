import type { DirectionRequest } from '../../core/link/captureMessages';
import type { Direction } from '../../core/model/zone';
import { useCaptureSession, type CaptureSession } from './useCaptureSession';

export type DirectionCaptureRequest = Omit<DirectionRequest, 'mode'>;

export interface DirectionCaptureCallbacks {
  /** Called several times a second with the watch's live direction. */
  onDirection?: (direction: Direction) => void;
  /** Called once per request. direction is not rounded. */
  onCaptured: (direction: Direction) => void;
}

/** Asks the watch for one direction. The next request starts without a tap on either device. */
export function useDirectionCapture(
  request: DirectionCaptureRequest | null,
  { onDirection, onCaptured }: DirectionCaptureCallbacks,
): Pick<CaptureSession, 'status' | 'restartSession'> {
  const { status, restartSession } = useCaptureSession(
    request && { ...request, mode: 'direction' },
    {
      onDirection,
      onEvent(event) {
        if (event.type === 'direction') onCaptured(event.direction);
      },
    },
  );
  return { status, restartSession };
}
