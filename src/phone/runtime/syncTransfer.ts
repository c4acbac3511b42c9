import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Clock } from '../../core/clock';
import type { SendResult } from '../../core/link/watchLink';
import { createRestartableTimer } from '../../core/restartableTimer';

export const ACK_TIMEOUT_MS = 4_000;
export const MAX_SYNC_ATTEMPT_COUNT = 3;

type TransferStatus = 'idle' | 'running' | 'failed';

/** Sends the snapshot until the watch acknowledges it, at most MAX_SYNC_ATTEMPT_COUNT times. */
export interface SyncTransfer {
  statusStore: StoreApi<{ status: TransferStatus }>;
  /** Resolves when the snapshot is sent. Calls made during one send share the next. */
  startTransfer(): Promise<void>;
  /** Expects an acknowledgement of a message that the caller is sending. */
  expectAck(): void;
  endTransfer(): void;
}

export function createSyncTransfer(
  clock: Clock,
  sendSnapshot: () => Promise<SendResult>,
): SyncTransfer {
  const statusStore = createStore<{ status: TransferStatus }>(() => ({ status: 'idle' }));
  const ackTimer = createRestartableTimer(clock);
  let timeoutCount = 0;
  let isSendQueued = false;
  let sendLoop: Promise<void> | null = null;

  function setStatus(status: TransferStatus): void {
    ackTimer.cancelTimer();
    statusStore.setState({ status });
  }

  function expectAck(): void {
    setStatus('running');
    ackTimer.startTimer(() => {
      timeoutCount += 1;
      if (timeoutCount < MAX_SYNC_ATTEMPT_COUNT) void queueSend();
      else setStatus('failed');
    }, ACK_TIMEOUT_MS);
  }

  async function runSendLoop(): Promise<void> {
    while (isSendQueued) {
      isSendQueued = false;
      const result = await sendSnapshot();
      const isLastSend = !isSendQueued && statusStore.getState().status === 'running';
      if (isLastSend && result.ok) expectAck();
      if (isLastSend && !result.ok) setStatus('failed');
    }
    sendLoop = null;
  }

  function queueSend(): Promise<void> {
    setStatus('running');
    isSendQueued = true;
    // The loop starts in a microtask, so the writes of one user action share one snapshot.
    sendLoop ??= Promise.resolve().then(runSendLoop);
    return sendLoop;
  }

  return {
    statusStore,
    expectAck,
    startTransfer() {
      timeoutCount = 0;
      return queueSend();
    },
    endTransfer() {
      isSendQueued = false;
      timeoutCount = 0;
      setStatus('idle');
    },
  };
}
