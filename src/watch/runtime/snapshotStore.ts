import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  INITIAL_SNAPSHOT_VERSION,
  versionedSnapshotSchema,
  type Snapshot,
  type SnapshotVersion,
  type VersionedSnapshot,
} from '../../core/link/snapshot';
import type { DocumentStorage } from '../../services/storage/documentStorage';

export const SNAPSHOT_DOCUMENT_KEY = 'snapshot';

export interface SnapshotState {
  /** Null until the first sync. After "Delete all data" it has an empty home and no hub. */
  snapshot: Snapshot | null;
  version: SnapshotVersion;
  /** A stored document was corrupt or newer at this launch, and has been archived. */
  hasUnreadableData: boolean;
  /** Applies all of versionedSnapshot or, when it cannot be stored, none of it. */
  saveSnapshot(versionedSnapshot: VersionedSnapshot): void;
}

export function createSnapshotStore(documents: DocumentStorage): StoreApi<SnapshotState> {
  const schema = versionedSnapshotSchema.nullable();
  const document = documents.openDocument(SNAPSHOT_DOCUMENT_KEY, schema, null);

  return createStore<SnapshotState>((set) => ({
    snapshot: document.initialValue?.snapshot ?? null,
    version: document.initialValue?.version ?? INITIAL_SNAPSHOT_VERSION,
    hasUnreadableData: false,
    saveSnapshot({ snapshot, version }) {
      if (document.writeValue({ snapshot, version }).ok) set({ snapshot, version });
    },
  }));
}
