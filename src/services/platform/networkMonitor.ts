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
    const subscription = addNetworkStateListener((state) => listener(hasConnection(state)));
    return () => subscription.remove();
  },
};
