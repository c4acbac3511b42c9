import { getTimestamp, systemClock, type Clock } from '../clock';
import type { TemperatureUnit } from '../model/hubConnection';
import type { Unsubscribe } from '../subscription';
import type { HubClient } from './hubClient';
import type { HubArea, HubEntity } from './hubEntity';
import { simulateServiceCall } from './simulation/simulateServiceCall';

export interface InMemoryHubOptions {
  entities: HubEntity[];
  areas?: HubArea[];
  temperatureUnit?: TemperatureUnit;
  /** Supplies the activation time of scenes, scripts and buttons. */
  clock?: Clock;
}

export interface InMemoryHub extends HubClient {
  /** Returns the same array until an entity changes. */
  getEntities(): HubEntity[];
  /** Does nothing when entities is the current array, so a listener can write it back. */
  setEntities(entities: HubEntity[]): void;
  onEntitiesChange(listener: (entities: HubEntity[]) => void): Unsubscribe;
}

/** Returns the hub of demo mode. It answers as Home Assistant does and makes no request. */
export function createInMemoryHub({
  entities: initialEntities,
  areas = [],
  temperatureUnit = '°C',
  clock = systemClock,
}: InMemoryHubOptions): InMemoryHub {
  let entities = initialEntities;
  const listeners = new Set<(entities: HubEntity[]) => void>();

  function findEntity(entityId: string): HubEntity | undefined {
    return entities.find((entity) => entity.entityId === entityId);
  }

  function setEntities(nextEntities: HubEntity[]): void {
    if (nextEntities === entities) return;
    entities = nextEntities;
    listeners.forEach((listener) => listener(entities));
  }

  return {
    getStatus: async () => ({ ok: true }),
    getTemperatureUnit: async () => ({ ok: true, temperatureUnit }),
    listEntities: async () => ({ ok: true, entities }),
    listAreas: async () => ({ ok: true, areas }),
    getEntityState: async (entityId) => ({ ok: true, entity: findEntity(entityId) ?? null }),
    async callService(call) {
      const targetEntity = findEntity(call.entityId);
      const result = simulateServiceCall(call, targetEntity, getTimestamp(clock));
      const [changedEntity] = result.ok ? result.changedEntities : [];
      if (changedEntity) {
        setEntities(entities.map((entity) => (entity === targetEntity ? changedEntity : entity)));
      }
      return result;
    },
    getEntities: () => entities,
    setEntities,
    onEntitiesChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
