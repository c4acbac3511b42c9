import { startFakeHub } from '../dev/fakeHub/startFakeHub';
import { parseEntity } from '../src/core/hub/parseEntities';
import { createEntity } from './factories';
import { AREA_ENTITY_IDS, AREA_NAME, UNAVAILABLE_ENTITY_ID } from './hubContract/contractHub';
// The demo entities of Home Assistant 2027.1.0, reduced to the attributes that Tino reads.
import demoStates from './hubContract/demoStates.json';
import { describeHubContract } from './hubContract/hubContract';
import { assertDemoHub } from './hubContract/requireDemoHub';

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
