import { z } from 'zod/v3';

import { idSchema } from '../../core/model/fields';
import type { DocumentStorage } from '../../services/storage/documentStorage';

/** Far more than the requests of one deadline period, so an evicted ID has long expired. */
const MAX_REQUEST_ID_COUNT = 100;

/** Persists the latest request IDs, so that a restarted process also detects a duplicate. */
export interface RelayDeduplicator {
  /** Returns true when requestId is new and has been stored. Only then may it be answered. */
  claimRequest(requestId: string): boolean;
}

export function createRelayDeduplicator(documents: DocumentStorage): RelayDeduplicator {
  const document = documents.openDocument('relayRequestIds', z.array(idSchema), []);
  let requestIds = document.initialValue;

  return {
    claimRequest(requestId) {
      if (requestIds.includes(requestId)) return false;
      requestIds = [requestId, ...requestIds].slice(0, MAX_REQUEST_ID_COUNT);
      return document.writeValue(requestIds).ok;
    },
  };
}
