import { parseEntity } from '../../src/core/hub/parseEntities';
import { createEntity } from '../../test/fixtures/factories';
import {
  AREA_ENTITY_IDS,
  AREA_NAME,
  UNAVAILABLE_ENTITY_ID,
} from '../../test/hubContract/contractHub';
import demoStates from '../../test/hubContract/demoStates.json';
import { describeHubContract } from '../../test/hubContract/hubContract';
import { assertDemoHub } from '../../test/hubContract/requireDemoHub';
import { startFakeHub } from './startFakeHub';

// demoStates holds the demo entities of Home Assistant 2027.1.0, with the attributes that Tino reads.
describeHubContract(async (temperatureUnit) => {
  const { baseUrl, token, close } = await startFakeHub({
    temperatureUnit,
    entities: [
      ...demoStates[temperatureUnit].flatMap((wireEntity) => parseEntity(wireEntity) ?? []),
      createEntity({ entityId: UNAVAILABLE_ENTITY_ID, state: 'unavailable' }),
    ],
    areas: [{ areaId: 'salon', name: AREA_NAME, entityIds: [...AREA_ENTITY_IDS] }],
  });
  return { credentials: { baseUrl, token }, close };
});

it('refuses to run test:hub on a hub without the demo integration', async () => {
  const fakeHub = await startFakeHub();

  const check = assertDemoHub(fakeHub).finally(fakeHub.close);

  await expect(check).rejects.toThrow('does not have the demo integration');
});
