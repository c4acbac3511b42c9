import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStorage } from '../serviceTypes';

export function createMmkvStorage(): KeyValueStorage {
  // By default MMKV discards the whole file after a checksum or length error.
  const mmkv = createMMKV({ id: 'tino', recoveryStrategy: 'recover-on-error' });
  return {
    getString: (key) => mmkv.getString(key),
    setString: (key, value) => mmkv.set(key, value),
    removeKey: (key) => mmkv.remove(key),
    listKeys: () => mmkv.getAllKeys(),
  };
}
