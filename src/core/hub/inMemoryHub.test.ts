import { listCatalogActions } from '../actions/actionCatalog';
import { getTemperatureStep } from '../actions/targetTemperature';
import { createDemoEntity } from '../demo/demoEntities';
import { DEMO_ENTITY_KINDS } from '../demo/demoEntityTemplates';
import { createInMemoryHub } from './inMemoryHub';

// test/hubContract compares the replies of this hub with those of Home Assistant.

const lamp = createDemoEntity('light', 'Lamp');
const toggleCall = { service: 'light.toggle', entityId: lamp.entityId, data: {} };

it('notifies listeners when a call changes an entity', async () => {
  const hub = createInMemoryHub({ entities: [lamp] });
  const listener = jest.fn();
  hub.onEntitiesChange(listener);

  await hub.callService(toggleCall);

  expect(listener.mock.calls).toMatchObject([[[{ state: 'on' }]]]);
});

it('does not notify listeners when its own entities are written back', () => {
  const hub = createInMemoryHub({ entities: [lamp] });
  const listener = jest.fn();
  hub.onEntitiesChange(listener);

  hub.setEntities(hub.getEntities());

  expect(listener).not.toHaveBeenCalled();
});

it('restores the brightness of a light that is turned on again', async () => {
  const hub = createInMemoryHub({ entities: [lamp] });
  await hub.callService({ ...toggleCall, data: { brightness: 40 } });
  await hub.callService(toggleCall);

  await hub.callService(toggleCall);

  expect(hub.getEntities()).toMatchObject([{ attributes: { brightness: 40 } }]);
});

it.each(DEMO_ENTITY_KINDS)('accepts every catalog action of a demo %s', async (kind) => {
  const entity = createDemoEntity(kind, 'Example');
  const hub = createInMemoryHub({ entities: [entity] });
  const calls = listCatalogActions(entity, '°C')
    .filter((action) => getTemperatureStep(action) === null)
    .map(({ service, data }) => ({ service, data, entityId: entity.entityId }));

  const results = await Promise.all(calls.map((call) => hub.callService(call)));

  expect(new Set(results.map(({ ok }) => ok))).toEqual(new Set([true]));
});
