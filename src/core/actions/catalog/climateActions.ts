import { ENTITY_FEATURES, getStringListAttribute, hasFeatures } from '../../hub/entityAttributes';
import type { HubEntity } from '../../hub/hubEntity';
import type { TemperatureUnit } from '../../model/hubConnection';
import {
  getTemperatureLimits,
  roundTemperature,
  SET_TEMPERATURE_SERVICE,
  TEMPERATURE_STEP_KEY,
} from '../targetTemperature';
import type { ChoiceParameter, NumberParameter } from './actionParameter';
import { defineAction, definePowerActions, type CatalogAction } from './catalogAction';

const FEATURES = ENTITY_FEATURES.climate;

const HVAC_MODES = ['heat', 'cool', 'heat_cool', 'auto', 'dry', 'fan_only', 'off'];

const DEFAULT_TEMPERATURES = {
  '°C': { target: 21, low: 20, high: 24, maxStep: 5 },
  '°F': { target: 70, low: 68, high: 75, maxStep: 10 },
};

function defineModeParameter(entity: HubEntity): ChoiceParameter {
  const entityModes = getStringListAttribute(entity, 'hvac_modes');
  const options = HVAC_MODES.filter(
    (mode) => entityModes.length === 0 || entityModes.includes(mode),
  );
  return { kind: 'choice', name: 'hvacMode', dataKey: 'hvac_mode', options };
}

export function listClimateActions(entity: HubEntity, unit: TemperatureUnit): CatalogAction[] {
  const limits = getTemperatureLimits(entity, unit);
  const defaults = DEFAULT_TEMPERATURES[unit];
  const hasTemperature = hasFeatures(entity, FEATURES.temperature);
  const hasRange = hasFeatures(entity, FEATURES.temperatureRange);

  function defineTargetParameter(
    name: NumberParameter['name'],
    dataKey: string,
    temperature: number,
  ): NumberParameter {
    const defaultValue = roundTemperature(temperature, limits);
    return {
      kind: 'number',
      name,
      dataKey,
      unit: 'degrees',
      ...limits,
      defaultValue,
      displayFactor: 1,
    };
  }

  function defineStepParameter(sign: 1 | -1): NumberParameter {
    return {
      kind: 'number',
      name: 'step',
      dataKey: TEMPERATURE_STEP_KEY,
      unit: 'degrees',
      min: limits.increment,
      max: Math.max(defaults.maxStep, 2 * limits.increment),
      increment: limits.increment,
      defaultValue: Math.max(1, limits.increment),
      displayFactor: sign,
    };
  }

  return [
    ...definePowerActions('climate', {
      canTurnOn: hasFeatures(entity, FEATURES.turnOn),
      canTurnOff: hasFeatures(entity, FEATURES.turnOff),
    }),
    defineAction('temperature_up', SET_TEMPERATURE_SERVICE, {
      isSupported: hasTemperature || hasRange,
      parameters: [defineStepParameter(1)],
    }),
    defineAction('temperature_down', SET_TEMPERATURE_SERVICE, {
      isSupported: hasTemperature || hasRange,
      parameters: [defineStepParameter(-1)],
    }),
    defineAction('set_temperature', SET_TEMPERATURE_SERVICE, {
      isSupported: hasTemperature,
      parameters: [defineTargetParameter('temperature', 'temperature', defaults.target)],
    }),
    defineAction('set_temperature_range', SET_TEMPERATURE_SERVICE, {
      isSupported: hasRange,
      parameters: [
        defineTargetParameter('lowTemperature', 'target_temp_low', defaults.low),
        defineTargetParameter('highTemperature', 'target_temp_high', defaults.high),
      ],
    }),
    defineAction('set_hvac_mode', 'climate.set_hvac_mode', {
      parameters: [defineModeParameter(entity)],
    }),
  ];
}
