import { type CandidateListener, createCandidateDetector } from './candidateDetector';
import { resolveParameters } from './gestureParameters';
import { createMovementRecognizer } from './movementRecognizer';
import type {
  GestureEvent,
  GesturePipeline,
  PipelineConfig,
  PipelineListener,
} from './pipelineTypes';
import type { RecognizerContext } from './recognizerContext';
import { createSnapRecognizer } from './snapRecognizer';
import { createTargetTracker } from './targetTracker';

/** A spike below this share of the threshold is not even reported as too soft. */
const MIN_ATTEMPT_PEAK_RATIO = 0.3;
/** A spike this shortly before a movement is the jerk that starts it, not a snap. */
const MOVEMENT_JERK_MS = 250;

/** An uncalibrated, untrained watch in an empty room. */
export const DEFAULT_PIPELINE_CONFIG: PipelineConfig = {
  devices: [],
  headingOffsetDeg: 0,
  forearmAxisSign: 1,
  profiles: [],
  fixedDeviceId: null,
  instantSnapDeviceIds: [],
};

function hasDevice({ devices, fixedDeviceId }: PipelineConfig, deviceId: string): boolean {
  return deviceId === fixedDeviceId || devices.some(({ id }) => id === deviceId);
}

/** Turns sensor samples into gestures with their targets. All timing is from sample timestamps. */
export function createGesturePipeline(
  initialConfig: PipelineConfig,
  listener: PipelineListener,
): GesturePipeline {
  let config = initialConfig;
  let parameters = resolveParameters(config.profiles);
  const targetTracker = createTargetTracker(config, listener);
  const context: RecognizerContext = {
    listener,
    getParameters: () => parameters,
    getOnset: targetTracker.getOnset,
    isInstantSnapDevice: (deviceId) =>
      deviceId !== null && config.instantSnapDeviceIds.includes(deviceId),
  };
  let snapRecognizer = createSnapRecognizer(context);
  let movementRecognizer = createMovementRecognizer(context, handleMovement);
  const candidateListener: CandidateListener = {
    getMinSpikePeak: () => MIN_ATTEMPT_PEAK_RATIO * parameters.snap.peakThreshold,
    onSnapCandidate: (candidate) => snapRecognizer.addCandidate(candidate),
    onMovementCandidate: (candidate) => movementRecognizer.addCandidate(candidate),
    onTimeAdvance: (timeMs) => snapRecognizer.advanceTime(timeMs),
    onPitchStroke: (timeMs, stroke) => movementRecognizer.advanceTime(timeMs, stroke),
    onFastRoll: (timeMs) => snapRecognizer.discardSnapSince(timeMs - MOVEMENT_JERK_MS),
    onGap: resetRecognizers,
  };
  let candidateDetector = createCandidateDetector(config.forearmAxisSign, candidateListener);

  function handleMovement(gesture: GestureEvent, endMs: number): void {
    snapRecognizer.discardSnapSince(gesture.timeMs - MOVEMENT_JERK_MS);
    snapRecognizer.ignoreSpikesBefore(endMs);
    if (gesture.deviceId !== null) targetTracker.retainDevice(gesture.deviceId, endMs);
    listener.onGesture(gesture);
  }

  function resetRecognizers(): void {
    snapRecognizer = createSnapRecognizer(context);
    movementRecognizer = createMovementRecognizer(context, handleMovement);
  }

  function resetState(): void {
    candidateDetector = createCandidateDetector(config.forearmAxisSign, candidateListener);
    resetRecognizers();
    targetTracker.resetState();
  }

  return {
    addAcceleration: (sample) => candidateDetector.addAcceleration(sample),
    addAngularVelocity: (sample) => candidateDetector.addAngularVelocity(sample),
    addOrientation: targetTracker.addOrientation,
    setConfig(nextConfig) {
      const hasAxisChanged = nextConfig.forearmAxisSign !== config.forearmAxisSign;
      config = nextConfig;
      parameters = resolveParameters(config.profiles);
      targetTracker.setConfig(config);
      const pendingDeviceId = snapRecognizer.getPendingDeviceId();
      if (hasAxisChanged) resetState();
      else if (pendingDeviceId !== null && !hasDevice(config, pendingDeviceId)) resetRecognizers();
    },
    suppressSnaps(durationMs) {
      candidateDetector.suppressSnaps(durationMs);
      snapRecognizer.discardTouchSnap();
    },
    resetState,
    getSampleRateHz: () => candidateDetector.getSampleRateHz(),
  };
}
