import type { Result } from '../../core/result';
import { createTaskQueue } from '../../core/taskQueue';
import type { SecureStorage } from '../serviceTypes';
import { STORAGE_FAILURE, type WriteResult } from './documentStorage';

/** SecureStorage whose operations run in call order and resolve to a result instead of rejecting. */
export interface Keystore {
  readSecret(key: string): Promise<Result<{ secret: string | null }, 'storage_failed'>>;
  writeSecret(key: string, secret: string): Promise<WriteResult>;
  deleteSecret(key: string): Promise<WriteResult>;
}

export function createKeystore(secureStorage: SecureStorage): Keystore {
  const enqueueTask = createTaskQueue();

  function enqueueOperation<Success>(
    runOperation: () => Promise<Success>,
  ): Promise<Success | typeof STORAGE_FAILURE> {
    // The native error is discarded, because its text could quote the secret.
    return enqueueTask(runOperation).catch(() => STORAGE_FAILURE);
  }

  return {
    readSecret: (key) =>
      enqueueOperation(async () => ({ ok: true, secret: await secureStorage.getSecret(key) })),
    writeSecret: (key, secret) =>
      enqueueOperation(async () => {
        await secureStorage.setSecret(key, secret);
        return { ok: true };
      }),
    deleteSecret: (key) =>
      enqueueOperation(async () => {
        await secureStorage.deleteSecret(key);
        return { ok: true };
      }),
  };
}
