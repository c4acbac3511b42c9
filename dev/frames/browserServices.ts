import { createHttpHubClient } from '../../src/services/hub/createHttpHubClient';
import type { CommonServices, KeyValueStorage } from '../../src/services/serviceTypes';

/** sessionStorage survives a reload and ends with the tab, so no token stays on the disk. */
function createSessionStorage(prefix: string): KeyValueStorage {
  return {
    getString: (key) => sessionStorage.getItem(prefix + key) ?? undefined,
    setString: (key, value) => sessionStorage.setItem(prefix + key, value),
    removeKey: (key) => sessionStorage.removeItem(prefix + key),
    listKeys: () =>
      Object.keys(sessionStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}

/** Returns the stand-ins that the phone and the watch have in common. The hub client is real. */
export function createBrowserServices(): Omit<CommonServices, 'watchLink' | 'lifecycle'> {
  const secrets = createSessionStorage(`${window.name}-keystore:`);
  return {
    clock: window.parent.simulator.clock,
    createId: () => crypto.randomUUID(),
    storage: createSessionStorage(`${window.name}:`),
    secureStorage: {
      getSecret: async (key) => secrets.getString(key) ?? null,
      setSecret: async (key, secret) => secrets.setString(key, secret),
      deleteSecret: async (key) => secrets.removeKey(key),
    },
    createHubClient: createHttpHubClient,
    getSystemLocales: () => [...navigator.languages],
    setKeepAwake: () => undefined,
  };
}
