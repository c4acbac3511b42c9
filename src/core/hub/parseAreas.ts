import { z } from 'zod/v3';

import { normalizeName } from '../text/names';
import type { HubResult } from './hubClient';
import type { HubArea } from './hubEntity';

/** The WebSocket command that lists each registry. Non-admin users may send all three. */
export const REGISTRY_COMMANDS = {
  areaRegistry: 'config/area_registry/list',
  deviceRegistry: 'config/device_registry/list',
  entityRegistry: 'config/entity_registry/list_for_display',
} as const;

export type Registries = Record<keyof typeof REGISTRY_COMMANDS, unknown>;

const registriesSchema = z.object({
  areaRegistry: z.array(z.unknown()),
  deviceRegistry: z.array(z.unknown()),
  entityRegistry: z.object({ entities: z.array(z.unknown()) }),
});

const areaEntrySchema = z.object({ area_id: z.string().min(1), name: z.string() });

const deviceEntrySchema = z.object({
  id: z.string(),
  area_id: z.string().nullish(),
  parent_device_id: z.string().nullish(),
});

/** `ei` is the entity ID, `ai` the area, `di` the device, `hb` hidden and `ec` the category. */
const entityEntrySchema = z.object({
  ei: z.string(),
  ai: z.string().nullish(),
  di: z.string().nullish(),
  hb: z.boolean().nullish(),
  ec: z.number().finite().nullish(),
});

function parseValidEntries<Entry>(schema: z.ZodType<Entry>, values: unknown[]): Entry[] {
  return values.flatMap((value) => schema.safeParse(value).data ?? []);
}

/** An entity's area is its own, else its device's, else the parent device's. */
export function parseAreas(registries: Registries): HubResult<{ areas: HubArea[] }> {
  const { data } = registriesSchema.safeParse(registries);
  if (!data) return { ok: false, errorCode: 'unexpected_response' };

  const areasById = new Map<unknown, Required<HubArea>>(
    parseValidEntries(areaEntrySchema, data.areaRegistry).map(({ area_id: areaId, name }) => [
      areaId,
      { areaId, name: normalizeName(name) || areaId, entityIds: [], secondaryEntityIds: [] },
    ]),
  );
  const devicesById = new Map<unknown, z.infer<typeof deviceEntrySchema>>(
    parseValidEntries(deviceEntrySchema, data.deviceRegistry).map((device) => [device.id, device]),
  );

  for (const entry of parseValidEntries(entityEntrySchema, data.entityRegistry.entities)) {
    const device = devicesById.get(entry.di);
    const parentDevice = devicesById.get(device?.parent_device_id);
    const area = areasById.get(entry.ai ?? device?.area_id ?? parentDevice?.area_id);
    area?.entityIds.push(entry.ei);
    if (entry.hb || typeof entry.ec === 'number') area?.secondaryEntityIds.push(entry.ei);
  }
  return { ok: true, areas: [...areasById.values()] };
}
