import type { WearNode } from '../../../modules/watch-link';
import type { PeerStatus } from '../../core/link/watchLink';

export interface NodeLists {
  connectedNodes: WearNode[];
  /** The nodes on which the other Tino app is installed, whether they are connected or not. */
  capableNodes: WearNode[];
}

export interface Peer {
  status: PeerStatus;
  /** The node to send to. It is null unless status.state is 'reachable'. */
  nodeId: string | null;
}

/**
 * Only a nearby node is reachable, because messages to any other pass through Google's servers.
 * Among several reachable nodes, preferredNodeId wins.
 */
export function selectPeer(
  { connectedNodes, capableNodes }: NodeLists,
  preferredNodeId: string | null,
): Peer {
  const nearbyNodes = connectedNodes.filter((node) => node.isNearby);
  const reachableNodes = nearbyNodes.filter((node) =>
    capableNodes.some(({ id }) => id === node.id),
  );

  const reachableNode =
    reachableNodes.find(({ id }) => id === preferredNodeId) ?? reachableNodes[0];
  if (reachableNode)
    return { status: { state: 'reachable', name: reachableNode.name }, nodeId: reachableNode.id };
  if (nearbyNodes[0])
    return { status: { state: 'app_missing', name: nearbyNodes[0].name }, nodeId: null };
  if (capableNodes[0])
    return { status: { state: 'out_of_reach', name: capableNodes[0].name }, nodeId: null };
  return { status: { state: 'none' }, nodeId: null };
}
