import type { MappingData, ServiceAction } from '../../model/actionMapping';
import { getDefaultDataValue, type ActionParameter } from './actionParameter';
import type { CatalogActionId } from './catalogActionId';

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
