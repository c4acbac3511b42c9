import { selectPeer } from './selectPeer';

const watch = { id: 'node-1', name: 'Pixel Watch', isNearby: true };
const distantWatch = { ...watch, isNearby: false };
const secondWatch = { id: 'node-2', name: 'Galaxy Watch', isNearby: true };

describe('selectPeer', () => {
  it('reports no peer without nodes', () => {
    const peer = selectPeer({ connectedNodes: [], capableNodes: [] }, null);

    expect(peer).toEqual({ status: { state: 'none' }, nodeId: null });
  });

  it('selects a nearby node that has the app', () => {
    const peer = selectPeer({ connectedNodes: [secondWatch, watch], capableNodes: [watch] }, null);

    expect(peer).toEqual({ status: { state: 'reachable', name: watch.name }, nodeId: watch.id });
  });

  it('reports a nearby node without the app', () => {
    const peer = selectPeer({ connectedNodes: [watch], capableNodes: [] }, null);

    expect(peer).toEqual({ status: { state: 'app_missing', name: watch.name }, nodeId: null });
  });

  it.each([
    ['disconnected', []],
    ['connected only through the cloud', [distantWatch]],
  ])('reports a node that is %s as out of reach', (_description, connectedNodes) => {
    const peer = selectPeer({ connectedNodes, capableNodes: [watch] }, watch.id);

    expect(peer).toEqual({ status: { state: 'out_of_reach', name: watch.name }, nodeId: null });
  });

  it('reports a nearby node without the app before a disconnected node with it', () => {
    const peer = selectPeer({ connectedNodes: [secondWatch], capableNodes: [watch] }, null);

    expect(peer.status).toEqual({ state: 'app_missing', name: secondWatch.name });
  });

  it('selects the preferred node among several reachable ones', () => {
    const nodes = [watch, secondWatch];

    const peer = selectPeer({ connectedNodes: nodes, capableNodes: nodes }, secondWatch.id);

    expect(peer.nodeId).toBe(secondWatch.id);
  });
});
