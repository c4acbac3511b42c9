/** Each device sends its state at least this often while a session is open. */
export const HEARTBEAT_INTERVAL_MS = 1_000;

/** A measurement ends, and the sensors stop, after this long without progress. */
export const CAPTURE_TIMEOUT_MS = 60_000;

/** The time to aim before a direction is measured, or to get ready before training. */
export const COUNTDOWN_SECONDS = 3;
