import { clampNumber } from '../../clampNumber';
import { getNumberAttribute, getStringListAttribute, isDimmable } from '../../hub/entityAttributes';
import type { HubEntity } from '../../hub/hubEntity';
import { definePercentParameter, type NumberParameter } from './actionParameter';
import { defineAction, definePowerActions, type CatalogAction } from './catalogAction';

const KELVIN_INCREMENT = 50;
const WARM_WHITE_KELVIN = 2_700;

function defineStepParameter(sign: 1 | -1): NumberParameter {
  return definePercentParameter({
    name: 'step',
    dataKey: 'brightness_step_pct',
    min: 1,
    defaultValue: 20,
    displayFactor: sign,
  });
}

function defineColorTemperatureParameter(entity: HubEntity): NumberParameter {
  const minKelvin = getNumberAttribute(entity, 'min_color_temp_kelvin') ?? 2_000;
  const maxKelvin = getNumberAttribute(entity, 'max_color_temp_kelvin') ?? 6_500;
  const min = Math.ceil(minKelvin / KELVIN_INCREMENT) * KELVIN_INCREMENT;
  const max = Math.floor(maxKelvin / KELVIN_INCREMENT) * KELVIN_INCREMENT;
  return {
    kind: 'number',
    name: 'colorTemperature',
    dataKey: 'color_temp_kelvin',
    unit: 'kelvin',
    min,
    max,
    increment: KELVIN_INCREMENT,
    defaultValue: clampNumber(WARM_WHITE_KELVIN, min, max),
    displayFactor: 1,
  };
}

export function listLightActions(entity: HubEntity): CatalogAction[] {
  const colorModes = getStringListAttribute(entity, 'supported_color_modes');
  const canDim = isDimmable(entity);
  return [
    ...definePowerActions('light'),
    defineAction('brightness_up', 'light.turn_on', {
      isSupported: canDim,
      parameters: [defineStepParameter(1)],
    }),
    defineAction('brightness_down', 'light.turn_on', {
      isSupported: canDim,
      parameters: [defineStepParameter(-1)],
    }),
    defineAction('set_brightness', 'light.turn_on', {
      isSupported: canDim,
      parameters: [
        definePercentParameter({ name: 'brightness', dataKey: 'brightness_pct', min: 1 }),
      ],
    }),
    defineAction('set_color_temperature', 'light.turn_on', {
      isSupported: colorModes.includes('color_temp'),
      parameters: [defineColorTemperatureParameter(entity)],
    }),
  ];
}
