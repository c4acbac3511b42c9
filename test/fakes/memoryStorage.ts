import type { KeyValueStorage, SecureStorage } from '../../src/services/serviceTypes';

export function createMemoryStorage(): KeyValueStorage & { values: Map<string, string> } {
  const values = new Map<string, string>();
  return {
    values,
    getString: (key) => values.get(key),
    setString: (key, value) => void values.set(key, value),
    removeKey: (key) => void values.delete(key),
    listKeys: () => [...values.keys()],
  };
}

export function createMemorySecureStorage(): SecureStorage & { secrets: Map<string, string> } {
  const secrets = new Map<string, string>();
  return {
    secrets,
    getSecret: async (key) => secrets.get(key) ?? null,
    setSecret: async (key, secret) => void secrets.set(key, secret),
    deleteSecret: async (key) => void secrets.delete(key),
  };
}
