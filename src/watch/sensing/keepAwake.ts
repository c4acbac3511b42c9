import type { WatchServices } from '../../services/serviceTypes';

const lockCounts = new WeakMap<WatchServices, number>();

function changeLockCount(services: WatchServices, difference: number): void {
  const lockCount = (lockCounts.get(services) ?? 0) + difference;
  lockCounts.set(services, lockCount);
  services.setKeepAwake(lockCount > 0);
}

/**
 * Keeps the screen on until the returned function is called. Locks are counted, because a capture
 * starts before Live has stopped.
 */
export function acquireScreenLock(services: WatchServices): () => void {
  changeLockCount(services, 1);
  return () => changeLockCount(services, -1);
}
