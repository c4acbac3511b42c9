import { getTimestamp } from '../clock';
import type { HubEntity } from '../hub/hubEntity';
import type { ActionMapping } from '../model/actionMapping';
import { getEntityDomain, type Device } from '../model/device';
import type { RecordContext } from '../model/fields';
import { TRIGGERS, type Trigger } from '../model/trigger';
import { listCatalogActions } from './actionCatalog';
import type { CatalogActionId } from './catalog/catalogActionId';
import { isSecurityDevice } from './holdPolicy';

const DOMAINS_WITH_DEFAULTS = [
  'light',
  'media_player',
  'climate',
  'fan',
  'cover',
  'switch',
  'input_boolean',
  'scene',
];

const TOGGLE_IDS: CatalogActionId[] = ['toggle', 'play_pause', 'open_or_close', 'activate_scene'];
const INCREASE_IDS: CatalogActionId[] = [
  'brightness_up',
  'volume_up',
  'temperature_up',
  'speed_up',
];

/** A trigger gets the entity's first catalog action that is in its list. */
const DEFAULT_ACTION_IDS: Record<Trigger, CatalogActionId[]> = {
  tap: TOGGLE_IDS,
  snap: TOGGLE_IDS,
  double_snap: [],
  flick_up: [...INCREASE_IDS, 'open'],
  flick_down: ['brightness_down', 'volume_down', 'temperature_down', 'speed_down', 'close'],
  rotate: INCREASE_IDS,
};

export function createDefaultMappings(
  device: Device,
  entity: HubEntity,
  context: RecordContext,
): ActionMapping[] {
  if (isSecurityDevice(device)) return [];
  if (!DOMAINS_WITH_DEFAULTS.includes(getEntityDomain(entity.entityId))) return [];

  // The default temperature step is one degree in either unit.
  const actions = listCatalogActions(entity, '°C');
  const updatedAt = getTimestamp(context.clock);
  return TRIGGERS.flatMap((trigger) => {
    const action = actions.find(({ id }) => DEFAULT_ACTION_IDS[trigger].includes(id));
    if (!action) return [];
    const { service, data } = action;
    return { id: context.createId(), deviceId: device.id, trigger, service, data, updatedAt };
  });
}
