import { clampNumber } from '../clampNumber';
import { getNumberAttribute } from '../hub/entityAttributes';
import type { HubEntity } from '../hub/hubEntity';
import type { ServiceAction } from '../model/actionMapping';
import type { TemperatureUnit } from '../model/hubConnection';

export const SET_TEMPERATURE_SERVICE = 'climate.set_temperature';

/**
 * Tino's own data key. Home Assistant has no relative temperature service, so the executor replaces
 * this key with an absolute target.
 */
export const TEMPERATURE_STEP_KEY = 'temperature_step';

/** A thermostat's target, under the keys that both its attributes and the service use. */
export type TargetTemperature =
  { temperature: number } | { target_temp_low: number; target_temp_high: number };

interface TemperatureLimits {
  min: number;
  max: number;
  increment: number;
}

/** Home Assistant's values for an entity that reports none. */
const DEFAULT_LIMITS: Record<TemperatureUnit, TemperatureLimits> = {
  '°C': { min: 7, max: 35, increment: 0.5 },
  '°F': { min: 45, max: 95, increment: 1 },
};

/** Returns the signed step in degrees, or null when action is not a temperature step. */
export function getTemperatureStep({ service, data }: ServiceAction): number | null {
  const step = data[TEMPERATURE_STEP_KEY];
  return service === SET_TEMPERATURE_SERVICE && typeof step === 'number' ? step : null;
}

export function getTargetTemperature(entity: HubEntity): TargetTemperature | null {
  const temperature = getNumberAttribute(entity, 'temperature');
  const low = getNumberAttribute(entity, 'target_temp_low');
  const high = getNumberAttribute(entity, 'target_temp_high');
  const single = temperature === null ? null : { temperature };
  const range =
    low === null || high === null ? null : { target_temp_low: low, target_temp_high: high };
  // Some thermostats report both; they follow the range only in heat_cool mode.
  return entity.state === 'heat_cool' ? (range ?? single) : (single ?? range);
}

/** In °F all three limits are integers. */
export function getTemperatureLimits(entity: HubEntity, unit: TemperatureUnit): TemperatureLimits {
  const defaults = DEFAULT_LIMITS[unit];
  const min = getNumberAttribute(entity, 'min_temp') ?? defaults.min;
  const max = getNumberAttribute(entity, 'max_temp') ?? defaults.max;
  const increment = getNumberAttribute(entity, 'target_temp_step') || defaults.increment;
  return unit === '°F'
    ? { min: Math.ceil(min), max: Math.floor(max), increment: Math.ceil(increment) }
    : { min, max, increment };
}

/** Returns the closest temperature that limits allow. */
export function roundTemperature(
  temperature: number,
  { min, max, increment }: TemperatureLimits,
): number {
  // toFixed removes the floating-point error of increments such as 0.1.
  const rounded = Number((Math.round(temperature / increment) * increment).toFixed(2));
  return clampNumber(rounded, min, max);
}

/** Moves target by step, and by at least one increment. A range keeps its width at a limit. */
export function addTemperatureStep(
  target: TargetTemperature,
  step: number,
  limits: TemperatureLimits,
): TargetTemperature {
  const offset = Math.sign(step) * Math.max(Math.abs(step), limits.increment);
  if ('temperature' in target) {
    return { temperature: roundTemperature(target.temperature + offset, limits) };
  }

  const { target_temp_low: low, target_temp_high: high } = target;
  const rangeOffset = clampNumber(offset, limits.min - low, limits.max - high);
  return {
    target_temp_low: roundTemperature(low + rangeOffset, limits),
    target_temp_high: roundTemperature(high + rangeOffset, limits),
  };
}
