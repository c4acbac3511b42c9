import { createDevice, createEntity, RECORD_CONTEXT } from '../../../test/fixtures/factories';
import { createDefaultMappings } from './defaultMappings';

function createMappingsFor(entityId: string, attributes = {}, deviceClass: string | null = null) {
  const device = createDevice({ entityId, deviceClass });
  return createDefaultMappings(device, createEntity({ entityId, attributes }), RECORD_CONTEXT);
}

describe('createDefaultMappings', () => {
  it('gives a dimmable light toggles and brightness steps', () => {
    const mappings = createMappingsFor('light.lamp', { supported_color_modes: ['brightness'] });

    expect(mappings.map(({ trigger, service, data }) => [trigger, service, data])).toEqual([
      ['tap', 'light.toggle', {}],
      ['snap', 'light.toggle', {}],
      ['flick_up', 'light.turn_on', { brightness_step_pct: 20 }],
      ['flick_down', 'light.turn_on', { brightness_step_pct: -20 }],
      ['rotate', 'light.turn_on', { brightness_step_pct: 20 }],
    ]);
  });

  it.each([
    ['media_player.tv', 128 + 256 + 1 + 16_384, 'snap', 'media_player.toggle'],
    ['media_player.speaker', 1 + 16_384, 'snap', 'media_player.media_play_pause'],
    ['media_player.speaker', 4, 'flick_down', 'media_player.volume_down'],
    ['climate.thermostat', 385, 'tap', 'climate.toggle'],
    ['climate.thermostat', 385, 'rotate', 'climate.set_temperature'],
    ['fan.ceiling', 49, 'flick_up', 'fan.increase_speed'],
    ['cover.blinds', 15, 'snap', 'cover.toggle'],
    ['cover.blinds', 15, 'flick_down', 'cover.close_cover'],
    ['switch.kettle', 0, 'snap', 'switch.toggle'],
    ['switch.kettle', 0, 'flick_up', undefined],
    ['scene.movie', 0, 'snap', 'scene.turn_on'],
  ])('maps %s with features %d from %s to %s', (entityId, features, trigger, expectedService) => {
    const mappings = createMappingsFor(entityId, { supported_features: features });

    expect(mappings.find((mapping) => mapping.trigger === trigger)?.service).toBe(expectedService);
  });

  it.each([
    ['lock.front_door', null],
    ['alarm_control_panel.home', null],
    ['cover.garage_door', 'garage'],
    ['script.good_night', null],
    ['button.restart', null],
  ])('gives %s no mappings', (entityId, deviceClass) => {
    expect(createMappingsFor(entityId, { supported_features: 3 }, deviceClass)).toEqual([]);
  });
});
