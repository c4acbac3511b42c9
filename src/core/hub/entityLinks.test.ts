import {
  createDevice,
  createEntity,
  createHome,
  createMapping,
} from '../../../test/fixtures/factories';
import type { Device } from '../model/device';
import {
  clearEntityLinks,
  linkDeviceToEntity,
  listRelinkProposals,
  relinkDevices,
} from './entityLinks';
import type { HubEntity } from './hubEntity';

const lamp = createDevice({ name: 'Floor lamp', entityId: 'light.floor_lamp' });
const lampEntity = createEntity({ name: 'Hue 7', entityId: 'light.floor_lamp' });
const renamedEntity = createEntity({ name: 'floor LAMP', entityId: 'light.renamed' });

function listProposals(devices: Device[], entities: HubEntity[]) {
  return listRelinkProposals(createHome({ devices }), entities);
}

describe('linkDeviceToEntity', () => {
  it('remembers the entity of a real hub', () => {
    const device = linkDeviceToEntity(lamp, renamedEntity, { isDemo: false });

    expect(device.lastHubEntityId).toBe('light.renamed');
  });

  it('does not remember a demo entity', () => {
    const device = linkDeviceToEntity(lamp, renamedEntity, { isDemo: true });

    expect(device.lastHubEntityId).toBe('light.floor_lamp');
  });

  it('keeps a hold that the user turned off when the same entity is linked again', () => {
    const gate = createEntity({ name: 'Gate', entityId: 'switch.gate' });
    const device = createDevice({ entityId: null, lastHubEntityId: gate.entityId });

    expect(linkDeviceToEntity(device, gate, { isDemo: false }).requiresHold).toBe(false);
  });
});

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
    const namesake = { ...renamedEntity, entityId: 'light.other' };

    expect(listProposals([lamp], [renamedEntity, namesake])).toMatchObject([{ entity: null }]);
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
});

describe('relinkDevices', () => {
  const home = createHome({ devices: [lamp], mappings: [createMapping({ deviceId: lamp.id })] });

  it('restores the home that clearEntityLinks changed', () => {
    const unlinkedHome = clearEntityLinks(home);
    const proposals = listRelinkProposals(unlinkedHome, [lampEntity]);

    const result = relinkDevices(unlinkedHome, proposals, { isDemo: false });

    expect(result).toEqual(home);
  });

  it('keeps the zone and mappings of a device whose entity was renamed', () => {
    const result = relinkDevices(home, [{ device: lamp, entity: renamedEntity }], {
      isDemo: false,
    });

    expect(result).toEqual({
      ...home,
      devices: [{ ...lamp, entityId: 'light.renamed', lastHubEntityId: 'light.renamed' }],
    });
  });
});
