import { createEntity } from '../../test/fixtures/factories';
import { summarizeEntity } from '../core/actions/summarizeEntity';
import { createActionText, type ActionText } from './createActionText';
import { createFormatters } from './createFormatters';
import { createI18n } from './createI18n';

const actionTexts = (['en', 'es'] as const).map((language) => {
  const { t } = createI18n(language);
  return createActionText(t, createFormatters(language, t));
});

/** Returns the English and the Spanish text, with no-break spaces as plain spaces. */
function formatInBothLanguages(formatText: (actionText: ActionText) => string): string[] {
  return actionTexts.map((actionText) => formatText(actionText).replaceAll('\u00a0', ' '));
}

describe('formatEntitySummary', () => {
  it.each([
    ['light', 'on', { brightness: 153 }, ['On · 60%', 'Encendido · 60 %']],
    ['light', 'on', { brightness: 1 }, ['On · 1%', 'Encendido · 1 %']],
    ['light', 'off', { brightness: 153 }, ['Off', 'Apagado']],
    ['media_player', 'paused', { volume_level: 0.35 }, ['Paused · 35%', 'En pausa · 35 %']],
    ['media_player', 'on', { is_volume_muted: true }, ['On · Muted', 'Encendido · Silenciado']],
    ['climate', 'heat', { temperature: 21.5 }, ['Heat · 21.5 °C', 'Calor · 21,5 °C']],
    [
      'climate',
      'heat_cool',
      { target_temp_high: 24, target_temp_low: 21 },
      ['Heat/cool · 21–24 °C', 'Calor/frío · 21–24 °C'],
    ],
    ['cover', 'closing', { current_position: 10 }, ['Closing', 'Cerrando']],
    ['scene', 'unknown', {}, ['Ready', 'Disponible']],
    ['button', 'unavailable', {}, ['Unavailable', 'No disponible']],
    ['script', 'on', {}, ['Running', 'En marcha']],
    ['sensor', '1.5', { unit_of_measurement: 'kWh' }, ['1.5 kWh', '1,5 kWh']],
    ['select', 'eco_mode', {}, ['eco mode', 'eco mode']],
  ])('formats a %s that is %s with %j', (entityDomain, state, attributes, expectedTexts) => {
    const entity = createEntity({ entityId: `${entityDomain}.example`, state, attributes });
    const summary = summarizeEntity(entity, '°C');

    const texts = formatInBothLanguages((actionText) => actionText.formatEntitySummary(summary));

    expect(texts).toEqual(expectedTexts);
  });
});

describe('formatActionMessage', () => {
  it.each([
    [{ code: 'hub_unreachable' }, ['Hub unreachable', 'Hub inaccesible']],
    [
      { code: 'hub_rejected', detail: null },
      ['Hub refused the action', 'El hub rechazó la acción'],
    ],
    [
      { code: 'state', summary: { entityDomain: 'scene', state: '2027-01-08' } },
      ['Activated', 'Activada'],
    ],
  ] as const)('formats %j', (message, expectedTexts) => {
    const texts = formatInBothLanguages((actionText) => actionText.formatActionMessage(message));

    expect(texts).toEqual(expectedTexts);
  });
});

describe('formatMapping', () => {
  it.each([
    ['light.toggle', {}, ['Turn on or off', 'Encender o apagar']],
    ['light.turn_on', { brightness_step_pct: 20 }, ['Brighter by 20%', 'Subir el brillo un 20 %']],
    ['light.turn_on', { brightness_step_pct: -5 }, ['Dimmer by 5%', 'Bajar el brillo un 5 %']],
    ['light.turn_on', { color_temp_kelvin: 2700 }, ['Warm white, 2700 K', 'Blanco cálido, 2700 K']],
    ['media_player.volume_set', { volume_level: 0.35 }, ['Volume to 35%', 'Volumen al 35 %']],
    ['media_player.select_source', { source: 'HDMI 1' }, ['Switch to HDMI 1', 'Cambiar a HDMI 1']],
    ['climate.set_temperature', { temperature_step: -0.5 }, ['Cooler by 0.5°', 'Bajar 0,5°']],
    [
      'climate.set_temperature',
      { target_temp_high: 24, target_temp_low: 20 },
      ['Keep between 20° and 24°', 'Mantener entre 20° y 24°'],
    ],
    ['climate.set_hvac_mode', { hvac_mode: 'fan_only' }, ['Mode: Fan only', 'Modo: Ventilación']],
    ['light.turn_on', { effect: 'rainbow' }, ['Custom service', 'Servicio personalizado']],
  ])('describes %s with %j', (service, data, expectedTexts) => {
    const texts = formatInBothLanguages((actionText) =>
      actionText.formatMapping({ trigger: 'snap', service, data }),
    );

    expect(texts).toEqual(expectedTexts);
  });

  it('names both directions of a step that a rotation fires', () => {
    const mapping = { trigger: 'rotate', service: 'media_player.volume_up', data: {} } as const;

    const texts = formatInBothLanguages((actionText) => actionText.formatMapping(mapping));

    expect(texts).toEqual(['Volume up or down', 'Subir o bajar el volumen']);
  });
});
