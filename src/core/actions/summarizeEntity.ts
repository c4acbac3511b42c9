import { getNumberAttribute, getStringAttribute } from '../hub/entityAttributes';
import type { HubEntity } from '../hub/hubEntity';
import type { EntitySummary } from '../model/actionOutcome';
import { getEntityDomain } from '../model/device';
import type { TemperatureUnit } from '../model/hubConnection';
import { getTargetTemperature } from './targetTemperature';

/** States in which a level or a target that the entity still reports has no effect. */
const INACTIVE_STATES = ['off', 'standby', 'closed', 'unavailable', 'unknown'];

const LEVEL_ATTRIBUTES = new Map([
  ['light', { name: 'brightness', maxValue: 255 }],
  ['media_player', { name: 'volume_level', maxValue: 1 }],
  ['fan', { name: 'percentage', maxValue: 100 }],
  ['cover', { name: 'current_position', maxValue: 100 }],
]);

function getLevelPct(entity: HubEntity): number | undefined {
  // A moving cover reports the position that it is leaving.
  if (entity.state === 'opening' || entity.state === 'closing') return undefined;
  const attribute = LEVEL_ATTRIBUTES.get(getEntityDomain(entity.entityId));
  if (!attribute) return undefined;
  const level = getNumberAttribute(entity, attribute.name);
  if (level === null) return undefined;
  const levelPct = Math.round((level / attribute.maxValue) * 100);
  return level > 0 ? Math.max(levelPct, 1) : 0;
}

export function summarizeEntity(
  entity: HubEntity,
  temperatureUnit: TemperatureUnit,
): EntitySummary {
  const summary = { entityDomain: getEntityDomain(entity.entityId), state: entity.state };
  if (INACTIVE_STATES.includes(entity.state)) return summary;
  if (entity.attributes.is_volume_muted === true) return { ...summary, isMuted: true };

  const target = summary.entityDomain === 'climate' ? getTargetTemperature(entity) : null;
  if (target) return { ...summary, temperatures: Object.values(target), temperatureUnit };

  const levelPct = getLevelPct(entity);
  if (levelPct !== undefined) return { ...summary, levelPct };

  const stateUnit = getStringAttribute(entity, 'unit_of_measurement');
  return stateUnit ? { ...summary, stateUnit } : summary;
}
