import { watchLinkModule, type IncomingMessage } from '../../../modules/watch-link';
import type { SendResult, WatchLink } from '../../core/link/watchLink';
import type { AppLifecycle } from '../serviceTypes';
import { createPeerTracker } from './peerTracker';

const UNREACHABLE: SendResult = { ok: false, errorCode: 'unreachable' };

interface DataLayerLink extends WatchLink {
  /** The body of the headless task. It settles after every onMessage listener has settled. */
  receiveMessage(message: IncomingMessage): Promise<void>;
}

/** Returns the WatchLink to the nearby node that declares peerCapability. */
export function createDataLayerLink(
  peerCapability: string,
  lifecycle: AppLifecycle,
): DataLayerLink {
  const { getPeer, refreshPeer, onStatusChange } = createPeerTracker(peerCapability);
  const messageListeners = new Set<(payload: string) => Promise<void>>();

  watchLinkModule.addListener('onCapabilityChange', () => void refreshPeer());
  // A node without Tino causes no capability event when it connects or disconnects.
  lifecycle.onForegroundChange((isForeground) => {
    if (isForeground) void refreshPeer();
  });
  void refreshPeer();

  return {
    getPeerStatus: () => getPeer().status,
    isReachable: () => getPeer().nodeId !== null,
    onPeerStatusChange: onStatusChange,

    async sendMessage(payload) {
      // payload can hold the token, so a node that was nearby at the last event is checked again.
      const { nodeId } = await refreshPeer();
      if (nodeId === null) return UNREACHABLE;
      try {
        await watchLinkModule.sendMessage(nodeId, payload);
        return { ok: true };
      } catch {
        return UNREACHABLE;
      }
    },

    onMessage(listener) {
      messageListeners.add(listener);
      return () => void messageListeners.delete(listener);
    },

    async receiveMessage({ sourceNodeId, payload }) {
      // Listeners need a current status after a cold start, and a reply must go to the sender.
      if (sourceNodeId !== getPeer().nodeId) await refreshPeer(sourceNodeId);
      const results = await Promise.allSettled(
        [...messageListeners].map((listener) => listener(payload)),
      );
      // React Native logs the error of a failed task, and the original one could quote payload.
      if (results.some(({ status }) => status === 'rejected')) {
        throw new Error(`An onMessage listener rejected a payload of length ${payload.length}`);
      }
    },
  };
}
