import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { NetworkMonitor } from '../serviceTypes';

/** Ignores isInternetReachable: a hub on the local network needs no internet access. */
function hasConnection(state: NetworkState): boolean {
  return state.isConnected === true;
}

export const networkMonitor: NetworkMonitor = {
  async isConnected() {
    try {
      return hasConnection(await getNetworkStateAsync());
    } catch {
      return false;
    }
  },
  onConnectionChange(listener) {
    let previousState: NetworkState | null = null;
    // Android also sends an event for each change of signal strength on the same network.
    const subscription = addNetworkStateListener((state) => {
      const isSameNetwork =
        state.type === previousState?.type && state.isConnected === previousState?.isConnected;
      previousState = state;
      if (!isSameNetwork) listener(hasConnection(state));
    });
    return () => subscription.remove();
  },
};
