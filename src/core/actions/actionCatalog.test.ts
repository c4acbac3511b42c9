import { createEntity } from '../../../test/fixtures/factories';
import { findCatalogAction, listCatalogActions, listDomainActions } from './actionCatalog';

const POWER_IDS = ['toggle', 'turn_on', 'turn_off'];
const BRIGHTNESS_IDS = ['brightness_up', 'brightness_down', 'set_brightness'];
const TEMPERATURE_STEP_IDS = ['temperature_up', 'temperature_down'];

describe('listCatalogActions', () => {
  it.each([
    [['onoff'], POWER_IDS],
    [['rgbw'], [...POWER_IDS, ...BRIGHTNESS_IDS]],
    [['color_temp'], [...POWER_IDS, ...BRIGHTNESS_IDS, 'set_color_temperature']],
  ])('filters a light by its color modes %j', (colorModes, expectedIds) => {
    const entity = createEntity({ attributes: { supported_color_modes: colorModes } });

    expect(listCatalogActions(entity, '°C').map(({ id }) => id)).toEqual(expectedIds);
  });

  it.each([
    ['media_player', 256, ['turn_off']],
    ['media_player', 128 + 256, POWER_IDS],
    ['media_player', 1, []],
    ['media_player', 1 + 16_384, ['play_pause']],
    ['media_player', 1_024, ['volume_up', 'volume_down']],
    ['media_player', 4, ['volume_up', 'volume_down', 'set_volume']],
    ['media_player', 8 + 2_048, ['mute', 'unmute', 'select_source']],
    ['climate', 1, [...TEMPERATURE_STEP_IDS, 'set_temperature', 'set_hvac_mode']],
    ['climate', 2, [...TEMPERATURE_STEP_IDS, 'set_temperature_range', 'set_hvac_mode']],
    ['cover', 3, ['open_or_close', 'open', 'close']],
    ['cover', 240, ['open_tilt', 'close_tilt']],
    ['fan', 56, POWER_IDS],
    ['fan', 1, ['speed_up', 'speed_down', 'set_speed']],
    ['lock', 0, ['lock', 'unlock']],
    ['lock', 1, ['lock', 'unlock', 'unlatch']],
    ['scene', 0, ['activate_scene']],
    ['script', 0, ['run_script']],
    ['input_button', 0, ['press']],
    ['input_boolean', 0, POWER_IDS],
    ['sensor', 0, []],
  ])('filters a %s by supported_features %d', (entityDomain, features, expectedIds) => {
    const entity = createEntity({
      entityId: `${entityDomain}.example`,
      attributes: { supported_features: features },
    });

    expect(listCatalogActions(entity, '°C').map(({ id }) => id)).toEqual(expectedIds);
  });

  it("keeps a temperature control within the thermostat's limits", () => {
    const attributes = { supported_features: 1, min_temp: 33, max_temp: 46 };
    const entity = createEntity({ entityId: 'climate.wine_cooler', attributes });

    const action = listCatalogActions(entity, '°F').find(({ id }) => id === 'set_temperature');

    expect(action?.parameters).toMatchObject([
      { min: 33, max: 46, increment: 1, defaultValue: 46 },
    ]);
  });

  it("offers only the thermostat's own modes", () => {
    const entity = createEntity({
      entityId: 'climate.heater',
      attributes: { hvac_modes: ['off', 'heat'] },
    });

    const [action] = listCatalogActions(entity, '°C');

    expect(action?.parameters).toMatchObject([{ options: ['heat', 'off'] }]);
  });
});

describe('findCatalogAction', () => {
  it.each(['light', 'media_player', 'climate', 'cover', 'fan', 'lock'])(
    'identifies each %s action from its service and data',
    (entityDomain) => {
      const actions = listDomainActions(entityDomain, '°C');

      expect(actions.map((action) => findCatalogAction(actions, action))).toEqual(actions);
    },
  );

  it.each([
    [{ brightness_step_pct: -35 }, 'brightness_down'],
    [{ brightness_step_pct: 0 }, undefined],
    [{ brightness_pct: '60' }, undefined],
    [{ brightness_pct: 60, transition: 2 }, undefined],
  ])('identifies light.turn_on with %j as %s', (data, expectedId) => {
    const actions = listDomainActions('light', '°C');

    expect(findCatalogAction(actions, { service: 'light.turn_on', data })?.id).toBe(expectedId);
  });
});
