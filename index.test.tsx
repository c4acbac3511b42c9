import { registerMessageTask, watchLinkModule } from './modules/watch-link';
import { encodePayloads } from './src/core/link/frames';

jest.mock('./src/phone/PhoneApp', () => ({}));
jest.mock('./modules/watch-link', () => {
  const nodes = [{ id: 'watch-node', name: 'Pixel Watch', isNearby: true }];
  return {
    registerMessageTask: jest.fn(),
    watchLinkModule: {
      addListener: jest.fn(),
      isApiAvailable: async () => true,
      listCapableNodes: async (capability: string) => (capability === 'tino_watch' ? nodes : []),
      listConnectedNodes: async () => nodes,
      observeCapability: jest.fn(),
      sendMessage: jest.fn(),
    },
  };
});

beforeAll(() => {
  // The entry file never disposes its runtime, so real timers would outlive the test.
  jest.useFakeTimers();
  jest.requireActual('./index');
});

it('answers the watch within the headless task, without a rendered screen', async () => {
  const [runTask] = jest.mocked(registerMessageTask).mock.lastCall!;
  const [payload] = encodePayloads('message-1', { type: 'clock_request', requestId: 'request-1' });

  await runTask({ sourceNodeId: 'watch-node', payload: payload! });

  expect(watchLinkModule.sendMessage).toHaveBeenCalledWith(
    'watch-node',
    expect.stringContaining('"clock_reply"'),
  );
});
