import { MAX_SAMPLE_INTERVAL_MS } from '../pointing/pointingTracker';
import type { ForearmAxisSign, VectorSample } from '../sensors/samples';
import { createFlickDetector } from './flickDetector';
import { createGravityEstimator } from './gravityEstimator';
import { createHighPassFilter } from './highPassFilter';
import { createMotionHistory } from './motionHistory';
import {
  measureMovementCandidate,
  type Movement,
  type MovementCandidate,
} from './movementCandidate';
import { isArmRaiseOrDrop } from './movementConditions';
import { createRotationDetector } from './rotationDetector';
import { createSampleRateMeter } from './sampleRateMeter';
import { measureSnapCandidate, type SnapCandidate } from './snapCandidate';
import { createSpikeDetector, type Spike, SPIKE_TAIL_MS } from './spikeDetector';
import type { Stroke } from './strokeDetector';

/** Arm movement is slow, so only the snap signal is computed for every sample. */
const MIN_GYROSCOPE_INTERVAL_MS = 6;
const MIN_GRAVITY_INTERVAL_MS = 16;
const FAST_ROLL_RAD_PER_S = 10;
/** The square of a magnitude beyond the range of both sensors, in their own units. */
const MAX_SQUARED_READING = 1000 ** 2;

export interface CandidateListener {
  /** Spikes below this peak are skipped, which saves the cost of measuring them. */
  getMinSpikePeak?(): number;
  onSnapCandidate(candidate: SnapCandidate): void;
  onMovementCandidate(candidate: MovementCandidate): void;
  /** Called for each valid acceleration sample, once every complete spike has been reported. */
  onTimeAdvance(timeMs: number): void;
  /** Called last for each valid gyroscope sample, with the change of pitch in progress. */
  onPitchStroke?(timeMs: number, stroke: Readonly<Stroke> | null): void;
  /** Called for each gyroscope sample in which the wrist rolls as fast as in a rotation. */
  onFastRoll?(timeMs: number): void;
  /** Called when the accelerometer resumes after a gap. */
  onGap(): void;
}

export interface CandidateDetector {
  addAcceleration(sample: VectorSample): void;
  addAngularVelocity(sample: VectorSample): void;
  /** Discards the spike in progress and those in the next durationMs. */
  suppressSnaps(durationMs: number): void;
  getSampleRateHz(): number | null;
}

/** The comparison is false for NaN. */
function isValidReading({ timeMs, x, y, z }: VectorSample): boolean {
  return Number.isFinite(timeMs) && x * x + y * y + z * z < MAX_SQUARED_READING;
}

/**
 * Turns raw samples into measured candidates, independently of any profile. Recognition and
 * training both read it, so a profile describes exactly what recognition later measures.
 * Invalid, duplicate and late samples are dropped; a gap restarts the stream's state.
 */
