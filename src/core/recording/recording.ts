import type {
  ForearmAxisSign,
  OrientationSample,
  SensorSink,
  VectorSample,
} from '../sensors/samples';

/** The three sensor streams, each in the order of its timestamps. A stream can be empty. */
export interface Recording {
  forearmAxisSign: ForearmAxisSign;
  accelerations: VectorSample[];
  angularVelocities: VectorSample[];
  orientations: OrientationSample[];
}

export function getRecordingDurationMs({ accelerations }: Recording): number {
  return (accelerations[accelerations.length - 1]?.timeMs ?? 0) - (accelerations[0]?.timeMs ?? 0);
}

/** Sends every sample of recording to sink, merging the streams by timestamp. */
export function playRecording(recording: Recording, sink: SensorSink): void {
  const { accelerations, angularVelocities, orientations } = recording;
  let accelerationIndex = 0;
  let angularVelocityIndex = 0;
  let orientationIndex = 0;

  for (;;) {
    const acceleration = accelerations[accelerationIndex];
    const angularVelocity = angularVelocities[angularVelocityIndex];
    const orientation = orientations[orientationIndex];
    const orientationTimeMs = orientation?.timeMs ?? Infinity;
    const otherTimeMs = Math.min(angularVelocity?.timeMs ?? Infinity, orientationTimeMs);

    if (acceleration && acceleration.timeMs <= otherTimeMs) {
      sink.addAcceleration(acceleration);
      accelerationIndex += 1;
    } else if (angularVelocity && angularVelocity.timeMs <= orientationTimeMs) {
      sink.addAngularVelocity(angularVelocity);
      angularVelocityIndex += 1;
    } else if (orientation) {
      sink.addOrientation(orientation);
      orientationIndex += 1;
    } else {
      return;
    }
  }
}
