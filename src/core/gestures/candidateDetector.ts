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
import { createSpikeDetector, type Spike } from './spikeDetector';
import type { Stroke } from './strokeDetector';

const FAST_ROLL_RAD_PER_S = 10;

export interface CandidateListener {
  /** Spikes below this peak are skipped, which saves the cost of measuring them. */
  getMinSpikePeak?(): number;
  onSnapCandidate(candidate: SnapCandidate): void;
  onMovementCandidate(candidate: MovementCandidate): void;
  /** Called last for each valid acceleration sample. */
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

/**
 * Turns raw samples into measured candidates, independently of any profile. Recognition and
 * training both read it, so a profile describes exactly what recognition later measures.
 * Non-finite, duplicate and late samples are dropped; a gap restarts the stream's state.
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
  let accelerationTimeMs = -Infinity;
  let angularVelocityTimeMs = -Infinity;
  let remainingSuppressionMs = 0;

  function handleSpike(spike: Spike): void {
    if (spike.peak < (listener.getMinSpikePeak?.() ?? 0)) return;
    const candidate = measureSnapCandidate(spike, history, forearmAxisSign);
    if (candidate) listener.onSnapCandidate(candidate);
  }

  function handleMovement(movement: Movement): void {
    const { pitchAxis } = flickDetector;
    const candidate = measureMovementCandidate(movement, history, pitchAxis, forearmAxisSign);
    if (candidate && !isArmRaiseOrDrop(candidate)) listener.onMovementCandidate(candidate);
  }

  function restartAcceleration(sample: VectorSample): void {
    history.accelerations.clear();
    filterX.reset(sample.x);
    filterY.reset(sample.y);
    filterZ.reset(sample.z);
    gravityEstimator.reset(sample);
    spikeDetector.reset();
    listener.onGap();
  }

  function addAcceleration(sample: VectorSample): void {
    const { timeMs, x, y, z } = sample;
    if (!Number.isFinite(timeMs + x + y + z)) return;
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
    let snapSignal = 0;
    if (remainingSuppressionMs > 0) remainingSuppressionMs -= intervalMs;
    else
      snapSignal = Math.sqrt(highPassX * highPassX + highPassY * highPassY + highPassZ * highPassZ);
    gravityEstimator.addAcceleration(sample, intervalMs);
    rateMeter.addInterval(intervalMs);

    const entry = history.accelerations.appendEntry(timeMs);
    entry.snapSignal = snapSignal;
    entry.gravityX = gravity.x;
    entry.gravityY = gravity.y;
    entry.gravityZ = gravity.z;
    spikeDetector.addSignal(snapSignal, timeMs);
    listener.onTimeAdvance(timeMs);
  }

  function addAngularVelocity(sample: VectorSample): void {
    const { timeMs, x, y, z } = sample;
    if (!Number.isFinite(timeMs + x + y + z)) return;
    const intervalMs = timeMs - angularVelocityTimeMs;
    if (intervalMs <= 0 && intervalMs >= -MAX_SAMPLE_INTERVAL_MS) return;
    angularVelocityTimeMs = timeMs;
    if (intervalMs < 0 || intervalMs > MAX_SAMPLE_INTERVAL_MS) {
      history.angularVelocities.clear();
      flickDetector.reset();
      rotationDetector.reset();
      return;
    }

    const entry = history.angularVelocities.appendEntry(timeMs);
    entry.intervalMs = intervalMs;
    entry.x = x;
    entry.y = y;
    entry.z = z;
    gravityEstimator.addAngularVelocity(sample, intervalMs);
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
      spikeDetector.reset();
    },
    getSampleRateHz: rateMeter.getSampleRateHz,
  };
}
