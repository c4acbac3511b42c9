import { createDevice } from '../../../test/fixtures/factories';
import { createDemoEntity, createDemoEntityForDevice } from './demoEntities';

describe('createDemoEntity', () => {
  it.each([
    ['Lámpara de pie', 'light.lampara_de_pie'],
    ["Ana's lamp #2", 'light.ana_s_lamp_2'],
    ['💡', 'light.device'],
  ])('derives the entity ID of %j as %s', (name, expectedId) => {
    expect(createDemoEntity('light', name).entityId).toBe(expectedId);
  });

  it('adds a suffix to an entity ID that is taken', () => {
    const existingLamp = createDemoEntity('light', 'Lamp');

    expect(createDemoEntity('light', 'Lamp', [existingLamp]).entityId).toBe('light.lamp_2');
  });
});

describe('createDemoEntityForDevice', () => {
  it('uses the entity ID and name of the device', () => {
    const device = createDevice({ name: 'Desk lamp', entityId: 'light.hue_7' });

    const entity = createDemoEntityForDevice(device);

    expect(entity).toMatchObject({ entityId: 'light.hue_7', name: 'Desk lamp' });
  });

  it('keeps the device class that makes a cover need a hold', () => {
    const gate = createDevice({ entityId: 'cover.drive', domain: 'other', deviceClass: 'gate' });

    expect(createDemoEntityForDevice(gate).attributes.device_class).toBe('gate');
  });

  it('simulates a domain without a template as off', () => {
    const device = createDevice({ entityId: 'input_boolean.guests', domain: 'other' });

    expect(createDemoEntityForDevice(device).state).toBe('off');
  });
});
