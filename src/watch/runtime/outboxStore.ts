import { z } from 'zod/v3';
import type { StoreApi } from 'zustand/vanilla';

import { actionLogEntrySchema } from '../../core/model/actionLog';
import { createPersistedStore } from '../../services/storage/createPersistedStore';
import type { DocumentStorage } from '../../services/storage/documentStorage';

/** The log entries that the phone has not acknowledged, newest first. */
const outboxSchema = z.object({ entries: z.array(actionLogEntrySchema) });

export type Outbox = z.infer<typeof outboxSchema>;

export const EMPTY_OUTBOX: Outbox = { entries: [] };

export function createOutboxStore(documents: DocumentStorage): StoreApi<Outbox> {
  return createPersistedStore(documents.openDocument('logOutbox', outboxSchema, EMPTY_OUTBOX));
}
