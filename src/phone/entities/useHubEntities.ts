import { useEffect } from 'react';
import type { StoreApi } from 'zustand/vanilla';

import { createEntityIndex, type IndexedEntity } from '../../core/hub/entityIndex';
import type { EntityErrorCode, EntityState } from '../runtime/entityStore';
import { useEntityStore, useHubStore, usePhoneRuntime } from '../runtime/PhoneRuntimeContext';

export interface HubEntities {
  index: IndexedEntity[];
  /** True only while there is no earlier list to show. */
  isLoading: boolean;
  errorCode: EntityErrorCode | null;
  reloadEntities: () => void;
}

/** The areas are read second, so a revoked token adds one failure toward an IP ban, not two. */
async function loadEntitiesAndAreas(entityStore: StoreApi<EntityState>): Promise<void> {
  await entityStore.getState().loadEntities();
  if (entityStore.getState().status !== 'failed') await entityStore.getState().loadAreas();
}

/** Reads the hub's entities and areas on mount, and again after the connection changes. */
export function useHubEntities(): HubEntities {
  const { entityStore } = usePhoneRuntime();
  const { status, errorCode, entities, areas } = useEntityStore((state) => state);
  const connectionId = useHubStore(({ connection }) => connection?.id);

  useEffect(() => {
    void loadEntitiesAndAreas(entityStore);
  }, [entityStore, connectionId]);

  return {
    index: createEntityIndex(entities, areas),
    isLoading: (status === 'idle' || status === 'loading') && entities.length === 0,
    errorCode,
    reloadEntities: () => void loadEntitiesAndAreas(entityStore),
  };
}
