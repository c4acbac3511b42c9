import type { HubClient } from '../../src/core/hub/hubClient';
import type { CommonServices } from '../../src/services/serviceTypes';

interface ProcessFaults {
  /** Selects the storage keys whose writes throw, as on a full disk. */
  isWriteFailing: (key: string) => boolean;
  isKeystoreFailing: boolean;
  /** The process dies when it attempts one more storage or keystore write than this. */
  remainingWriteCount: number;
}

export const NO_PROCESS_FAULTS: ProcessFaults = {
  isWriteFailing: () => false,
  isKeystoreFailing: false,
  remainingWriteCount: Infinity,
};

interface Lifetime {
  isAlive: boolean;
}

/** Returns services as one process sees them: with faults, and without effect once it is dead. */
function wrapServices(services: CommonServices, faults: ProcessFaults, lifetime: Lifetime) {
  const { clock, storage, secureStorage, watchLink } = services;

  function runIfAlive<Value>(runOperation: () => Promise<Value>): Promise<Value> {
    return lifetime.isAlive ? runOperation() : new Promise(() => {});
  }

  function countWrite(): void {
    if (!lifetime.isAlive) return;
    faults.remainingWriteCount -= 1;
    if (faults.remainingWriteCount < 0) lifetime.isAlive = false;
  }

  function writeStorage(key: string, write: () => void): void {
    countWrite();
    if (faults.isWriteFailing(key)) throw new Error(`simulated write failure for ${key}`);
    if (lifetime.isAlive) write();
  }

  function accessKeystore<Value>(runOperation: () => Promise<Value>): Promise<Value> {
    if (faults.isKeystoreFailing) return Promise.reject(new Error('simulated keystore failure'));
    return runIfAlive(runOperation);
  }

  function writeKeystore(write: () => Promise<void>): Promise<void> {
    countWrite();
    return accessKeystore(write);
  }

  function wrapHubClient(hubClient: HubClient): HubClient {
    return {
      ...hubClient,
      getStatus: (options) => runIfAlive(() => hubClient.getStatus(options)),
      callService: (call, options) => runIfAlive(() => hubClient.callService(call, options)),
    };
  }

  return {
    clock: {
      getTimeMs: clock.getTimeMs,
      startTimer: (callback, delayMs) =>
        clock.startTimer(() => lifetime.isAlive && callback(), delayMs),
    },
    storage: {
      ...storage,
      setString: (key, value) => writeStorage(key, () => storage.setString(key, value)),
      removeKey: (key) => writeStorage(key, () => storage.removeKey(key)),
    },
    secureStorage: {
      getSecret: (key) => accessKeystore(() => secureStorage.getSecret(key)),
      setSecret: (key, secret) => writeKeystore(() => secureStorage.setSecret(key, secret)),
      deleteSecret: (key) => writeKeystore(() => secureStorage.deleteSecret(key)),
    },
    watchLink: {
      ...watchLink,
      sendMessage: (payload) => runIfAlive(() => watchLink.sendMessage(payload)),
    },
    createHubClient: (credentials) => wrapHubClient(services.createHubClient(credentials)),
  } satisfies Partial<CommonServices>;
}

/** Runs one app on services as a process that can be killed, even between two writes. */
export function createAppProcess<
  Services extends CommonServices,
  Runtime extends { dispose(): void },
>(services: Services, createRuntime: (services: Services) => Runtime) {
  const faults = { ...NO_PROCESS_FAULTS };
  let lifetime: Lifetime = { isAlive: true };
  const startRuntime = () =>
    createRuntime({ ...services, ...wrapServices(services, faults, lifetime) });

  const appProcess = {
    services,
    faults,
    runtime: startRuntime(),
    isAlive: () => lifetime.isAlive,
    killProcess() {
      lifetime.isAlive = false;
      appProcess.runtime.dispose();
    },
    restartProcess() {
      appProcess.killProcess();
      lifetime = { isAlive: true };
      faults.remainingWriteCount = Infinity;
      appProcess.runtime = startRuntime();
    },
  };
  return appProcess;
}
