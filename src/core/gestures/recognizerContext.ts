import type { ParametersByKind } from './gestureParameters';
import type { GestureOnset, PipelineListener } from './pipelineTypes';

/** Within this time after a gesture, a repetition at the same device needs no new pose. */
export const REPEAT_WINDOW_MS = 1500;

/** What the snap and movement recognizers need from the pipeline. */
export interface RecognizerContext {
  listener: PipelineListener;
  getParameters(): ParametersByKind;
  /** Returns the target at timeMs. inertialPitchDeg applies without orientation samples. */
  getOnset(timeMs: number, inertialPitchDeg: number): GestureOnset;
  isInstantSnapDevice(deviceId: string | null): boolean;
}
