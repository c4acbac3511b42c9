interface Screen {
  setKeepAwake(isEnabled: boolean): void;
}

const lockCounts = new WeakMap<Screen, number>();

function changeLockCount(screen: Screen, difference: number): void {
  const lockCount = (lockCounts.get(screen) ?? 0) + difference;
  lockCounts.set(screen, lockCount);
  screen.setKeepAwake(lockCount > 0);
}

/**
 * Keeps screen on until the returned function is called. Locks are counted, because a capture
 * starts before Live has stopped.
 */
export function acquireScreenLock(screen: Screen): () => void {
  changeLockCount(screen, 1);
  return () => changeLockCount(screen, -1);
}
