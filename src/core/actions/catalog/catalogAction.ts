import type { MappingData, ServiceAction } from '../../model/actionMapping';

/** The catalog actions whose description includes the values of their parameters. */
export type ParameterizedActionId =
  | 'brightness_up'
  | 'brightness_down'
  | 'brightness_step'
  | 'set_brightness'
  | 'set_color_temperature'
  | 'set_volume'
  | 'select_source'
  | 'temperature_up'
  | 'temperature_down'
  | 'temperature_step'
  | 'set_temperature'
  | 'set_temperature_range'
  | 'set_hvac_mode'
  | 'set_position'
  | 'set_speed';

export type CatalogActionId =
  | ParameterizedActionId
  | 'toggle'
  | 'turn_on'
  | 'turn_off'
  | 'play_pause'
  | 'next_track'
  | 'previous_track'
  | 'volume_up'
  | 'volume_down'
  | 'volume_step'
  | 'mute'
  | 'unmute'
  | 'open_or_close'
  | 'open'
  | 'close'
  | 'stop'
  | 'open_tilt'
  | 'close_tilt'
  | 'speed_up'
  | 'speed_down'
  | 'speed_step'
  | 'lock'
  | 'unlock'
  | 'unlatch'
  | 'activate_scene'
  | 'run_script'
  | 'press';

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

/** An action that Tino can name. data is ready to send: it holds each parameter's default. */
export interface CatalogAction extends ServiceAction {
  id: CatalogActionId;
  parameters: ActionParameter[];
  isSupported: boolean;
}

interface ActionOptions {
  isSupported?: boolean;
  fixedData?: MappingData;
  parameters?: ActionParameter[];
}

function getDefaultDataValue(parameter: ActionParameter): number | string {
  return parameter.kind === 'number'
    ? parameter.defaultValue / parameter.displayFactor
    : (parameter.options[0] ?? '');
}

export function defineAction(
  id: CatalogActionId,
  service: string,
  { isSupported = true, fixedData = {}, parameters = [] }: ActionOptions = {},
): CatalogAction {
  const data = { ...fixedData };
  for (const parameter of parameters) data[parameter.dataKey] = getDefaultDataValue(parameter);
  return { id, service, data, parameters, isSupported };
}

export function definePowerActions(
  entityDomain: string,
  { canTurnOn, canTurnOff } = { canTurnOn: true, canTurnOff: true },
): CatalogAction[] {
  return [
    defineAction('toggle', `${entityDomain}.toggle`, { isSupported: canTurnOn && canTurnOff }),
    defineAction('turn_on', `${entityDomain}.turn_on`, { isSupported: canTurnOn }),
    defineAction('turn_off', `${entityDomain}.turn_off`, { isSupported: canTurnOff }),
  ];
}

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

/** Returns the value of parameter in data as the user sees it: 35 for a volume_level of 0.35. */
export function getDisplayValue(parameter: NumberParameter, data: MappingData): number {
  // toFixed removes the floating-point error of the multiplication.
  return Number((Number(data[parameter.dataKey]) * parameter.displayFactor).toFixed(2));
}
