import type { CaptureRequest, DirectionRequest } from '../../core/link/captureMessages';
import type { WatchRuntime } from '../runtime/createWatchRuntime';
import { getHome } from '../runtime/runtimeQueries';
import type { CaptureOutput, CaptureTask } from './captureTaskTypes';
import { createDirectionTask } from './directionTask';
import { createPracticeTask } from './practiceTask';
import { createTrainingTask } from './trainingTask';

function createPointNowTask(
  runtime: WatchRuntime,
  { roomId, positionId }: DirectionRequest,
  output: CaptureOutput,
): CaptureTask {
  const headingOffsetDeg = roomId === null ? 0 : runtime.getHeadingOffsetDeg(roomId, positionId);
  return createDirectionTask(runtime.services, headingOffsetDeg, {
    onDirection: output.setDirection,
    onCaptured(direction) {
      output.addEvent({ type: 'direction', direction });
      // The user is standing in that room, and tries the device next.
      if (getHome(runtime).rooms.some(({ id }) => id === roomId)) {
        runtime.preferencesStore.getState().updatePreferences({ roomId, positionId });
      }
    },
  });
}

export function createCaptureTask(
  runtime: WatchRuntime,
  request: CaptureRequest,
  output: CaptureOutput,
): CaptureTask {
  switch (request.mode) {
    case 'direction':
      return createPointNowTask(runtime, request, output);
    case 'training':
      return createTrainingTask(runtime, request.kind, output);
    case 'practice':
      return createPracticeTask(runtime, output);
  }
}
