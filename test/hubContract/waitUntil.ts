import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;

export async function waitUntil(
  description: string,
  isDone: () => boolean | Promise<boolean>,
  timeoutMs = 10_000,
): Promise<void> {
  const deadlineMs = Date.now() + timeoutMs;
  while (!(await isDone())) {
    if (Date.now() > deadlineMs) {
      throw new Error(`Timed out after ${timeoutMs} ms waiting until ${description}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
