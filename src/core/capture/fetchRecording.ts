import type { Clock } from '../clock';
import type { Messenger } from '../link/messenger';
import type { Result } from '../result';

/** A full recording is about a megabyte, and Bluetooth carries some 100 KB a second. */
const RECORDING_TIMEOUT_MS = 45_000;

export type RecordingResult = Result<{ csv: string }, 'unreachable'>;

/** Requests the sensor recording of the practice session sessionId from the watch. */
export function fetchRecording(
  messenger: Messenger,
  clock: Clock,
  sessionId: string,
): Promise<RecordingResult> {
  return new Promise((resolve) => {
    const cancelTimeout = clock.startTimer(
      () => settleRequest({ ok: false, errorCode: 'unreachable' }),
      RECORDING_TIMEOUT_MS,
    );
    const unsubscribe = messenger.onMessage('capture_recording', (message) => {
      if (message.sessionId === sessionId) settleRequest({ ok: true, csv: message.csv });
    });

    function settleRequest(result: RecordingResult): void {
      cancelTimeout();
      unsubscribe();
      resolve(result);
    }

    void messenger.sendMessage({ type: 'capture_recording_request', sessionId }).then((result) => {
      if (!result.ok) settleRequest(result);
    });
  });
}
