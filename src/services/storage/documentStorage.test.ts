import fc from 'fast-check';
import { z } from 'zod/v3';

import { createMemoryStorage } from '../../../test/fakes/memoryStorage';
import { createDocumentStorage, STORAGE_FAILURE } from './documentStorage';

const KEY = 'names';

function openNames(storage = createMemoryStorage()) {
  const documents = createDocumentStorage(storage);
  const document = documents.openDocument(KEY, z.array(z.string().min(1)), []);
  return { storage, documents, document };
}

function openStoredText(text: string, storage = createMemoryStorage()) {
  storage.setString(KEY, text);
  return openNames(storage);
}

function throwStorageError(): never {
  throw new Error('simulated storage failure');
}

it('reads back any value that it wrote', () => {
  fc.assert(
    fc.property(fc.array(fc.string({ unit: 'binary', minLength: 1 })), (names) => {
      const { storage, document } = openNames();

      document.writeValue(names);

      expect(openNames(storage).document.initialValue).toEqual(names);
    }),
  );
});

it('writes nothing when it opens an absent document', () => {
  expect(openNames().storage.listKeys()).toEqual([]);
});

it.each([
  ['', 'corrupt'],
  ['{"schemaVersion":1,"data":["Sof', 'corrupt'],
  ['["Sofa"]', 'corrupt'],
  ['{"schemaVersion":1,"data":[7]}', 'corrupt'],
  ['{"schemaVersion":2,"data":["Sofa"]}', 'newer'],
  ['{"schemaVersion":2,"records":[]}', 'newer'],
])('reports %j as %s', (text, cause) => {
  expect(openStoredText(text).documents.listProblems()).toEqual([{ key: KEY, cause }]);
});

it('never overwrites text that it cannot read', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.json()), (text) => {
      const { storage, document } = openStoredText(text);

      document.writeValue(['Sofa']);

      expect(storage.getString(KEY)).toBe(text);
    }),
  );
});

it('reports a document whose read throws', () => {
  const { documents } = openNames({ ...createMemoryStorage(), getString: throwStorageError });

  expect(documents.listProblems()).toEqual([{ key: KEY, cause: 'corrupt' }]);
});

it('reports a write that throws', () => {
  const { document } = openNames({ ...createMemoryStorage(), setString: throwStorageError });

  expect(document.writeValue(['Sofa'])).toEqual(STORAGE_FAILURE);
});

it('throws instead of storing a value that it could not read again', () => {
  expect(() => openNames().document.writeValue([''])).toThrow();
});

describe('archiving', () => {
  it('keeps the text of every earlier archive', () => {
    const { storage, documents } = openStoredText('first');
    documents.archiveUnreadableDocuments();

    openStoredText('second', storage).documents.archiveUnreadableDocuments();

    expect([...storage.values.values()]).toEqual(['first', 'second']);
  });

  it('leaves the document in place when the copy fails', () => {
    const { storage, documents } = openStoredText('corrupt');
    storage.setString = throwStorageError;

    documents.archiveUnreadableDocuments();

    expect(storage.getString(KEY)).toBe('corrupt');
  });

  it('does not protect the text from removeAllDocuments', () => {
    const { storage, documents } = openStoredText('corrupt');
    documents.archiveUnreadableDocuments();

    documents.removeAllDocuments([]);

    expect(storage.listKeys()).toEqual([]);
  });
});
