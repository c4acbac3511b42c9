import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { networkMonitor } from './networkMonitor';

jest.mock('expo-network');

it.each([
  ['a network with internet access', { isConnected: true, isInternetReachable: true }, true],
  ['a network without internet access', { isConnected: true, isInternetReachable: false }, true],
  ['no network', { isConnected: false }, false],
  ['an unknown state', {}, false],
])('maps %s (%j) to isConnected %s', async (_description, state, expected) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue(state);

  expect(await networkMonitor.isConnected()).toBe(expected);
});

it('reports no connection when the native query fails', async () => {
  jest.mocked(getNetworkStateAsync).mockRejectedValue(new Error('NetworkAccessException'));

  expect(await networkMonitor.isConnected()).toBe(false);
});

it('reports the loss of the connection', () => {
  const listener = jest.fn();
  networkMonitor.onConnectionChange(listener);

  jest.mocked(addNetworkStateListener).mock.lastCall?.[0]({ isConnected: false });

  expect(listener).toHaveBeenCalledWith(false);
});

it('removes the native listener on unsubscribe', () => {
  const remove = jest.fn();
  jest.mocked(addNetworkStateListener).mockReturnValue({ remove });
  const unsubscribe = networkMonitor.onConnectionChange(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalled();
});
