import {
  createDevice,
  createEntity,
  createHome,
  createMapping,
} from '../../../test/fixtures/factories';
import type { Device } from '../model/device';
import type { HubEntity } from './hubEntity';
import { listRelinkProposals } from './relinkProposals';

const lamp = createDevice({ name: 'Floor lamp', entityId: 'light.floor_lamp' });
const lampEntity = createEntity({ name: 'Hue 7', entityId: 'light.floor_lamp' });
const renamedEntity = createEntity({ name: 'floor LAMP', entityId: 'light.renamed' });

function listProposals(devices: Device[], entities: HubEntity[]) {
  return listRelinkProposals(createHome({ devices }), entities);
}

describe('listRelinkProposals', () => {
  it('omits a device whose entity is on the hub', () => {
    expect(listProposals([lamp], [lampEntity])).toEqual([]);
  });

  it('prefers the remembered entity to one with the same name', () => {
    const proposals = listProposals([{ ...lamp, entityId: null }], [renamedEntity, lampEntity]);

    expect(proposals).toMatchObject([{ entity: lampEntity }]);
  });

  it('matches a renamed entity by name', () => {
    expect(listProposals([lamp], [renamedEntity])).toEqual([
      { device: lamp, entity: renamedEntity },
    ]);
  });

  it('proposes nothing when two entities have the name', () => {
    const sameNameEntity = { ...renamedEntity, entityId: 'light.other' };

    expect(listProposals([lamp], [renamedEntity, sameNameEntity])).toMatchObject([
      { entity: null },
    ]);
  });

  it('proposes no entity of another domain', () => {
    const plug = { ...renamedEntity, entityId: 'switch.floor_lamp' };

    expect(listProposals([lamp], [plug])).toMatchObject([{ entity: null }]);
  });

  it('proposes no entity that another device uses', () => {
    const otherDevice = createDevice({ entityId: renamedEntity.entityId });

    expect(listProposals([lamp, otherDevice], [renamedEntity])).toMatchObject([{ entity: null }]);
  });

  it('takes the domain of a device created in demo mode from its mappings', () => {
    const fan = createDevice({
      name: 'Fan',
      domain: 'other',
      entityId: null,
      lastHubEntityId: null,
    });
    const mappings = [createMapping({ deviceId: fan.id, service: 'fan.toggle' })];
    const fanEntity = createEntity({ name: 'Fan', entityId: 'fan.bedroom' });

    const proposals = listRelinkProposals(createHome({ devices: [fan], mappings }), [fanEntity]);

    expect(proposals).toMatchObject([{ entity: fanEntity }]);
  });

  it('proposes a lock, not its sensor, for a demo device without mappings', () => {
    const name = 'Back door';
    const door = createDevice({ name, domain: 'other', entityId: null, lastHubEntityId: null });
    const lock = createEntity({ name, entityId: 'lock.back_door' });
    const sensor = createEntity({ name, entityId: 'binary_sensor.back_door' });

    expect(listProposals([door], [lock, sensor])).toMatchObject([{ entity: lock }]);
  });
});
