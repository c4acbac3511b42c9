import { z } from 'zod/v3';

import {
  ENTITY_FEATURES,
  getNumberAttribute,
  getStringListAttribute,
  hasFeatures,
} from '../entityAttributes';
import type { HubEntity } from '../hubEntity';
import {
  defineService,
  defineStateService,
  requireFeatures,
  type EntityUpdate,
  type ServiceEffect,
  type ServiceTable,
} from './simulatedService';

const FEATURES = ENTITY_FEATURES.climate;

function turnOnThermostat(thermostat: HubEntity): EntityUpdate {
  const modes = getStringListAttribute(thermostat, 'hvac_modes');
  return { state: modes.find((mode) => mode !== 'off') };
}

function setTargets(thermostat: HubEntity, targets: Record<string, number>): ServiceEffect {
  const minTemperature = getNumberAttribute(thermostat, 'min_temp') ?? -Infinity;
  const maxTemperature = getNumberAttribute(thermostat, 'max_temp') ?? Infinity;
  const invalidTarget = Object.values(targets).find(
    (target) => target < minTemperature || target > maxTemperature,
  );
  if (invalidTarget === undefined) return { attributes: targets };
  return {
    rejectionReason: `Provided temperature ${invalidTarget} is not valid. Accepted range is ${minTemperature} to ${maxTemperature}`,
  };
}

const setSingleTarget = requireFeatures(
  FEATURES.temperature,
  defineService({ temperature: z.coerce.number().finite() }, setTargets),
);

const setTargetRange = requireFeatures(
  FEATURES.temperatureRange,
  defineService(
    { target_temp_low: z.coerce.number().finite(), target_temp_high: z.coerce.number().finite() },
    (thermostat, range) =>
      range.target_temp_low > range.target_temp_high
        ? { rejectionReason: 'The lower target temperature is above the upper one' }
        : setTargets(thermostat, range),
  ),
);

const toggleThermostat = defineService({}, (thermostat) =>
  thermostat.state === 'off' ? turnOnThermostat(thermostat) : { state: 'off' },
);

export const CLIMATE_SERVICES: ServiceTable = {
  'climate.turn_on': requireFeatures(FEATURES.turnOn, defineService({}, turnOnThermostat)),
  'climate.turn_off': requireFeatures(FEATURES.turnOff, defineStateService('off')),
  // Either `turnOn` or `turnOff` enables toggle.
  'climate.toggle': (thermostat, data, timestamp) =>
    hasFeatures(thermostat, FEATURES.turnOn)
      ? toggleThermostat(thermostat, data, timestamp)
      : requireFeatures(FEATURES.turnOff, toggleThermostat)(thermostat, data, timestamp),
  'climate.set_hvac_mode': defineService({ hvac_mode: z.string() }, (thermostat, { hvac_mode }) =>
    getStringListAttribute(thermostat, 'hvac_modes').includes(hvac_mode)
      ? { state: hvac_mode }
      : { rejectionReason: `HVAC mode ${hvac_mode} is not valid` },
  ),
  'climate.set_temperature': (thermostat, data, timestamp) =>
    'temperature' in data
      ? setSingleTarget(thermostat, data, timestamp)
      : setTargetRange(thermostat, data, timestamp),
};
