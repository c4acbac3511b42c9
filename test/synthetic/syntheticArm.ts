import type { GestureKind } from '../../src/core/model/trigger';
import type { Direction } from '../../src/core/model/zone';
import { getSignedAngleDeg } from '../../src/core/pointing/angles';
import { addVectors, type Vector, ZERO_VECTOR } from '../../src/core/pointing/vector';
import type { ForearmAxisSign, SensorSink, VectorSample } from '../../src/core/sensors/samples';
import {
  type ArmAngles,
  getAcceleration,
  getAngularVelocity,
  getOrientation,
  getWatchAxes,
  type WatchAxes,
} from './armKinematics';
import {
  createAimMotion,
  createGestureMotions,
  createNonSnapMotions,
  type GestureOptions,
  getTurnProgress,
  type Motion,
} from './armMotions';
import { createSeededRandom } from './seededRandom';

export interface SyntheticArmOptions {
  /** The accelerometer's rate. */
  sampleRateHz?: number;
  /** At most 100 by default; 0 omits the stream. */
  gyroscopeRateHz?: number;
  /** At most 50 by default; 0 omits the stream, as on a watch without a compass. */
  orientationRateHz?: number;
  /** The largest delay of a sample, as a share of its stream's interval. */
  jitterRatio?: number;
  forearmAxisSign?: ForearmAxisSign;
  /** The initial direction; north and level by default. */
  direction?: Direction;
  rollDeg?: number;
  seed?: number;
}

export interface SyntheticArm {
  /** Queues a smooth turn: up to 540 ms for a change of heading, 1.2 s for 90° of pitch. */
  aimAt(direction: Direction): void;
  /** Points at direction from the next sample on, without a turn, and clears the queue. */
  setDirection(direction: Direction): void;
  /** Queues a gesture. After a queued turn it first waits for a steady pose. */
  performGesture(kind: GestureKind, options?: GestureOptions): void;
  performNonSnap(options?: Pick<GestureOptions, 'peakAcceleration'>): void;
  /** Adds motions to those in progress, with startMs relative to the current time. */
  addMotions(motions: Motion[]): void;
  /** Emits the samples of the next durationMs. */
  emitSamples(durationMs: number, sink: SensorSink): void;
  /** Returns the time until every queued motion has ended. */
  getQueuedDurationMs(): number;
  /** Returns the time on the sensor clock. */
  getTimeMs(): number;
}

interface SampleStream {
  intervalMs: number;
  sampleIndex: number;
  nextTimeMs: number;
  emitSample(timeMs: number, sink: SensorSink): void;
}

/** A short turn ends with a jolt, which must lie before the quiet period that a snap needs. */
const PAUSE_AFTER_AIM_MS = 750;
/** Separates a gesture from one that is still in progress when it is queued. */
const PAUSE_BETWEEN_GESTURES_MS = 700;
const ACCELERATION_NOISE = 0.08;
const ANGULAR_VELOCITY_NOISE_RAD_PER_S = 0.02;

function applyMotion(angles: ArmAngles, motion: Motion, timeMs: number): ArmAngles {
  const progress = getTurnProgress(motion, timeMs);
  return {
    headingDeg: angles.headingDeg + progress * (motion.turn?.headingDeg ?? 0),
    pitchDeg: angles.pitchDeg + progress * (motion.turn?.pitchDeg ?? 0),
    rollDeg: angles.rollDeg + progress * (motion.turn?.rollDeg ?? 0),
  };
}

function getEndMs({ startMs, durationMs }: Motion): number {
  return startMs + durationMs;
}

function createStream(rateHz: number, emitSample: SampleStream['emitSample']): SampleStream {
  const nextTimeMs = rateHz === 0 ? Infinity : 0;
  return { intervalMs: 1000 / rateHz, sampleIndex: 0, nextTimeMs, emitSample };
}

