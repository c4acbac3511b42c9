import type { Clock } from '../clock';
import type { TargetTemperature } from './targetTemperature';

/** Covers the polling interval of a typical cloud thermostat. */
export const PENDING_TARGET_TIMEOUT_MS = 30_000;

interface PendingTarget {
  target: TargetTemperature;
  /** The earlier targets, any of which the thermostat may still report. */
  staleTargets: TargetTemperature[];
  expiresAtMs: number;
}

/** Tracks the targets that the hub has accepted but a thermostat has not reported yet. */
interface PendingTargets {
  /** Returns the pending target while reportedTarget is stale, and reportedTarget otherwise. */
  resolveTarget(entityId: string, reportedTarget: TargetTemperature): TargetTemperature;
  addTarget(entityId: string, previousTarget: TargetTemperature, target: TargetTemperature): void;
  /** Returns false when reportedTarget is stale. Otherwise it clears the pending target. */
  acceptReport(entityId: string, reportedTarget: TargetTemperature): boolean;
}

function isSameTarget(first: TargetTemperature, second: TargetTemperature): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

export function createPendingTargets(clock: Clock): PendingTargets {
  const pendingByEntityId = new Map<string, PendingTarget>();

  function acceptReport(entityId: string, reportedTarget: TargetTemperature): boolean {
    const pending = pendingByEntityId.get(entityId);
    const isStale =
      pending !== undefined &&
      clock.getTimeMs() < pending.expiresAtMs &&
      !isSameTarget(reportedTarget, pending.target) &&
      pending.staleTargets.some((staleTarget) => isSameTarget(reportedTarget, staleTarget));
    if (!isStale) pendingByEntityId.delete(entityId);
    return !isStale;
  }

  return {
    acceptReport,
    resolveTarget(entityId, reportedTarget) {
      acceptReport(entityId, reportedTarget);
      return pendingByEntityId.get(entityId)?.target ?? reportedTarget;
    },
    addTarget(entityId, previousTarget, target) {
      pendingByEntityId.set(entityId, {
        target,
        staleTargets: [...(pendingByEntityId.get(entityId)?.staleTargets ?? []), previousTarget],
        expiresAtMs: clock.getTimeMs() + PENDING_TARGET_TIMEOUT_MS,
      });
    },
  };
}
