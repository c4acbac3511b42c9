import { createActionExecutor } from '../../src/core/actions/actionExecutor';
import { systemClock } from '../../src/core/clock';
import { HUB_TIMEOUT_MS, type HubCredentials } from '../../src/core/hub/hubClient';
import type { MappingData } from '../../src/core/model/actionMapping';
import type { TemperatureUnit } from '../../src/core/model/hubConnection';
import { createHttpHubClient } from '../../src/services/hub/createHttpHubClient';
import './installWebSocket';

export const AREA_NAME = 'Salón de Tino';
/** On a real hub, the first is in the area through its device and the second directly. */
export const AREA_ENTITY_IDS = ['light.bed_light', 'fan.ceiling_fan'] as const;
export const UNAVAILABLE_ENTITY_ID = 'light.tino_unavailable';

/** A hub with the demo integration's entities, the area above and the unavailable entity. */
export interface ContractHub {
  /** The token is a non-admin user's, on a hub that has such users. */
  credentials: HubCredentials;
  close(): Promise<void>;
}

export type StartContractHub = (temperatureUnit: TemperatureUnit) => Promise<ContractHub>;

/** Runs a hub for the tests of the enclosing describe block. */
export function setUpContractHub(startHub: StartContractHub, temperatureUnit: TemperatureUnit) {
  const executor = createActionExecutor(systemClock);
  let hub: ContractHub;

  beforeAll(async () => {
    hub = await startHub(temperatureUnit);
  });
  afterAll(() => hub.close());

  const createClient = (overrides: Partial<HubCredentials> = {}) =>
    createHttpHubClient({ ...hub.credentials, ...overrides });

  return {
    createClient,
    getBaseUrl: () => hub.credentials.baseUrl,
    callService: (service: string, entityId: string, data: MappingData = {}) =>
      createClient().callService({ service, entityId, data }),
    async getEntity(entityId: string) {
      const result = await createClient().getEntityState(entityId);
      if (!result.ok || !result.entity) throw new Error(`Cannot read ${entityId}`);
      return result.entity;
    },
    async listEntities() {
      const result = await createClient().listEntities();
      if (!result.ok) throw new Error(`listEntities failed with ${result.errorCode}`);
      return result.entities;
    },
    /** Runs the action as a gesture does, and returns the outcome that the watch shows. */
    async executeAction(service: string, entityId: string, data: MappingData = {}) {
      const { outcome } = await executor.executeAction({
        hubClient: createClient(),
        command: { service, entityId, data },
        deadlineMs: systemClock.getTimeMs() + HUB_TIMEOUT_MS,
        confirmState: true,
        temperatureUnit,
        isDemo: false,
      });
      return outcome;
    },
  };
}

export type HubFixture = ReturnType<typeof setUpContractHub>;
