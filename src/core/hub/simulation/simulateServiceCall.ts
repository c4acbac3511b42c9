import { getEntityDomain } from '../../model/device';
import { entityIdSchema } from '../../model/fields';
import type { HubResult, ServiceCall } from '../hubClient';
import type { HubEntity } from '../hubEntity';
import { BASIC_SERVICES } from './basicServices';
import { CLIMATE_SERVICES } from './climateServices';
import { COVER_SERVICES } from './coverServices';
import { FAN_SERVICES } from './fanServices';
import { LIGHT_SERVICES } from './lightServices';
import { MEDIA_PLAYER_SERVICES } from './mediaPlayerServices';

const SERVICES_BY_NAME = new Map(
  Object.entries({
    ...BASIC_SERVICES,
    ...CLIMATE_SERVICES,
    ...COVER_SERVICES,
    ...FAN_SERVICES,
    ...LIGHT_SERVICES,
    ...MEDIA_PLAYER_SERVICES,
  }),
);

/** These three services forward to the service of the same name in the entity's domain. */
const FORWARDING_PREFIX_PATTERN = /^homeassistant\.(?=(?:turn_on|turn_off|toggle)$)/;

/**
 * Returns Home Assistant's reply to call; entity is undefined when the hub lacks call.entityId.
 * A call on a missing, unavailable or unchanged entity succeeds with no changed entities.
 */
export function simulateServiceCall(
  call: ServiceCall,
  entity: HubEntity | undefined,
  timestamp: string,
): HubResult<{ changedEntities: HubEntity[] }> {
  const domainPrefix = `${getEntityDomain(call.entityId)}.`;
  const serviceName = call.service.replace(FORWARDING_PREFIX_PATTERN, () => domainPrefix);
  const applyService = SERVICES_BY_NAME.get(serviceName);
  if (!applyService || !entityIdSchema.safeParse(call.entityId).success) {
    return { ok: false, errorCode: 'bad_request' };
  }
  if (!entity || entity.state === 'unavailable' || !serviceName.startsWith(domainPrefix)) {
    return { ok: true, changedEntities: [] };
  }

  const effect = applyService(entity, call.data, timestamp);
  if ('rejectionReason' in effect) {
    return { ok: false, errorCode: 'bad_request', detail: effect.rejectionReason };
  }

  const { state = entity.state, attributes = {} } = effect;
  const isChanged =
    state !== entity.state ||
    Object.entries(attributes).some(([name, value]) => entity.attributes[name] !== value);
  const updatedEntity = { ...entity, state, attributes: { ...entity.attributes, ...attributes } };
  return { ok: true, changedEntities: isChanged ? [updatedEntity] : [] };
}
