import { z } from 'zod/v3';

import { clampNumber } from '../../clampNumber';
import { getNumberAttribute, isDimmable } from '../entityAttributes';
import type { HubEntity } from '../hubEntity';
import {
  defineService,
  percentageSchema,
  type EntityUpdate,
  type ServiceTable,
} from './simulatedService';

const MAX_BRIGHTNESS = 255;

const turnOffShape = {
  transition: z.coerce.number().finite().optional(),
  flash: z.enum(['short', 'long']).optional(),
};

const turnOnShape = {
  ...turnOffShape,
  brightness: z.coerce.number().finite().optional(),
  brightness_pct: percentageSchema.optional(),
  brightness_step_pct: z.coerce.number().finite().optional(),
  color_temp_kelvin: z.coerce.number().finite().positive().optional(),
  color_name: z.string().optional(),
  rgb_color: z.array(z.number().finite()).length(3).optional(),
  effect: z.string().optional(),
};

type TurnOnData = z.output<z.ZodObject<typeof turnOnShape>>;

/** A light that is off reports no brightness, so `previous_brightness` holds it until turn_on. */
function turnOffLight(light: HubEntity): EntityUpdate {
  const brightness = getNumberAttribute(light, 'brightness');
  if (brightness === null) return { state: 'off' };
  return { state: 'off', attributes: { brightness: null, previous_brightness: brightness } };
}

function getRequestedBrightness(light: HubEntity, data: TurnOnData): number {
  const currentBrightness = getNumberAttribute(light, 'brightness');
  if (data.brightness_step_pct !== undefined) {
    const currentPct = Math.round(((currentBrightness ?? 0) / MAX_BRIGHTNESS) * 100);
    return ((currentPct + data.brightness_step_pct) / 100) * MAX_BRIGHTNESS;
  }
  if (data.brightness_pct !== undefined) return (data.brightness_pct / 100) * MAX_BRIGHTNESS;
  return (
    data.brightness ??
    currentBrightness ??
    getNumberAttribute(light, 'previous_brightness') ??
    MAX_BRIGHTNESS
  );
}

function turnOnLight(light: HubEntity, data: TurnOnData): EntityUpdate {
  if (!isDimmable(light)) return { state: 'on' };

  const brightness = Math.round(
    clampNumber(getRequestedBrightness(light, data), 0, MAX_BRIGHTNESS),
  );
  if (brightness === 0) return turnOffLight(light);

  const { color_temp_kelvin } = data;
  return {
    state: 'on',
    attributes: color_temp_kelvin ? { brightness, color_temp_kelvin } : { brightness },
  };
}

export const LIGHT_SERVICES: ServiceTable = {
  'light.turn_on': defineService(turnOnShape, turnOnLight),
  'light.turn_off': defineService(turnOffShape, turnOffLight),
  'light.toggle': defineService(turnOnShape, (light, data) =>
    light.state === 'on' ? turnOffLight(light) : turnOnLight(light, data),
  ),
};
