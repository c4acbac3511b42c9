import { ENTITY_FEATURES, hasFeatures } from '../hub/entityAttributes';
import type { HubEntity } from '../hub/hubEntity';
import type { ServiceAction } from '../model/actionMapping';
import { getEntityDomain } from '../model/device';
import type { TemperatureUnit } from '../model/hubConnection';
import type { Trigger } from '../model/trigger';
import type { ActionParameter } from './catalog/actionParameter';
import { defineAction, definePowerActions, type CatalogAction } from './catalog/catalogAction';
import type { CatalogActionId } from './catalog/catalogActionId';
import { listClimateActions } from './catalog/climateActions';
import { listCoverActions } from './catalog/coverActions';
import { listFanActions } from './catalog/fanActions';
import { listLightActions } from './catalog/lightActions';
import { listMediaPlayerActions } from './catalog/mediaPlayerActions';

/** A rotation supplies the sign of a step, so both directions are one action for that trigger. */
const ROTATION_ACTION_IDS: Partial<Record<CatalogActionId, CatalogActionId>> = {
  brightness_up: 'brightness_step',
  brightness_down: 'brightness_step',
  volume_up: 'volume_step',
  volume_down: 'volume_step',
  temperature_up: 'temperature_step',
  temperature_down: 'temperature_step',
  speed_up: 'speed_step',
  speed_down: 'speed_step',
};

function defineEntityActions(entity: HubEntity, unit: TemperatureUnit): CatalogAction[] {
  const entityDomain = getEntityDomain(entity.entityId);
  switch (entityDomain) {
    case 'light':
      return listLightActions(entity);
    case 'media_player':
      return listMediaPlayerActions(entity);
    case 'climate':
      return listClimateActions(entity, unit);
    case 'cover':
      return listCoverActions(entity);
    case 'fan':
      return listFanActions(entity);
    case 'lock':
      return [
        defineAction('lock', 'lock.lock'),
        defineAction('unlock', 'lock.unlock'),
        defineAction('unlatch', 'lock.open', {
          isSupported: hasFeatures(entity, ENTITY_FEATURES.lock.open),
        }),
      ];
    case 'scene':
      return [defineAction('activate_scene', 'scene.turn_on')];
    case 'script':
      // `script.<name>` would block until the script ends.
      return [defineAction('run_script', 'script.turn_on')];
    case 'button':
    case 'input_button':
      return [defineAction('press', `${entityDomain}.press`)];
    case 'switch':
    case 'input_boolean':
    case 'automation':
    case 'humidifier':
    case 'remote':
      return definePowerActions(entityDomain);
    default:
      return [];
  }
}

/** Returns the actions that entity supports, with its own limits and options. */
export function listCatalogActions(entity: HubEntity, unit: TemperatureUnit): CatalogAction[] {
  return defineEntityActions(entity, unit).filter((action) => action.isSupported);
}

/** Returns every action of entityDomain, for use when the entity's features are unknown. */
export function listDomainActions(entityDomain: string, unit: TemperatureUnit): CatalogAction[] {
  const entity = {
    entityId: `${entityDomain}.unknown`,
    name: '',
    state: 'unknown',
    attributes: {},
  };
  return defineEntityActions(entity, unit);
}

/** Returns the ID under which action is named when trigger fires it. */
export function getTriggerActionId({ id }: CatalogAction, trigger: Trigger): CatalogActionId {
  return trigger === 'rotate' ? (ROTATION_ACTION_IDS[id] ?? id) : id;
}

function isValidParameterValue(parameter: ActionParameter, value: unknown): boolean {
  if (parameter.kind === 'choice') return typeof value === 'string';
  if (typeof value !== 'number') return false;
  return parameter.name !== 'step' || value * parameter.displayFactor > 0;
}

/** Returns the action that has this service and differs from data only in parameter values. */
export function findCatalogAction(
  actions: CatalogAction[],
  { service, data }: ServiceAction,
): CatalogAction | undefined {
  return actions.find(
    (action) =>
      action.service === service &&
      Object.keys({ ...action.data, ...data }).every((key) => {
        const parameter = action.parameters.find(({ dataKey }) => dataKey === key);
        return parameter
          ? isValidParameterValue(parameter, data[key])
          : data[key] === action.data[key];
      }),
  );
}
