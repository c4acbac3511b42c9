import { z } from 'zod/v3';

import type { Result } from '../../core/result';
import type { KeyValueStorage } from '../serviceTypes';

const SCHEMA_VERSION = 1;

const ARCHIVE_KEY_PREFIX = 'unreadable';

const envelopeSchema = z.object({
  schemaVersion: z.number().int().positive(),
  data: z.unknown().optional(),
});

export type WriteResult = Result<object, 'storage_failed'>;

export const STORAGE_FAILURE = { ok: false, errorCode: 'storage_failed' } as const;

export interface StorageProblem {
  key: string;
  /** `newer` means that a later release wrote the document. */
  cause: 'corrupt' | 'newer';
}

export interface StoredDocument<Value> {
  /** The stored value; defaultValue when the document is absent or unreadable. */
  initialValue: Value;
  /** Fails while the stored document is unreadable. Throws when value does not match the schema. */
  writeValue(value: Value): WriteResult;
  /** Removes the document, also when it is unreadable. */
  removeValue(): WriteResult;
}

/** Versioned, validated JSON documents, one per key. An unreadable one is never overwritten. */
export interface DocumentStorage {
  openDocument<Value>(
    key: string,
    schema: z.ZodType<Value>,
    defaultValue: NoInfer<Value>,
  ): StoredDocument<Value>;
  listProblems(): StorageProblem[];
  /** Moves each unreadable document to an archive key, which makes its own key writable. */
  archiveUnreadableDocuments(): WriteResult;
  /** Removes every key, archives included, except the readable documents in retainedKeys. */
  removeAllDocuments(retainedKeys: string[]): WriteResult;
}

function attemptWrite(write: () => void): WriteResult {
  try {
    write();
    return { ok: true };
  } catch {
    return STORAGE_FAILURE;
  }
}

export function createDocumentStorage(storage: KeyValueStorage): DocumentStorage {
  const causesByKey = new Map<string, StorageProblem['cause']>();

  function readDocument<Value>(
    key: string,
    schema: z.ZodType<Value>,
    defaultValue: Value,
  ): Result<{ value: Value }, StorageProblem['cause']> {
    try {
      const text = storage.getString(key);
      if (text === undefined) return { ok: true, value: defaultValue };
      const { schemaVersion, data } = envelopeSchema.parse(JSON.parse(text));
      if (schemaVersion > SCHEMA_VERSION) return { ok: false, errorCode: 'newer' };
      return { ok: true, value: schema.parse(data) };
    } catch {
      return { ok: false, errorCode: 'corrupt' };
    }
  }

  function removeDocument(key: string): void {
    storage.removeKey(key);
    causesByKey.delete(key);
  }

  function archiveDocument(key: string): void {
    const prefix = `${ARCHIVE_KEY_PREFIX}.${key}.`;
    const archiveCount = storage.listKeys().filter((name) => name.startsWith(prefix)).length;
    storage.setString(`${prefix}${archiveCount}`, storage.getString(key) ?? '');
    removeDocument(key);
  }

  return {
    openDocument(key, schema, defaultValue) {
      const result = readDocument(key, schema, defaultValue);
      if (!result.ok) causesByKey.set(key, result.errorCode);
      return {
        initialValue: result.ok ? result.value : defaultValue,
        writeValue(value) {
          if (causesByKey.has(key)) return STORAGE_FAILURE;
          const text = JSON.stringify({ schemaVersion: SCHEMA_VERSION, data: schema.parse(value) });
          return attemptWrite(() => storage.setString(key, text));
        },
        removeValue: () => attemptWrite(() => removeDocument(key)),
      };
    },
    listProblems: () => [...causesByKey].map(([key, cause]) => ({ key, cause })),
    archiveUnreadableDocuments: () =>
      attemptWrite(() => [...causesByKey.keys()].forEach(archiveDocument)),
    removeAllDocuments: (retainedKeys) =>
      attemptWrite(() =>
        storage
          .listKeys()
          .filter((key) => !retainedKeys.includes(key) || causesByKey.has(key))
          .forEach(removeDocument),
      ),
  };
}
