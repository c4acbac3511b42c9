import type { Clock } from '../../src/core/clock';
import { MAX_PAYLOAD_BYTES, type PeerStatus, type WatchLink } from '../../src/core/link/watchLink';

const FAKE_WATCH_NAME = 'Pixel Watch 3';
const FAKE_PHONE_NAME = 'Pixel 9';

export type LinkSide = 'phone' | 'watch';

interface LinkFaults {
  clock: Clock;
  /** Returns one delay per delivery: [] loses payload, and [0, 900] delivers it twice. */
  getDeliveryDelaysMs(payload: string, sender: LinkSide): number[];
}

type PayloadListener = (payload: string) => Promise<void>;

/** Returns two in-memory ends of a WatchLink. Without faults, each payload arrives once, in order. */
export function createFakeWatchLink(faults?: LinkFaults) {
  let peerState: PeerStatus['state'] = 'reachable';
  const stateListeners = new Set<() => void>();
  const payloadListeners = { phone: new Set<PayloadListener>(), watch: new Set<PayloadListener>() };

  function createEnd(side: LinkSide, peerSide: LinkSide, peerName: string): WatchLink {
    const getPeerStatus = (): PeerStatus =>
      peerState === 'none' ? { state: 'none' } : { state: peerState, name: peerName };

    return {
      getPeerStatus,
      isReachable: () => peerState === 'reachable',
      async sendMessage(payload) {
        const byteCount = new TextEncoder().encode(payload).length;
        if (byteCount > MAX_PAYLOAD_BYTES) {
          throw new Error(`payload exceeds ${MAX_PAYLOAD_BYTES} bytes; received ${byteCount}`);
        }
        if (peerState !== 'reachable') return { ok: false, errorCode: 'unreachable' };

        const deliverPayload = () =>
          payloadListeners[peerSide].forEach((listener) => void listener(payload));
        for (const delayMs of faults?.getDeliveryDelaysMs(payload, side) ?? [0]) {
          if (faults && delayMs > 0) faults.clock.startTimer(deliverPayload, delayMs);
          else void Promise.resolve().then(deliverPayload);
        }
        return { ok: true };
      },
      onMessage(listener) {
        payloadListeners[side].add(listener);
        return () => void payloadListeners[side].delete(listener);
      },
      onPeerStatusChange(listener) {
        const notifyListener = () => listener(getPeerStatus());
        stateListeners.add(notifyListener);
        return () => void stateListeners.delete(notifyListener);
      },
    };
  }

  return {
    phoneEnd: createEnd('phone', 'watch', FAKE_WATCH_NAME),
    watchEnd: createEnd('watch', 'phone', FAKE_PHONE_NAME),
    setPeerState(state: PeerStatus['state']) {
      if (state === peerState) return;
      peerState = state;
      stateListeners.forEach((notifyListener) => notifyListener());
    },
  };
}

export type FakeWatchLink = ReturnType<typeof createFakeWatchLink>;
