/** Discards the failure of a native call whose effect is optional, such as a haptic tick. */
export function ignoreRejection(promise: Promise<unknown>): void {
  promise.catch(() => undefined);
}
