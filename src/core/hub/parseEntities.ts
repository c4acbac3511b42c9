import { ENTITY_ID_PATTERN } from '../model/fields';
import { MAX_ENTITY_COUNT } from '../model/limits';
import { normalizeName } from '../text/names';
import { isJsonObject } from '../text/parseJson';
import type { HubResult } from './hubClient';
import type { HubEntity } from './hubEntity';

/** Returns "Floor lamp" for `light.floor_lamp`. */
function deriveName(entityId: string): string {
  const words = entityId
    .slice(entityId.indexOf('.') + 1)
    .replace(/_+/g, ' ')
    .trim();
  return words.charAt(0).toUpperCase() + words.slice(1) || entityId;
}

/** YAML turns a name such as 101 into a number, and a template can leave line breaks in one. */
function parseFriendlyName(value: unknown): string {
  if (typeof value === 'number') return String(value);
  return typeof value === 'string' ? normalizeName(value) : '';
}

/** Returns null when value is not a Home Assistant state object. */
export function parseEntity(value: unknown): HubEntity | null {
  // A zod schema would take several times as long to list a large hub.
  if (!isJsonObject(value)) return null;
  const { entity_id: entityId, state } = value;
  const attributes = value.attributes ?? {};
  if (typeof entityId !== 'string' || !ENTITY_ID_PATTERN.test(entityId)) return null;
  if (typeof state !== 'string' || !isJsonObject(attributes)) return null;

  const name = parseFriendlyName(attributes.friendly_name) || deriveName(entityId);
  return { entityId, name, state, attributes };
}

/** Skips malformed items. A service response can list several states of one entity. */
export function parseEntityList(value: unknown): HubResult<{ entities: HubEntity[] }> {
  if (!Array.isArray(value)) return { ok: false, errorCode: 'unexpected_response' };
  if (value.length > MAX_ENTITY_COUNT) return { ok: false, errorCode: 'too_many_entities' };

  return { ok: true, entities: value.map(parseEntity).filter((entity) => entity !== null) };
}
