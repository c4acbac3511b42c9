import { FAKE_HUB_AREAS, FAKE_HUB_ENTITIES } from '../../dev/fakeHub/fakeHubHome';
import { FAKE_HUB_TOKEN } from '../../dev/fakeHub/fakeHubSettings';
import type { HubCredentials, HubErrorCode } from '../../src/core/hub/hubClient';
import type { InMemoryHubOptions } from '../../src/core/hub/inMemoryHub';
import { createSimulatedHub } from '../fakes/simulatedHub';

export const TEST_HUB_CREDENTIALS: HubCredentials = {
  baseUrl: 'http://homeassistant.local:8123',
  token: FAKE_HUB_TOKEN,
};

/** An error code fails each request at once; `timeout` fails it when its timeout has passed. */
type TestHubFailure = HubErrorCode | 'timeout' | null;

/** Returns a simulated hub with the entities, the areas and the token of dev/fakeHub. */
export function createTestHub(options: Partial<InMemoryHubOptions>) {
  const hub = createSimulatedHub({
    entities: FAKE_HUB_ENTITIES,
    areas: FAKE_HUB_AREAS,
    ...options,
  });
  let failure: TestHubFailure = null;

  hub.setFault(({ token }) => {
    if (failure === 'timeout') return { errorCode: 'unreachable', replyDelayMs: Infinity };
    if (failure) return { errorCode: failure };
    return token === FAKE_HUB_TOKEN ? {} : { errorCode: 'unauthorized' };
  });

  return {
    ...hub,
    setFailure(nextFailure: TestHubFailure) {
      failure = nextFailure;
    },
  };
}
