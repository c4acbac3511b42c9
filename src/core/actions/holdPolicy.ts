import { getStringAttribute } from '../hub/entityAttributes';
import type { HubEntity } from '../hub/hubEntity';
import type { ActionMapping } from '../model/actionMapping';
import { getEntityDomain, type Device } from '../model/device';
import { normalizeSearchText } from '../text/normalizeSearchText';

const SECURITY_DOMAINS = ['lock', 'alarm_control_panel'];
export const ENTRANCE_COVER_CLASSES = ['door', 'gate', 'garage'];
const SECURING_SERVICE_PATTERN =
  /^(lock\.lock|alarm_control_panel\.alarm_arm_\w+|cover\.close_cover(_tilt)?)$/;

/** Domains whose entities can drive an opener. A light named "Front door" cannot. */
const OPENER_DOMAINS = [
  'switch',
  'cover',
  'button',
  'input_button',
  'input_boolean',
  'script',
  'scene',
  'automation',
  'group',
];
const OPENER_PATTERN =
  /\b((garage|front|back)?doors?|gates?|opener|puertas?|abrepuertas|porton(es)?|portal|cancelas?|verjas?|rejas?|barreras?)\b/;
const GARAGE_PATTERN = /\b(garages?|garajes?|cocheras?)\b/;
const APPLIANCE_PATTERN =
  /\b(lights?|lamps?|fan|heater|freezer|charger|luz|luces|lamparas?|ventilador|calefactor|congelador|cargador)\b/;

/** Returns whether device is a lock, an alarm, or a door, gate or garage cover. */
export function isSecurityDevice(device: Pick<Device, 'entityId' | 'deviceClass'>): boolean {
  if (device.entityId === null) return false;
  const entityDomain = getEntityDomain(device.entityId);
  if (entityDomain === 'cover') return ENTRANCE_COVER_CLASSES.includes(device.deviceClass ?? '');
  return SECURITY_DOMAINS.includes(entityDomain);
}

/** A custom service can reach locks and doors through a group, whose members are unknown. */
function canReachSecurityDevice(device: Device, service: string): boolean {
  const serviceDomain = getEntityDomain(service);
  const isGroup = device.entityId?.startsWith('group.') ?? false;
  return SECURITY_DOMAINS.includes(serviceDomain) || (isGroup && serviceDomain === 'cover');
}

export function isHoldRequired(
  device: Device,
  { service }: Pick<ActionMapping, 'service'>,
): boolean {
  if (device.requiresHold) return true;
  if (SECURING_SERVICE_PATTERN.test(service)) return false;
  return isSecurityDevice(device) || canReachSecurityDevice(device, service);
}

/**
 * Returns the initial value of Device.requiresHold: whether the name or ID of entity suggests a
 * door, gate or garage opener, in English or Spanish. It is false for a security device, whose own
 * rule exempts locking, arming and closing.
 */
export function isHoldSuggested(entity: HubEntity): boolean {
  const { entityId, name } = entity;
  const deviceClass = getStringAttribute(entity, 'device_class');
  if (isSecurityDevice({ entityId, deviceClass })) return false;
  if (!OPENER_DOMAINS.includes(getEntityDomain(entityId))) return false;

  const words = normalizeSearchText(`${name} ${entityId}`).replace(/[^a-z]+/g, ' ');
  // "Garage" is also a location: "Garage lights" is not an opener.
  return (
    OPENER_PATTERN.test(words) || (GARAGE_PATTERN.test(words) && !APPLIANCE_PATTERN.test(words))
  );
}
