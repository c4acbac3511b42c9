import {
  createDevice,
  createEntity,
  createHome,
  createMapping,
  RECORD_CONTEXT,
} from '../../../test/fixtures/factories';
import type { Home } from '../model/home';
import { setDeviceEntity } from './setDeviceEntity';

const lamp = createDevice({ name: 'Floor lamp' });
const mappings = [createMapping({ deviceId: lamp.id, service: 'light.turn_off' })];

function linkLamp(entityId: string, name = lamp.name): Home {
  const home = createHome({ devices: [{ ...lamp, name }], mappings });
  const entity = createEntity({ entityId, name: 'Corner' });
  return setDeviceEntity(home, lamp.id, entity, { isDemo: false }, RECORD_CONTEXT);
}

describe('setDeviceEntity', () => {
  it('keeps the mappings for an entity of the same domain', () => {
    expect(linkLamp('light.corner').mappings).toEqual(mappings);
  });

  it('replaces the mappings for an entity of another domain', () => {
    const services = linkLamp('switch.corner').mappings.map(({ service }) => service);

    expect(new Set(services)).toEqual(new Set(['switch.toggle']));
  });

  it.each([
    ['', 'Corner'],
    ['Floor lamp', 'Floor lamp'],
  ])('changes the name %j to %j', (name, expectedName) => {
    expect(linkLamp('light.corner', name).devices[0]?.name).toBe(expectedName);
  });
});
