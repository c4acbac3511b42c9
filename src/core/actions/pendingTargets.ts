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
export interface PendingTargets {
  /** Returns the pending target while reportedTarget is stale, and reportedTarget otherwise. */
  resolveTarget(entityId: string, reportedTarget: TargetTemperature): TargetTemperature;
  addTarget(entityId: string, previousTarget: TargetTemperature, target: TargetTemperature): void;
  removeTarget(entityId: string): void;
}

function isSameTarget(first: TargetTemperature, second: TargetTemperature): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

export function createPendingTargets(clock: Clock): PendingTargets {
  const pendingByEntityId = new Map<string, PendingTarget>();

  return {
    resolveTarget(entityId, reportedTarget) {
      const pending = pendingByEntityId.get(entityId);
      const isStale = pending?.staleTargets.some((stale) => isSameTarget(stale, reportedTarget));
      if (pending && isStale && clock.getTimeMs() < pending.expiresAtMs) return pending.target;
      pendingByEntityId.delete(entityId);
      return reportedTarget;
    },
    addTarget(entityId, previousTarget, target) {
      pendingByEntityId.set(entityId, {
        target,
        staleTargets: [...(pendingByEntityId.get(entityId)?.staleTargets ?? []), previousTarget],
        expiresAtMs: clock.getTimeMs() + PENDING_TARGET_TIMEOUT_MS,
      });
    },
    removeTarget(entityId) {
      pendingByEntityId.delete(entityId);
    },
  };
}
