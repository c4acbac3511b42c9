import { setImmediate as flushPromises } from 'node:timers/promises';

import { watchLinkModule, type WearNode } from '../../../modules/watch-link';
import { createFakeLifecycle } from '../../../test/fakes/fakeHardware';
import { createDataLayerLink } from './dataLayerLink';

jest.mock('../../../modules/watch-link', () => ({
  watchLinkModule: {
    addListener: jest.fn(),
    isApiAvailable: jest.fn(),
    listCapableNodes: jest.fn(),
    listConnectedNodes: jest.fn(),
    observeCapability: jest.fn(),
    sendMessage: jest.fn(),
  },
}));

const nativeModule = jest.mocked(watchLinkModule);
const watch = { id: 'node-1', name: 'Pixel Watch', isNearby: true };
const secondWatch = { id: 'node-2', name: 'Galaxy Watch', isNearby: true };
const message = { sourceNodeId: watch.id, payload: 'request' };

function setNodes(nodes: WearNode[]) {
  nativeModule.listConnectedNodes.mockResolvedValue(nodes);
  nativeModule.listCapableNodes.mockResolvedValue(nodes);
}

async function emitCapabilityChange() {
  nativeModule.addListener.mock.calls.forEach(([, listener]) => listener());
  await flushPromises();
}

async function startLink(lifecycle = createFakeLifecycle()) {
  const link = createDataLayerLink('tino_watch', lifecycle);
  await flushPromises();
  return link;
}

beforeEach(() => {
  jest.resetAllMocks();
  nativeModule.isApiAvailable.mockResolvedValue(true);
  setNodes([watch]);
});

describe('peer status', () => {
  it('reports the name of the node with the peer capability', async () => {
    const link = await startLink();

    expect(nativeModule.listCapableNodes).toHaveBeenCalledWith('tino_watch');
    expect(link.getPeerStatus()).toEqual({ state: 'reachable', name: watch.name });
  });

  it('notifies listeners once when capability events report a changed status', async () => {
    const link = await startLink();
    const listener = jest.fn();
    link.onPeerStatusChange(listener);

    setNodes([{ ...watch, isNearby: false }]);
    await emitCapabilityChange();
    await emitCapabilityChange();

    expect(listener.mock.calls).toEqual([[{ state: 'out_of_reach', name: watch.name }]]);
  });

  it('reports no peer and queries no nodes when the Wearable API is unavailable', async () => {
    nativeModule.isApiAvailable.mockResolvedValue(false);

    const link = await startLink();

    expect(link.getPeerStatus()).toEqual({ state: 'none' });
    expect(nativeModule.listConnectedNodes).not.toHaveBeenCalled();
  });

  it('finds a watch that was paired while the app was in the background', async () => {
    nativeModule.isApiAvailable.mockResolvedValueOnce(false);
    const lifecycle = createFakeLifecycle();
    const link = await startLink(lifecycle);

    lifecycle.setForeground(true);
    await flushPromises();

    expect(link.isReachable()).toBe(true);
  });

  it('registers the native capability listener once', async () => {
    await startLink();

    await emitCapabilityChange();

    expect(nativeModule.observeCapability.mock.calls).toEqual([['tino_watch']]);
  });

  it('reports a known peer as out of reach when a query fails', async () => {
    const link = await startLink();
    nativeModule.listConnectedNodes.mockRejectedValue(new Error('API_NOT_CONNECTED'));

    await emitCapabilityChange();

    expect(link.getPeerStatus()).toEqual({ state: 'out_of_reach', name: watch.name });
  });
});

describe('sendMessage', () => {
  it('sends to the nearby node before the first status query has finished', async () => {
    const link = createDataLayerLink('tino_watch', createFakeLifecycle());

    const result = await link.sendMessage('snapshot');

    expect(result).toEqual({ ok: true });
    expect(nativeModule.sendMessage.mock.calls).toEqual([[watch.id, 'snapshot']]);
  });

  it('sends nothing to a node that stopped being nearby without an event', async () => {
    const link = await startLink();
    setNodes([{ ...watch, isNearby: false }]);

    const result = await link.sendMessage('token');

    expect(result).toEqual({ ok: false, errorCode: 'unreachable' });
    expect(nativeModule.sendMessage).not.toHaveBeenCalled();
  });

  it('reports a native failure without retrying', async () => {
    const link = await startLink();
    nativeModule.sendMessage.mockRejectedValue(new Error('TARGET_NODE_NOT_CONNECTED'));

    const result = await link.sendMessage('request');

    expect(result).toEqual({ ok: false, errorCode: 'unreachable' });
    expect(nativeModule.sendMessage).toHaveBeenCalledTimes(1);
  });

  it('keeps the call order when the first node query is slow', async () => {
    const link = await startLink();
    nativeModule.listConnectedNodes.mockReturnValueOnce(flushPromises().then(() => [watch]));

    await Promise.all([link.sendMessage('first'), link.sendMessage('second')]);

    const payloads = nativeModule.sendMessage.mock.calls.map(([, payload]) => payload);
    expect(payloads).toEqual(['first', 'second']);
  });
});

describe('receiveMessage', () => {
  it('delivers the messages of a cold start once each, in order', async () => {
    const link = createDataLayerLink('tino_watch', createFakeLifecycle());
    const listener = jest.fn();
    link.onMessage(listener);

    await Promise.all(
      ['first', 'second'].map((payload) => link.receiveMessage({ ...message, payload })),
    );

    expect(listener.mock.calls).toEqual([['first'], ['second']]);
  });

  it('is reachable by the time a listener runs after a cold start', async () => {
    const link = createDataLayerLink('tino_watch', createFakeLifecycle());
    let isReachableInListener = false;
    link.onMessage(async () => {
      isReachableInListener = link.isReachable();
    });

    await link.receiveMessage(message);

    expect(isReachableInListener).toBe(true);
  });

  it('keeps the task active while a listener is pending', async () => {
    const link = await startLink();
    link.onMessage(() => new Promise(jest.fn()));
    const onTaskFinish = jest.fn();

    void link.receiveMessage(message).finally(onTaskFinish);
    await flushPromises();

    expect(onTaskFinish).not.toHaveBeenCalled();
  });

  it('replies to the sender when two watches are nearby', async () => {
    setNodes([watch, secondWatch]);
    const link = await startLink();

    await link.receiveMessage({ ...message, sourceNodeId: secondWatch.id });
    await link.sendMessage('reply');

    expect(nativeModule.sendMessage).toHaveBeenCalledWith(secondWatch.id, 'reply');
  });

  it('omits the payload from the error of a failed task', async () => {
    const link = await startLink();
    link.onMessage((payload) => Promise.reject(new Error(`Cannot parse ${payload}`)));

    const task = link.receiveMessage({ ...message, payload: 'aa.bb.cc' });

    await expect(task).rejects.toThrow(/^An onMessage listener rejected a payload of length 8$/);
  });

  it('does not call a listener that has unsubscribed', async () => {
    const link = await startLink();
    const listener = jest.fn();
    const unsubscribe = link.onMessage(listener);

    unsubscribe();
    await link.receiveMessage(message);

    expect(listener).not.toHaveBeenCalled();
  });
});