/** A rigid forearm that pivots at the elbow. All three sensor streams derive from its one pose. */
export function createSyntheticArm({
  sampleRateHz = 200,
  gyroscopeRateHz = Math.min(sampleRateHz, 100),
  orientationRateHz = Math.min(sampleRateHz, 50),
  jitterRatio = 0,
  forearmAxisSign = 1,
  direction: initialDirection = { headingDeg: 0, pitchDeg: 0 },
  rollDeg = 0,
  seed = 1,
}: SyntheticArmOptions = {}): SyntheticArm {
  const getRandom = createSeededRandom(seed);
  let baseAngles: ArmAngles = { ...initialDirection, rollDeg };
  let motions: Motion[] = [];
  let currentTimeMs = 0;
  let gestureEndMs = 0;
  let steadyTimeMs = 0;

  function getAngles(timeMs: number): ArmAngles {
    return motions.reduce((angles, motion) => applyMotion(angles, motion, timeMs), baseAngles);
  }

  function getAxes(timeMs: number): WatchAxes {
    return getWatchAxes(getAngles(timeMs), forearmAxisSign);
  }

  function getVibration(timeMs: number): Vector {
    return motions
      .filter((motion) => timeMs >= motion.startMs && timeMs < getEndMs(motion))
      .map((motion) => motion.getVibration?.(timeMs - motion.startMs) ?? ZERO_VECTOR)
      .reduce(addVectors, ZERO_VECTOR);
  }

  function createNoisySample(timeMs: number, { x, y, z }: Vector, noise: number): VectorSample {
    const getNoise = (): number => noise * (2 * getRandom() - 1);
    return { timeMs, x: x + getNoise(), y: y + getNoise(), z: z + getNoise() };
  }

  const streams = [
    createStream(sampleRateHz, (timeMs, sink) => {
      const acceleration = getAcceleration(getAxes, timeMs, forearmAxisSign);
      const reading = addVectors(acceleration, getVibration(timeMs));
      sink.addAcceleration(createNoisySample(timeMs, reading, ACCELERATION_NOISE));
    }),
    createStream(gyroscopeRateHz, (timeMs, sink) => {
      const reading = getAngularVelocity(getAxes, timeMs);
      sink.addAngularVelocity(createNoisySample(timeMs, reading, ANGULAR_VELOCITY_NOISE_RAD_PER_S));
    }),
    createStream(orientationRateHz, (timeMs, sink) => {
      sink.addOrientation(getOrientation(getAxes, timeMs));
    }),
  ];

  /** Queues newMotions no earlier than earliestStartMs, and returns the time at which they end. */
  function queueMotions(newMotions: Motion[], earliestStartMs: number): number {
    const offsetMs = Math.max(currentTimeMs, earliestStartMs);
    const queued = newMotions.map((motion) => ({ ...motion, startMs: motion.startMs + offsetMs }));
    motions.push(...queued);
    return Math.max(...queued.map(getEndMs));
  }

  function getIdleTimeMs(): number {
    return gestureEndMs > currentTimeMs ? gestureEndMs + PAUSE_BETWEEN_GESTURES_MS : currentTimeMs;
  }

  function queueGesture(gestureMotions: Motion[]): void {
    gestureEndMs = queueMotions(gestureMotions, Math.max(steadyTimeMs, getIdleTimeMs()));
  }

  function removeEndedMotions(): void {
    baseAngles = motions
      .filter((motion) => getEndMs(motion) < currentTimeMs)
      .reduce((angles, motion) => applyMotion(angles, motion, currentTimeMs), baseAngles);
    motions = motions.filter((motion) => getEndMs(motion) >= currentTimeMs);
  }

  function getNextStream(): SampleStream {
    return streams.reduce((next, stream) => (stream.nextTimeMs < next.nextTimeMs ? stream : next));
  }

  return {
    aimAt({ headingDeg, pitchDeg }) {
      // Turns overlap and add up, so the arm follows a dragged control without a backlog.
      const finalAngles = getAngles(Infinity);
      const motion = createAimMotion(
        getSignedAngleDeg(finalAngles.headingDeg, headingDeg),
        pitchDeg - finalAngles.pitchDeg,
      );
      const endMs = queueMotions([motion], gestureEndMs);
      steadyTimeMs = Math.max(steadyTimeMs, endMs + PAUSE_AFTER_AIM_MS);
    },
    setDirection(direction) {
      baseAngles = { ...direction, rollDeg };
      motions = [];
      gestureEndMs = currentTimeMs;
      steadyTimeMs = currentTimeMs;
    },
    performGesture: (kind, options = {}) => queueGesture(createGestureMotions(kind, options)),
    performNonSnap: ({ peakAcceleration = 10 } = {}) =>
      queueGesture(createNonSnapMotions(peakAcceleration)),
    addMotions(newMotions) {
      queueMotions(newMotions, currentTimeMs);
    },
    emitSamples(durationMs, sink) {
      currentTimeMs += durationMs;
      for (let next = getNextStream(); next.nextTimeMs < currentTimeMs; next = getNextStream()) {
        const timeMs = next.nextTimeMs;
        next.sampleIndex += 1;
        next.nextTimeMs = (next.sampleIndex + jitterRatio * getRandom()) * next.intervalMs;
        next.emitSample(timeMs, sink);
      }
      removeEndedMotions();
    },
    getQueuedDurationMs: () => Math.max(currentTimeMs, ...motions.map(getEndMs)) - currentTimeMs,
    getTimeMs: () => currentTimeMs,
  };
}
