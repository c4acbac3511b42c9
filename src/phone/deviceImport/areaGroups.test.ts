import { createEntity } from '../../../test/fixtures/factories';
import { createEntityIndex } from '../../core/hub/entityIndex';
import { listAreaGroups } from './areaGroups';

function createKitchenIndex(entityIds: string[], secondaryEntityIds: string[] = []) {
  return createEntityIndex(
    entityIds.map((entityId) => createEntity({ entityId })),
    [{ areaId: 'kitchen', name: 'Kitchen', entityIds, secondaryEntityIds }],
  );
}

it('omits the scenes and sensors of an area', () => {
  const index = createKitchenIndex(['light.pendant', 'scene.dinner', 'sensor.humidity']);

  expect(listAreaGroups(index, new Set())).toMatchObject([{ entityIds: ['light.pendant'] }]);
});

it("omits a switch that is a device's setting", () => {
  const index = createKitchenIndex(['switch.kettle', 'switch.kettle_led'], ['switch.kettle_led']);

  expect(listAreaGroups(index, new Set())).toMatchObject([{ entityIds: ['switch.kettle'] }]);
});

it('omits an area whose devices are all imported', () => {
  const index = createKitchenIndex(['light.pendant']);

  expect(listAreaGroups(index, new Set(['light.pendant']))).toEqual([]);
});