export function createCandidateDetector(
  forearmAxisSign: ForearmAxisSign,
  listener: CandidateListener,
): CandidateDetector {
  const history = createMotionHistory();
  const rateMeter = createSampleRateMeter();
  const filterX = createHighPassFilter();
  const filterY = createHighPassFilter();
  const filterZ = createHighPassFilter();
  const gravityEstimator = createGravityEstimator();
  const { gravity } = gravityEstimator;
  const spikeDetector = createSpikeDetector(handleSpike);
  const flickDetector = createFlickDetector(gravity, forearmAxisSign, handleMovement);
  const rotationDetector = createRotationDetector(handleMovement);
  let pendingSpikes: Spike[] = [];
  let accelerationTimeMs = -Infinity;
  let gravityCorrectionTimeMs = -Infinity;
  let gravityEntryTimeMs = -Infinity;
  let angularVelocityTimeMs = -Infinity;
  let remainingSuppressionMs = 0;

  function handleSpike(spike: Spike): void {
    if (spike.peak >= (listener.getMinSpikePeak?.() ?? 0)) pendingSpikes.push(spike);
  }

  function isGyroscopeStalled(): boolean {
    return accelerationTimeMs - angularVelocityTimeMs > MAX_SAMPLE_INTERVAL_MS;
  }

  /** Streams arrive in separate batches, so a spike waits for the gyroscope samples around it. */
  function isReadyToMeasure({ timeMs }: Spike): boolean {
    return angularVelocityTimeMs >= timeMs + SPIKE_TAIL_MS || isGyroscopeStalled();
  }

  function measurePendingSpikes(): void {
    while (pendingSpikes[0] && isReadyToMeasure(pendingSpikes[0])) {
      const candidate = measureSnapCandidate(pendingSpikes[0], history, forearmAxisSign);
      pendingSpikes.shift();
      if (candidate) listener.onSnapCandidate(candidate);
    }
  }

  function discardSpikes(): void {
    spikeDetector.resetState();
    pendingSpikes = [];
  }

  function handleMovement(movement: Movement): void {
    const { pitchAxis } = flickDetector;
    const candidate = measureMovementCandidate(movement, history, pitchAxis, forearmAxisSign);
    if (candidate && !isArmRaiseOrDrop(candidate)) listener.onMovementCandidate(candidate);
  }

  function restartAcceleration(sample: VectorSample): void {
    history.snapSignals.clearEntries();
    clearGravities();
    gravityCorrectionTimeMs = sample.timeMs;
    filterX.resetState(sample.x);
    filterY.resetState(sample.y);
    filterZ.resetState(sample.z);
    gravityEstimator.resetState(sample);
    discardSpikes();
    listener.onGap();
  }

  function clearGravities(): void {
    history.gravities.clearEntries();
    gravityEntryTimeMs = -Infinity;
  }

  function appendGravityEntry(timeMs: number): void {
    if (timeMs - gravityEntryTimeMs < MIN_GRAVITY_INTERVAL_MS) return;
    gravityEntryTimeMs = timeMs;
    const entry = history.gravities.appendEntry(timeMs);
    entry.x = gravity.x;
    entry.y = gravity.y;
    entry.z = gravity.z;
  }

  function correctGravity(sample: VectorSample): void {
    gravityEstimator.addAcceleration(sample, sample.timeMs - gravityCorrectionTimeMs);
    gravityCorrectionTimeMs = sample.timeMs;
    // The estimate turns with the gyroscope, so its entries normally take that stream's timestamps.
    if (isGyroscopeStalled()) appendGravityEntry(sample.timeMs);
  }

  function addAcceleration(sample: VectorSample): void {
    const { timeMs, x, y, z } = sample;
    if (!isValidReading(sample)) return;
    const intervalMs = timeMs - accelerationTimeMs;
    if (intervalMs <= 0 && intervalMs >= -MAX_SAMPLE_INTERVAL_MS) return;
    accelerationTimeMs = timeMs;
    if (intervalMs < 0 || intervalMs > MAX_SAMPLE_INTERVAL_MS) {
      restartAcceleration(sample);
      return;
    }

    const highPassX = filterX.filterValue(x, intervalMs);
    const highPassY = filterY.filterValue(y, intervalMs);
    const highPassZ = filterZ.filterValue(z, intervalMs);
    let snapSignal = Math.sqrt(
      highPassX * highPassX + highPassY * highPassY + highPassZ * highPassZ,
    );
    if (remainingSuppressionMs > 0) {
      remainingSuppressionMs -= intervalMs;
      snapSignal = 0;
    }
    if (timeMs - gravityCorrectionTimeMs >= MIN_GRAVITY_INTERVAL_MS) correctGravity(sample);
    rateMeter.addInterval(intervalMs);
    history.snapSignals.appendEntry(timeMs).snapSignal = snapSignal;
    spikeDetector.addSignal(snapSignal, timeMs);
    if (pendingSpikes.length > 0) measurePendingSpikes();
    if (pendingSpikes.length === 0) listener.onTimeAdvance(timeMs);
  }

  function addAngularVelocity(sample: VectorSample): void {
    const intervalMs = sample.timeMs - angularVelocityTimeMs;
    if (intervalMs < MIN_GYROSCOPE_INTERVAL_MS && intervalMs >= -MAX_SAMPLE_INTERVAL_MS) return;
    if (!isValidReading(sample)) return;
    const { timeMs, x, y, z } = sample;
    angularVelocityTimeMs = timeMs;
    if (intervalMs < 0 || intervalMs > MAX_SAMPLE_INTERVAL_MS) {
      history.angularVelocities.clearEntries();
      clearGravities();
      flickDetector.resetState();
      rotationDetector.resetState();
      return;
    }

    const entry = history.angularVelocities.appendEntry(timeMs);
    entry.intervalMs = intervalMs;
    entry.x = x;
    entry.y = y;
    entry.z = z;
    gravityEstimator.addAngularVelocity(sample, intervalMs);
    appendGravityEntry(timeMs);
    if (pendingSpikes.length > 0) measurePendingSpikes();
    if (Math.abs(x) > FAST_ROLL_RAD_PER_S) listener.onFastRoll?.(timeMs);
    rotationDetector.addRollVelocity(forearmAxisSign * x, timeMs, intervalMs);
    flickDetector.addAngularVelocity(sample, intervalMs);
    listener.onPitchStroke?.(timeMs, flickDetector.getCurrentStroke());
  }

  return {
    addAcceleration,
    addAngularVelocity,
    suppressSnaps(durationMs) {
      remainingSuppressionMs = Math.max(remainingSuppressionMs, durationMs);
      discardSpikes();
    },
    getSampleRateHz: rateMeter.getSampleRateHz,
  };
}
