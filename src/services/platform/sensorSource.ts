import { Accelerometer, DeviceMotion, Gyroscope } from 'expo-sensors';

import type { SensorAvailability, SensorSink, SensorSource } from '../../core/sensors/samples';
import type { Unsubscribe } from '../../core/subscription';
import type { AppLifecycle } from '../serviceTypes';

/** Android's SensorManager.GRAVITY_EARTH, by which expo-sensors divides acceleration. */
const STANDARD_GRAVITY_MPS2 = 9.80665;

// expo-sensors runs each sensor at its fastest rate and forwards a sample only when MORE than the
// interval has passed on the wall clock. 0 would drop samples delivered in the same millisecond.
const ACCELEROMETER_INTERVAL_MS = -1;
/** At most 125 Hz, with a margin for the delivery jitter of a 100 Hz sensor. */
const GYROSCOPE_INTERVAL_MS = 7;
/** Every second frame of a 60 Hz display. */
const ORIENTATION_INTERVAL_MS = 25;

async function getAvailability(): Promise<SensorAvailability> {
  try {
    if (!(await Accelerometer.isAvailableAsync()) || !(await Gyroscope.isAvailableAsync()))
      return 'none';
    // DeviceMotion also needs the rotation vector, which Android derives from the magnetometer.
    return (await DeviceMotion.isAvailableAsync()) ? 'all' : 'no_compass';
  } catch {
    return 'none';
  }
}

function subscribeToAcceleration(sink: SensorSink): Unsubscribe {
  Accelerometer.setUpdateInterval(ACCELEROMETER_INTERVAL_MS);
  const subscription = Accelerometer.addListener(({ timestamp, x, y, z }) =>
    sink.addAcceleration({
      timeMs: timestamp * 1000,
      x: x * STANDARD_GRAVITY_MPS2,
      y: y * STANDARD_GRAVITY_MPS2,
      z: z * STANDARD_GRAVITY_MPS2,
    }),
  );
  return () => subscription.remove();
}

function subscribeToAngularVelocity(sink: SensorSink): Unsubscribe {
  Gyroscope.setUpdateInterval(GYROSCOPE_INTERVAL_MS);
  const subscription = Gyroscope.addListener(({ timestamp, x, y, z }) =>
    sink.addAngularVelocity({ timeMs: timestamp * 1000, x, y, z }),
  );
  return () => subscription.remove();
}

/**
 * DeviceMotion repeats its latest rotation on every event, and its first event can hold a rotation
 * from the previous subscription. Only a rotation with a changed timestamp is therefore a sample.
 */
function subscribeToOrientation(sink: SensorSink): Unsubscribe {
  let previousTimestamp: number | null = null;
  DeviceMotion.setUpdateInterval(ORIENTATION_INTERVAL_MS);
  const subscription = DeviceMotion.addListener(({ rotation }) => {
    // Despite its type, rotation is absent until the rotation vector sensor has reported.
    if (!rotation) return;
    const { timestamp, alpha, beta, gamma } = rotation;
    const isNewSample = previousTimestamp !== null && timestamp !== previousTimestamp;
    previousTimestamp = timestamp;
    if (isNewSample)
      sink.addOrientation({
        timeMs: timestamp * 1000,
        alphaRad: alpha,
        betaRad: beta,
        gammaRad: gamma,
      });
  });
  return () => subscription.remove();
}

/**
 * Once DeviceMotion has had a listener, it restarts its five sensors on every return to the
 * foreground, and only the removal of its last listener stops them. The removal waits for an event,
 * because an immediate one races with the native start and leaves the frame callback running.
 */
function stopUnusedDeviceMotion(): void {
  const subscription = DeviceMotion.addListener(() => subscription.remove());
}

export function createSensorSource(lifecycle: AppLifecycle): SensorSource {
  lifecycle.onForegroundChange((isForeground) => {
    if (isForeground) stopUnusedDeviceMotion();
  });

  return {
    getAvailability,
    subscribe(sink) {
      const unsubscribeCallbacks = [
        subscribeToAcceleration(sink),
        subscribeToAngularVelocity(sink),
        subscribeToOrientation(sink),
      ];
      return () => unsubscribeCallbacks.forEach((unsubscribe) => unsubscribe());
    },
  };
}
