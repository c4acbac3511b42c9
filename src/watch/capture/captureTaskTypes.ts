import type { CaptureEvent } from '../../core/link/captureMessages';
import type { Direction } from '../../core/model/zone';
import type { MeasurementTask } from './measurement';

export interface CaptureTask extends MeasurementTask {
  getSampleRateHz?(): number | null;
  getRecordingCsv?(): string | null;
}

export interface CaptureOutput {
  /** Includes the events that the phone received before the session was interrupted. */
  getEventCount(): number;
  addEvent(event: CaptureEvent): void;
  setDirection(direction: Direction): void;
}
