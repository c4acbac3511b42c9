import type { Unsubscribe } from '../subscription';

/** A reading on the watch's own axes. timeMs is on the sensor clock, not the wall clock. */
export interface VectorSample {
  timeMs: number;
  x: number;
  y: number;
  z: number;
}

/** The angles of expo-sensors' `DeviceMotion.rotation`. */
export interface OrientationSample {
  timeMs: number;
  alphaRad: number;
  betaRad: number;
  gammaRad: number;
}

/** Receives three independent streams, whose rates and timestamps can differ. */
export interface SensorSink {
  /** sample is in m/s², with gravity. */
  addAcceleration(sample: VectorSample): void;
  /** sample is in rad/s. */
  addAngularVelocity(sample: VectorSample): void;
  addOrientation(sample: OrientationSample): void;
}

export const SENSOR_AVAILABILITIES = ['all', 'no_compass', 'none'] as const;
export type SensorAvailability = (typeof SENSOR_AVAILABILITIES)[number];

export interface SensorSource {
  getAvailability(): Promise<SensorAvailability>;
  /** The sensors run while at least one sink is subscribed. */
  subscribe(sink: SensorSink): Unsubscribe;
}

/** 1 when the watch's +X axis points toward the fingers, -1 when it points toward the elbow. */
export type ForearmAxisSign = 1 | -1;
