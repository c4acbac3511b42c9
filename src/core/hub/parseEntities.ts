import { z } from 'zod/v3';

import { entityIdSchema } from '../model/fields';
import { MAX_ENTITY_COUNT } from '../model/limits';
import { normalizeName } from '../text/names';
import { isJsonObject } from '../text/parseJson';
import type { HubResult } from './hubClient';
import type { HubEntity } from './hubEntity';

// z.record would copy every attribute, which doubles the cost of listing a large hub.
const attributesSchema = z.custom<Record<string, unknown>>(isJsonObject);

const wireEntitySchema = z.object({
  entity_id: entityIdSchema,
  state: z.string(),
  attributes: attributesSchema.nullish(),
});

export type WireEntity = z.infer<typeof wireEntitySchema>;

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
  const { data: wireEntity } = wireEntitySchema.safeParse(value);
  if (!wireEntity) return null;

  const attributes = wireEntity.attributes ?? {};
  return {
    entityId: wireEntity.entity_id,
    name: parseFriendlyName(attributes.friendly_name) || deriveName(wireEntity.entity_id),
    state: wireEntity.state,
    attributes,
  };
}

/** Skips malformed items. An entity that appears more than once keeps its last state. */
export function parseEntityList(value: unknown): HubResult<{ entities: HubEntity[] }> {
  if (!Array.isArray(value)) return { ok: false, errorCode: 'unexpected_response' };
  if (value.length > MAX_ENTITY_COUNT) return { ok: false, errorCode: 'too_many_entities' };

  const entitiesById = new Map<string, HubEntity>();
  for (const item of value) {
    const entity = parseEntity(item);
    if (entity) entitiesById.set(entity.entityId, entity);
  }
  return { ok: true, entities: [...entitiesById.values()] };
}
