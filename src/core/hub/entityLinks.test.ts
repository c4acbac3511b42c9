import {
  createDevice,
  createEntity,
  createHome,
  createMapping,
} from '../../../test/fixtures/factories';
import { clearEntityLinks, linkDeviceToEntity, relinkDevices } from './entityLinks';
import { listRelinkProposals } from './relinkProposals';

const lamp = createDevice({ name: 'Floor lamp', entityId: 'light.floor_lamp' });
const lampEntity = createEntity({ name: 'Hue 7', entityId: 'light.floor_lamp' });
const renamedEntity = createEntity({ name: 'floor LAMP', entityId: 'light.renamed' });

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
