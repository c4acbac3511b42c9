import { createStore, type StoreApi } from 'zustand/vanilla';

import type { HubClient, HubErrorCode, HubResult } from '../../core/hub/hubClient';
import type { HubArea, HubEntity } from '../../core/hub/hubEntity';
import type { Result } from '../../core/result';
import type { DataStores } from './dataStores';

export type EntityErrorCode = HubErrorCode | 'no_hub';

interface EntityList {
  /** Returns to `idle` when the hub or the mode changes. Demo mode is always `ready`. */
  status: 'idle' | 'loading' | 'ready' | 'failed';
  errorCode: EntityErrorCode | null;
  /** The last list that loaded, which a running or failed reload keeps. */
  entities: HubEntity[];
  entitiesById: ReadonlyMap<string, HubEntity>;
}

export interface EntityState extends EntityList {
  /** Empty until loaded, and when the hub's WebSocket API cannot be reached. */
  areas: HubArea[];
  loadEntities(): Promise<void>;
  loadAreas(): Promise<void>;
  /** Replaces a listed entity with the state that an action returned. */
  updateEntity(entity: HubEntity): void;
}

function createEntityList(status: EntityList['status'], entities: HubEntity[]): EntityList {
  const entitiesById = new Map(entities.map((entity) => [entity.entityId, entity]));
  return { status, errorCode: null, entities, entitiesById };
}

export function createEntityStore({
  settingsStore,
  hubStore,
  demoStore,
}: DataStores): StoreApi<EntityState> {
  const isDemoMode = (): boolean => settingsStore.getState().settings.demoMode;
  const getSourceId = (): string | undefined =>
    isDemoMode() ? 'demo' : hubStore.getState().connection?.id;
  const createInitialList = (): EntityList =>
    isDemoMode()
      ? createEntityList('ready', demoStore.getState().entities)
      : createEntityList('idle', []);

  let sourceId = getSourceId();

  /** Resolves to null when the source changed before the reply arrived. */
  async function requestFromHub<Value extends object>(
    sendRequest: (hubClient: HubClient) => Promise<HubResult<Value>>,
  ): Promise<Result<Value, EntityErrorCode> | null> {
    const { connection, loadToken, createHubClient } = hubStore.getState();
    const hubToken = await loadToken();
    if (connection?.id !== sourceId) return null;
    if (!hubToken) return { ok: false, errorCode: connection ? 'unauthorized' : 'no_hub' };
    const result = await sendRequest(createHubClient(hubToken));
    return connection?.id === sourceId ? result : null;
  }

  const store = createStore<EntityState>((set, get) => ({
    ...createInitialList(),
    areas: [],
    async loadEntities() {
      if (isDemoMode() || get().status === 'loading') return;
      set({ status: 'loading', errorCode: null });
      const result = await requestFromHub((hubClient) => hubClient.listEntities());
      if (result === null) return;
      if (result.ok) set(createEntityList('ready', result.entities));
      else set({ status: 'failed', errorCode: result.errorCode });
    },
    async loadAreas() {
      if (isDemoMode()) return;
      const result = await requestFromHub((hubClient) => hubClient.listAreas());
      if (result?.ok) set({ areas: result.areas });
    },
    updateEntity(entity) {
      const { entities, entitiesById } = get();
      const previous = entitiesById.get(entity.entityId);
      if (!previous) return;
      set({
        entities: entities.map((listed) => (listed === previous ? entity : listed)),
        entitiesById: new Map(entitiesById).set(entity.entityId, entity),
      });
    },
  }));

  function resetOnSourceChange(): void {
    if (getSourceId() === sourceId) return;
    sourceId = getSourceId();
    store.setState({ ...createInitialList(), areas: [] });
  }

  settingsStore.subscribe(resetOnSourceChange);
  hubStore.subscribe(resetOnSourceChange);
  demoStore.subscribe(() => {
    if (isDemoMode()) store.setState(createInitialList());
  });

  return store;
}
