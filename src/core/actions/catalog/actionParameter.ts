import type { MappingData } from '../../model/actionMapping';

export interface NumberParameter {
  kind: 'number';
  /** Selects the label of the control. */
  name:
    | 'step'
    | 'brightness'
    | 'colorTemperature'
    | 'volume'
    | 'temperature'
    | 'lowTemperature'
    | 'highTemperature'
    | 'position'
    | 'speed';
  dataKey: string;
  unit: 'percent' | 'kelvin' | 'degrees';
  min: number;
  max: number;
  increment: number;
  defaultValue: number;
  /** The displayed value divided by the data value: 100 for a 0–1 volume, -1 for a decrease. */
  displayFactor: number;
}

export interface ChoiceParameter {
  kind: 'choice';
  name: 'source' | 'hvacMode';
  dataKey: string;
  /** Empty when the entity's options are unknown. */
  options: string[];
}

export type ActionParameter = NumberParameter | ChoiceParameter;

export function definePercentParameter(
  fields: Pick<NumberParameter, 'name' | 'dataKey'> & Partial<NumberParameter>,
): NumberParameter {
  return {
    kind: 'number',
    unit: 'percent',
    min: 0,
    max: 100,
    increment: 1,
    defaultValue: 50,
    displayFactor: 1,
    ...fields,
  };
}

export function getDefaultDataValue(parameter: ActionParameter): number | string {
  return parameter.kind === 'number'
    ? parameter.defaultValue / parameter.displayFactor
    : (parameter.options[0] ?? '');
}

/** Returns the value of parameter in data as the user sees it: 35 for a volume_level of 0.35. */
export function getDisplayValue(parameter: NumberParameter, data: MappingData): number {
  // toFixed removes the floating-point error of the multiplication.
  return Number((Number(data[parameter.dataKey]) * parameter.displayFactor).toFixed(2));
}
