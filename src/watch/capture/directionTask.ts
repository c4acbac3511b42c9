import type { Direction } from '../../core/model/zone';
import { createDirectionCapture } from '../../core/pointing/directionCapture';
import {
  getForearmVector,
  getVectorDirection,
  isFiniteOrientation,
  type PointingCalibration,
} from '../../core/pointing/forearmDirection';
import type { OrientationSample, SensorSink } from '../../core/sensors/samples';
import type { WatchServices } from '../../services/serviceTypes';
import { SUCCESS_VIBRATION_MS } from '../sensing/vibrationPatterns';
import type { MeasurementTask } from './measurement';
import { throttleCalls } from './throttleCalls';

/** The live direction reaches the screen and the phone at most this often. */
export const DIRECTION_INTERVAL_MS = 150;
/** Below this pitch the arm is hanging, and its stillness is not an aim. */
const MIN_POINTING_PITCH_DEG = -70;

interface DirectionTaskListener {
  onDirection?(direction: Direction): void;
  onCaptured(direction: Direction): void;
}

function createDirectionSink(
  { forearmAxisSign, headingOffsetDeg }: PointingCalibration,
  onDirection: (direction: Direction, sample: OrientationSample) => void,
): SensorSink {
  return {
    addAcceleration() {},
    addAngularVelocity() {},
    addOrientation(sample) {
      if (!isFiniteOrientation(sample)) return;
      onDirection(
        getVectorDirection(getForearmVector(sample, forearmAxisSign), headingOffsetDeg),
        sample,
      );
    },
  };
}

/** Measures one direction. It vibrates at the end, because a pointing user cannot see the watch. */
export function createDirectionTask(
  { clock, playVibration }: WatchServices,
  headingOffsetDeg: number,
  listener: DirectionTaskListener,
): MeasurementTask {
  const reportDirection = throttleCalls(clock, DIRECTION_INTERVAL_MS, (direction: Direction) =>
    listener.onDirection?.(direction),
  );

  return {
    needsCompass: true,
    hasCountdown: true,
    createCountdownSink: (forearmAxisSign) =>
      createDirectionSink({ forearmAxisSign, headingOffsetDeg }, reportDirection),
    createSink({ forearmAxisSign, updateState, finishMeasurement }) {
      const calibration = { forearmAxisSign, headingOffsetDeg };
      const updateProgress = throttleCalls(clock, DIRECTION_INTERVAL_MS, updateState);
      const capture = createDirectionCapture(calibration, {
        onProgress: ({ headingDeg }, stillnessProgress) =>
          updateProgress({ headingDeg, stillnessProgress }),
        onCaptured(direction) {
          finishMeasurement();
          playVibration(SUCCESS_VIBRATION_MS);
          listener.onCaptured(direction);
        },
      });
      return createDirectionSink(calibration, (direction, sample) => {
        reportDirection(direction);
        if (direction.pitchDeg >= MIN_POINTING_PITCH_DEG) capture.addOrientation(sample);
        else updateProgress({ headingDeg: null, stillnessProgress: 0 });
      });
    },
  };
}
