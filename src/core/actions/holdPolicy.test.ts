import { createDevice, createEntity } from '../../../test/fixtures/factories';
import { isHoldRequired, isHoldSuggested } from './holdPolicy';

describe('isHoldRequired', () => {
  it.each([
    ['lock.unlock', 'lock.front', null],
    ['lock.open', 'lock.front', null],
    ['nuki.lock_n_go', 'lock.front', null],
    ['alarm_control_panel.alarm_disarm', 'alarm_control_panel.home', null],
    ['cover.open_cover', 'cover.entrance', 'garage'],
    ['cover.toggle', 'cover.entrance', 'gate'],
    ['cover.set_cover_position', 'cover.entrance', 'door'],
    ['homeassistant.toggle', 'cover.entrance', 'garage'],
    ['lock.unlock', 'group.downstairs', null],
    ['cover.open_cover', 'group.downstairs', null],
  ])('is true for %s on %s of class %s', (service, entityId, deviceClass) => {
    expect(isHoldRequired(createDevice({ entityId, deviceClass }), { service })).toBe(true);
  });

  it.each([
    ['lock.lock', 'lock.front', null],
    ['alarm_control_panel.alarm_arm_away', 'alarm_control_panel.home', null],
    ['cover.close_cover', 'cover.entrance', 'garage'],
    ['cover.open_cover', 'cover.bedroom', 'blind'],
    ['light.toggle', 'light.bed_light', null],
  ])('is false for %s on %s of class %s', (service, entityId, deviceClass) => {
    expect(isHoldRequired(createDevice({ entityId, deviceClass }), { service })).toBe(false);
  });

  it('is true for any device with the hold setting', () => {
    expect(isHoldRequired(createDevice({ requiresHold: true }), { service: 'light.toggle' })).toBe(
      true,
    );
  });
});

describe('isHoldSuggested', () => {
  it.each([
    ['Garage Door', 'switch.relay_1'],
    ['Shelly 1', 'switch.driveway_gate'],
    ['Garage', 'button.relay_1'],
    ['GarageDoor2', 'switch.relay_1'],
    ['PORTÓN', 'switch.relay_1'],
    ['Abrir puerta', 'script.abrir'],
    ['Cochera', 'cover.motor'],
    ['Garage door and lights', 'scene.arrive'],
  ])('is true for "%s" (%s)', (name, entityId) => {
    expect(isHoldSuggested(createEntity({ name, entityId }))).toBe(true);
  });

  it.each([
    ['Front door', 'light.front_door'],
    ['Garage lights', 'switch.garage_lights'],
    ['Luz del garaje', 'switch.relay_1'],
    ['Outdoor plug', 'switch.outdoor_plug'],
    ['Zigbee gateway', 'switch.gateway'],
    ['Doorbell chime', 'switch.doorbell'],
  ])('is false for "%s" (%s)', (name, entityId) => {
    expect(isHoldSuggested(createEntity({ name, entityId }))).toBe(false);
  });

  it('is false for a garage cover, so that closing it needs no hold', () => {
    const entity = createEntity({
      entityId: 'cover.garage_door',
      attributes: { device_class: 'garage' },
    });

    expect(isHoldSuggested(entity)).toBe(false);
  });
});
