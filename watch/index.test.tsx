import { registerMessageTask, watchLinkModule } from '../modules/watch-link';
import { encodePayloads } from '../src/core/link/frames';
import type { LinkMessage } from '../src/core/link/linkMessages';
import { createHome } from '../test/fixtures/factories';

jest.mock('expo-sensors', () => ({}));
jest.mock('../src/watch/WatchApp', () => ({}));
jest.mock('../modules/watch-link', () => {
  const nodes = [{ id: 'phone-node', name: 'Pixel', isNearby: true }];
  return {
    registerMessageTask: jest.fn(),
    watchLinkModule: {
      addListener: jest.fn(),
      isApiAvailable: async () => true,
      listCapableNodes: async (capability: string) => (capability === 'tino_phone' ? nodes : []),
      listConnectedNodes: async () => nodes,
      observeCapability: jest.fn(),
      sendMessage: jest.fn(),
    },
  };
});

const snapshotMessage: LinkMessage = {
  type: 'snapshot',
  isHomeSaved: true,
  version: { revision: 7, checksum: 'checksum' },
  snapshot: {
    home: createHome(),
    hub: null,
    demoMode: false,
    confirmState: true,
    instantSnap: false,
    language: 'en',
    resetId: null,
  },
};

beforeAll(() => {
  // The entry file never disposes its runtime, so real timers would outlive the test.
  jest.useFakeTimers();
  jest.requireActual('./index');
});

it('applies and acknowledges a snapshot within the headless task, without a rendered screen', async () => {
  const [runTask] = jest.mocked(registerMessageTask).mock.lastCall!;
  const [payload] = encodePayloads('message-1', snapshotMessage);

  await runTask({ sourceNodeId: 'phone-node', payload: payload! });

  expect(watchLinkModule.sendMessage).toHaveBeenCalledWith(
    'phone-node',
    expect.stringMatching(/"sync_ack".*"revision":7/),
  );
});
