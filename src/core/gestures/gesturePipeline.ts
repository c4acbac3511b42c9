import { type CandidateListener, createCandidateDetector } from './candidateDetector';
import { resolveParameters } from './gestureParameters';
import { createMovementRecognizer } from './movementRecognizer';
import type {
  GestureEvent,
  GesturePipeline,
  PipelineConfig,
  PipelineListener,
} from './pipelineTypes';
import { POSE_END_MS } from './poseMotion';
import type { RecognizerContext } from './recognizerContext';
import { createSnapRecognizer } from './snapRecognizer';
import { createTargetTracker } from './targetTracker';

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
    onSnapCandidate: (candidate) => snapRecognizer.addCandidate(candidate),
    onMovementCandidate: (candidate) => movementRecognizer.addCandidate(candidate),
    onSnapSignal: (timeMs) => snapRecognizer.advanceTime(timeMs),
    onPitchStroke: (timeMs, stroke) => movementRecognizer.advanceTime(timeMs, stroke),
    onGap: resetRecognizers,
  };
  let candidateDetector = createCandidateDetector(config.forearmAxisSign, candidateListener);

  function handleMovement(gesture: GestureEvent, endMs: number): void {
    // The jerk that starts a movement can pass for a snap.
    snapRecognizer.discardSnapSince(gesture.timeMs - POSE_END_MS);
    if (gesture.deviceId !== null) targetTracker.retainDevice(gesture.deviceId, endMs);
    listener.onGesture(gesture);
  }

  function resetRecognizers(): void {
    snapRecognizer = createSnapRecognizer(context);
    movementRecognizer = createMovementRecognizer(context, handleMovement);
  }

  function reset(): void {
    candidateDetector = createCandidateDetector(config.forearmAxisSign, candidateListener);
    resetRecognizers();
    targetTracker.reset();
  }

  return {
    addAcceleration: (sample) => candidateDetector.addAcceleration(sample),
    addAngularVelocity: (sample) => candidateDetector.addAngularVelocity(sample),
    addOrientation: targetTracker.addOrientation,
    configure(nextConfig) {
      const hasAxisChanged = nextConfig.forearmAxisSign !== config.forearmAxisSign;
      config = nextConfig;
      parameters = resolveParameters(config.profiles);
      targetTracker.configure(config);
      const pendingDeviceId = snapRecognizer.getPendingDeviceId();
      if (hasAxisChanged) reset();
      else if (pendingDeviceId !== null && !hasDevice(config, pendingDeviceId)) resetRecognizers();
    },
    suppressSnaps(durationMs) {
      candidateDetector.suppressSnaps(durationMs);
      snapRecognizer.discardTouchSnap();
    },
    reset,
    getSampleRateHz: () => candidateDetector.getSampleRateHz(),
  };
}
