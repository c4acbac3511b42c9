import { watchLinkModule } from '../../../modules/watch-link';
import type { PeerStatus } from '../../core/link/watchLink';
import type { Unsubscribe } from '../../core/subscription';
import { createTaskQueue } from '../../core/taskQueue';
import { selectPeer, type NodeLists, type Peer } from './selectPeer';

const NO_NODES: NodeLists = { connectedNodes: [], capableNodes: [] };

interface PeerTracker {
  getPeer(): Peer;
  /** Queries the Data Layer. Calls resolve in call order and keep the current node by default. */
  refreshPeer(preferredNodeId?: string): Promise<Peer>;
  onStatusChange(listener: (status: PeerStatus) => void): Unsubscribe;
}

export function createPeerTracker(peerCapability: string): PeerTracker {
  const enqueueTask = createTaskQueue();
  const statusListeners = new Set<(status: PeerStatus) => void>();
  let nodeLists = NO_NODES;
  let peer = selectPeer(nodeLists, null);
  let isObserving = false;

  async function fetchNodeLists(): Promise<NodeLists> {
    try {
      // The API becomes available when the user installs a watch companion app.
      if (!isObserving) {
        if (!(await watchLinkModule.isApiAvailable())) return NO_NODES;
        await watchLinkModule.observeCapability(peerCapability);
        isObserving = true;
      }
      const [connectedNodes, capableNodes] = await Promise.all([
        watchLinkModule.listConnectedNodes(),
        watchLinkModule.listCapableNodes(peerCapability),
      ]);
      return { connectedNodes, capableNodes };
    } catch {
      // A known peer is reported as out of reach while Play services fails.
      return { ...nodeLists, connectedNodes: [] };
    }
  }

  function setPeer(nextPeer: Peer): void {
    const hasStatusChanged = JSON.stringify(nextPeer.status) !== JSON.stringify(peer.status);
    peer = nextPeer;
    if (hasStatusChanged) statusListeners.forEach((listener) => listener(peer.status));
  }

  return {
    getPeer: () => peer,
    refreshPeer: (preferredNodeId) =>
      enqueueTask(async () => {
        nodeLists = await fetchNodeLists();
        setPeer(selectPeer(nodeLists, preferredNodeId ?? peer.nodeId));
        return peer;
      }),
    onStatusChange(listener) {
      statusListeners.add(listener);
      return () => void statusListeners.delete(listener);
    },
  };
}
