import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from 'expo-network';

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

it.each([
  ['reports the loss of Wi-Fi', NetworkStateType.NONE, false, [[false]]],
  ['reports a change from Wi-Fi to Bluetooth', NetworkStateType.BLUETOOTH, true, [[true]]],
  ['ignores a repeated event for Wi-Fi', NetworkStateType.WIFI, true, []],
])('%s', (_description, type, isConnected, expectedCalls) => {
  const listener = jest.fn();
  networkMonitor.onConnectionChange(listener);
  const [emitState] = jest.mocked(addNetworkStateListener).mock.lastCall!;
  emitState({ type: NetworkStateType.WIFI, isConnected: true });
  listener.mockClear();

  emitState({ type, isConnected });

  expect(listener.mock.calls).toEqual(expectedCalls);
});

it('removes the native listener on unsubscribe', () => {
  const remove = jest.fn();
  jest.mocked(addNetworkStateListener).mockReturnValue({ remove });
  const unsubscribe = networkMonitor.onConnectionChange(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalled();
});
