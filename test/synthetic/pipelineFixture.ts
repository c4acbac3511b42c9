import {
  createGesturePipeline,
  DEFAULT_PIPELINE_CONFIG,
} from '../../src/core/gestures/gesturePipeline';
import type {
  GestureEvent,
  GestureOnset,
  PipelineConfig,
  RejectedAttempt,
} from '../../src/core/gestures/pipelineTypes';
import type { GestureKind } from '../../src/core/model/trigger';
import type { Engagement } from '../../src/core/pointing/pointingTracker';
import { createDevice } from '../fixtures/factories';
import type { GestureOptions } from './armMotions';
import { createSyntheticArm, type SyntheticArmOptions } from './syntheticArm';

export const LAMP = createDevice({ id: 'lamp', bearingDeg: 90 });
export const TELEVISION = createDevice({ id: 'television', bearingDeg: 130 });

/** Returns a pipeline whose synthetic arm has pointed steadily at LAMP for a second. */
export function createPipelineFixture(
  configOverrides: Partial<PipelineConfig> = {},
  armOptions: SyntheticArmOptions = {},
) {
  const config: PipelineConfig = {
    ...DEFAULT_PIPELINE_CONFIG,
    devices: [LAMP, TELEVISION],
    forearmAxisSign: armOptions.forearmAxisSign ?? 1,
    ...configOverrides,
  };
  const gestures: GestureEvent[] = [];
  const rejections: RejectedAttempt[] = [];
  const firstSnaps: GestureOnset[] = [];
  const engagements: Engagement[] = [];
  const pipeline = createGesturePipeline(config, {
    onGesture: (gesture) => gestures.push(gesture),
    onRejectedAttempt: (attempt) => rejections.push(attempt),
    onFirstSnap: (onset) => firstSnaps.push(onset),
    onEngagementChange: (engagement) => engagements.push(engagement),
  });
  const arm = createSyntheticArm({ direction: { headingDeg: 90, pitchDeg: 0 }, ...armOptions });
  arm.emitSamples(1000, pipeline);

  return {
    config,
    pipeline,
    arm,
    gestures,
    rejections,
    firstSnaps,
    engagements,
    advanceTime: (durationMs: number) => arm.emitSamples(durationMs, pipeline),
    /** Starts a gesture and advances to durationMs after its onset. */
    performGesture(kind: GestureKind, options: GestureOptions = {}, durationMs = 2000) {
      arm.performGesture(kind, options);
      arm.emitSamples(durationMs, pipeline);
    },
    listKinds: () => gestures.map(({ kind }) => kind),
  };
}
