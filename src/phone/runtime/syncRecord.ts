import { z } from 'zod/v3';
import type { StoreApi } from 'zustand/vanilla';

import { INITIAL_SNAPSHOT_VERSION, snapshotVersionSchema } from '../../core/link/snapshot';
import { watchReportSchema } from '../../core/link/watchReport';
import { idSchema } from '../../core/model/fields';
import { createPersistedStore } from '../../services/storage/createPersistedStore';
import type { DocumentStorage } from '../../services/storage/documentStorage';

/** "Delete all data" retains this document, because it carries the deletion to the watch. */
export const SYNC_DOCUMENT_KEY = 'sync';

const syncRecordSchema = z.object({
  version: snapshotVersionSchema,
  acknowledgedRevision: z.number().int().nullable(),
  resetId: idSchema.nullable(),
  /** Still true at launch when the process was killed during "Delete all data". */
  isResetRunning: z.boolean(),
  /** A watch that holds data has not acknowledged resetId. */
  isResetPending: z.boolean(),
  /**
   * A reinstalled phone has recovered the home and has no hub yet. Sync is paused, because a
   * snapshot without a hub would delete the token that the watch still uses.
   */
  isAwaitingHub: z.boolean(),
  isTokenOnWatch: z.boolean(),
  watchReport: watchReportSchema.nullable(),
});

export type SyncRecord = z.infer<typeof syncRecordSchema>;

const INITIAL_SYNC_RECORD: SyncRecord = {
  version: INITIAL_SNAPSHOT_VERSION,
  acknowledgedRevision: null,
  resetId: null,
  isResetRunning: false,
  isResetPending: false,
  isAwaitingHub: false,
  isTokenOnWatch: false,
  watchReport: null,
};

/** A failed write needs no report: the watch's next message restores the revision order. */
export function createSyncRecordStore(documents: DocumentStorage): StoreApi<SyncRecord> {
  return createPersistedStore(
    documents.openDocument(SYNC_DOCUMENT_KEY, syncRecordSchema, INITIAL_SYNC_RECORD),
  );
}
