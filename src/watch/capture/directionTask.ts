import type { Direction } from '../../core/model/zone';
import { createDirectionCapture } from '../../core/pointing/directionCapture';
import type { WatchServices } from '../../services/serviceTypes';
import { SUCCESS_VIBRATION_MS } from '../sensing/vibrationPatterns';
import type { MeasurementTask } from './measurement';
import { throttleCalls } from './throttleCalls';

/** The live direction reaches the screen and the phone at most this often. */
export const DIRECTION_INTERVAL_MS = 150;

interface DirectionTaskListener {
  onDirection?(direction: Direction): void;
  onCaptured(direction: Direction): void;
}

/** Measures one direction. It vibrates at the end, because a pointing user cannot see the watch. */
export function createDirectionTask(
  { clock, playVibration }: WatchServices,
  headingOffsetDeg: number,
  listener: DirectionTaskListener,
): MeasurementTask {
  return {
    needsCompass: true,
    hasCountdown: true,
    createSink: ({ forearmAxisSign, updateState, finishMeasurement }) =>
      createDirectionCapture(
        { forearmAxisSign, headingOffsetDeg },
        {
          onProgress: throttleCalls(clock, DIRECTION_INTERVAL_MS, (direction, progress) => {
            updateState({ headingDeg: direction.headingDeg, stillnessProgress: progress });
            listener.onDirection?.(direction);
          }),
          onCaptured(direction) {
            updateState({ headingDeg: direction.headingDeg });
            finishMeasurement();
            playVibration(SUCCESS_VIBRATION_MS);
            listener.onCaptured(direction);
          },
        },
      ),
  };
}
