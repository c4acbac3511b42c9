import { isDeepStrictEqual } from 'node:util';

import { HUB_TIMEOUT_MS } from '../../src/core/hub/hubClient';
import { isSuccessfulOutcome, type ActionOutcome } from '../../src/core/model/actionOutcome';
import type { LinkedRuntimes } from '../runtime/linkedRuntimes';

export interface Gesture {
  /** Travels in the mapping data and as the device ID, to identify the POST and the log entry. */
  index: number;
  startTimeMs: number;
  /** Null when the watch process was killed before the action ended. */
  end: { timeMs: number; outcome: ActionOutcome } | null;
  isInterrupted: boolean;
}

export const NO_VIOLATIONS = {
  duplicatePosts: 0,
  postsAfterDeadline: 0,
  postsAfterOutcome: 0,
  falseSuccesses: 0,
  lateOrMissingOutcomes: 0,
  wrongLogEntries: 0,
  unequalConfigurations: 0,
};

type Violation = keyof typeof NO_VIOLATIONS;

function listGestureViolations(apps: LinkedRuntimes, gesture: Gesture): Violation[] {
  const { index, startTimeMs, end, isInterrupted } = gesture;
  const deadlineMs = startTimeMs + HUB_TIMEOUT_MS;
  const posts = apps.hub.listPosts().filter(({ call }) => call?.data.traceId === index);
  const loggedResults = apps
    .listLogEntries()
    .filter(({ deviceId }) => deviceId === String(index))
    .map(({ result }) => result);

  const violations: Violation[] = [];
  if (posts.length > 1) violations.push('duplicatePosts');
  if (posts.some(({ timeMs }) => timeMs > deadlineMs)) violations.push('postsAfterDeadline');
  if (!isDeepStrictEqual(loggedResults, end ? [end.outcome.result] : [])) {
    violations.push('wrongLogEntries');
  }
  if (end ? end.timeMs > deadlineMs : !isInterrupted) violations.push('lateOrMissingOutcomes');
  if (!end) return violations;

  if (posts.some(({ timeMs }) => timeMs > end.timeMs)) violations.push('postsAfterOutcome');
  if (isSuccessfulOutcome(end.outcome) && !posts.some(({ isAccepted }) => isAccepted)) {
    violations.push('falseSuccesses');
  }
  return violations;
}

function hasEqualConfigurations(apps: LinkedRuntimes): boolean {
  const { hubStore, syncStore } = apps.phone.runtime;
  const snapshot = apps.getWatchSnapshot();
  return (
    isDeepStrictEqual(snapshot?.home, apps.getPhoneHome()) &&
    snapshot?.hub?.connectionId === hubStore.getState().connection?.id &&
    syncStore.getState().syncState === 'synced'
  );
}

/** Call this after the devices have reconnected. */
export function listViolations(apps: LinkedRuntimes, gestures: Gesture[]): Violation[] {
  const violations = gestures.flatMap((gesture) => listGestureViolations(apps, gesture));
  return hasEqualConfigurations(apps) ? violations : [...violations, 'unequalConfigurations'];
}
