import { FAKE_HUB_AREAS, FAKE_HUB_ENTITIES } from '../../dev/fakeHub/fakeHubHome';
import { FAKE_HUB_TOKEN } from '../../dev/fakeHub/fakeHubSettings';
import { systemClock, type Clock } from '../../src/core/clock';
import {
  HUB_TIMEOUT_MS,
  type HubClient,
  type HubCredentials,
  type HubErrorCode,
  type HubFailure,
  type HubRequestOptions,
  type ServiceCall,
} from '../../src/core/hub/hubClient';
import { createInMemoryHub, type InMemoryHubOptions } from '../../src/core/hub/inMemoryHub';

export const TEST_HUB_CREDENTIALS: HubCredentials = {
  baseUrl: 'http://homeassistant.local:8123',
  token: FAKE_HUB_TOKEN,
};

export interface TestHubOptions extends Partial<InMemoryHubOptions> {
  clock?: Clock;
}

/** An error code fails each request at once; `timeout` fails it when its timeout has passed. */
type TestHubFailure = HubErrorCode | 'timeout' | null;

/** The in-memory hub behind clients that check the token, record requests and can fail. */
export function createTestHub({ clock = systemClock, ...options }: TestHubOptions = {}) {
  const hub = createInMemoryHub({ entities: FAKE_HUB_ENTITIES, areas: FAKE_HUB_AREAS, ...options });
  /** The HubClient method of every request, oldest first. */
  const requests: (keyof HubClient)[] = [];
  /** Every POST that was sent, whether or not the hub applied it. */
  const serviceCalls: ServiceCall[] = [];
  let failure: TestHubFailure = null;

  function createClient({ token }: HubCredentials): HubClient {
    async function findFailure(
      methodName: keyof HubClient,
      { timeoutMs = HUB_TIMEOUT_MS }: HubRequestOptions = {},
    ): Promise<HubFailure | null> {
      requests.push(methodName);
      if (failure === 'timeout') {
        await new Promise<void>((resolve) => clock.startTimer(resolve, timeoutMs));
        return { ok: false, errorCode: 'unreachable' };
      }
      if (failure) return { ok: false, errorCode: failure };
      return token === FAKE_HUB_TOKEN ? null : { ok: false, errorCode: 'unauthorized' };
    }

    return {
      getStatus: async (request) => (await findFailure('getStatus', request)) ?? hub.getStatus(),
      getTemperatureUnit: async () =>
        (await findFailure('getTemperatureUnit')) ?? hub.getTemperatureUnit(),
      listEntities: async () => (await findFailure('listEntities')) ?? hub.listEntities(),
      listAreas: async () => (await findFailure('listAreas')) ?? hub.listAreas(),
      getEntityState: async (entityId, request) =>
        (await findFailure('getEntityState', request)) ?? hub.getEntityState(entityId),
      async callService(call, request) {
        serviceCalls.push(call);
        return (await findFailure('callService', request)) ?? hub.callService(call);
      },
    };
  }

  return {
    createClient,
    requests,
    serviceCalls,
    getEntities: hub.getEntities,
    setEntities: hub.setEntities,
    findEntity: (entityId: string) =>
      hub.getEntities().find((entity) => entity.entityId === entityId),
    setFailure(nextFailure: TestHubFailure) {
      failure = nextFailure;
    },
  };
}
