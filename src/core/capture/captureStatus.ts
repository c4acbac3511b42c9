import type { CapturePhase } from '../link/captureMessages';

/** The session continues by itself as soon as the watch answers. */
type WaitingStatus = 'connecting' | 'no_watch' | 'unreachable' | 'open_watch' | 'link_lost';

/** The state of a capture session as the phone sees it. */
export type CaptureSessionStatus =
  WaitingStatus | Exclude<CapturePhase, 'starting' | 'paused'> | 'timed_out';

const FAILURE_STATUSES: CaptureSessionStatus[] = [
  'cancelled',
  'timed_out',
  'no_sensors',
  'no_compass',
];

/** Returns whether the session has ended without a result, so that only a new session helps. */
export function isCaptureFailure(status: CaptureSessionStatus): boolean {
  return FAILURE_STATUSES.includes(status);
}

/** Returns whether the watch is sending its live direction. */
export function isMeasuring(status: CaptureSessionStatus): boolean {
  return status === 'countdown' || status === 'recording';
}
