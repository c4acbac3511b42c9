import { getDeviceDomain } from '../model/device';
import type { Home } from '../model/home';
import { MAX_POSITIONS_PER_ROOM } from '../model/limits';
import { parseName } from '../text/names';

type RecordErrorCause = 'invalid_value' | 'duplicate' | 'missing_reference' | 'too_many_positions';

export interface RecordError {
  cause: RecordErrorCause;
  collection: keyof Home;
  index: number;
  /** The field's path within the record; empty when the record is not an object. */
  field: string;
}

interface Rule<Item> {
  cause: RecordErrorCause;
  field: keyof Item & string;
  isValid(item: Item): boolean;
}

type Rules = { [Collection in keyof Home]: Rule<Home[Collection][number]>[] };

const NAME_RULE: Rule<{ name: string }> = {
  cause: 'invalid_value',
  field: 'name',
  isValid: ({ name }) => parseName(name).ok,
};

/** Returns a predicate that accepts the first maxCount items with each key. */
function createOccurrenceLimit<Item>(
  getKey: (item: Item) => string,
  maxCount: number,
): (item: Item) => boolean {
  const countsByKey = new Map<string, number>();
  return (item) => {
    const key = getKey(item);
    const count = (countsByKey.get(key) ?? 0) + 1;
    countsByKey.set(key, count);
    return count <= maxCount;
  };
}

function createUniqueRule<Item>(
  field: keyof Item & string,
  getKey: (item: Item) => string,
): Rule<Item> {
  return { cause: 'duplicate', field, isValid: createOccurrenceLimit(getKey, 1) };
}

function createRules(home: Home): Rules {
  const roomIds = new Set(home.rooms.map(({ id }) => id));
  const roomIdsByDeviceId = new Map(home.devices.map(({ id, roomId }) => [id, roomId]));
  return {
    rooms: [createUniqueRule('id', ({ id }) => id), NAME_RULE],
    devices: [
      createUniqueRule('id', ({ id }) => id),
      NAME_RULE,
      {
        cause: 'missing_reference',
        field: 'roomId',
        isValid: ({ roomId }) => roomId === null || roomIds.has(roomId),
      },
      {
        cause: 'invalid_value',
        field: 'domain',
        isValid: ({ entityId, domain }) =>
          entityId === null || domain === getDeviceDomain(entityId),
      },
    ],
    positions: [
      createUniqueRule('id', ({ id }) => id),
      NAME_RULE,
      { cause: 'missing_reference', field: 'roomId', isValid: ({ roomId }) => roomIds.has(roomId) },
      {
        cause: 'missing_reference',
        field: 'zonesByDeviceId',
        isValid: ({ roomId, zonesByDeviceId }) =>
          Object.keys(zonesByDeviceId).every((id) => roomIdsByDeviceId.get(id) === roomId),
      },
      {
        cause: 'too_many_positions',
        field: 'roomId',
        isValid: createOccurrenceLimit(({ roomId }) => roomId, MAX_POSITIONS_PER_ROOM),
      },
    ],
    mappings: [
      createUniqueRule('id', ({ id }) => id),
      createUniqueRule('trigger', ({ deviceId, trigger }) => `${trigger} ${deviceId}`),
      {
        cause: 'missing_reference',
        field: 'deviceId',
        isValid: ({ deviceId }) => roomIdsByDeviceId.has(deviceId),
      },
    ],
    profiles: [
      createUniqueRule('id', ({ id }) => id),
      {
        cause: 'invalid_value',
        field: 'windowMinMs',
        isValid: ({ kind, windowMinMs, windowMaxMs }) =>
          windowMinMs === null || windowMaxMs === null
            ? kind !== 'double_snap'
            : windowMinMs <= windowMaxMs,
      },
      {
        cause: 'invalid_value',
        field: 'wristRollMinDeg',
        isValid: ({ wristRollMinDeg, wristRollMaxDeg }) => wristRollMinDeg <= wristRollMaxDeg,
      },
      createUniqueRule('kind', ({ kind }) => kind),
    ],
  };
}

function findViolation<Item>(
  collection: keyof Home,
  items: Item[],
  rules: Rule<Item>[],
): RecordError | null {
  for (const [index, item] of items.entries()) {
    const rule = rules.find(({ isValid }) => !isValid(item));
    if (rule) return { cause: rule.cause, collection, index, field: rule.field };
  }
  return null;
}

/** Checks the rules that the editors keep and that homeSchema cannot express. */
export function findRecordError(home: Home): RecordError | null {
  const rules = createRules(home);
  return (
    findViolation('rooms', home.rooms, rules.rooms) ??
    findViolation('devices', home.devices, rules.devices) ??
    findViolation('positions', home.positions, rules.positions) ??
    findViolation('mappings', home.mappings, rules.mappings) ??
    findViolation('profiles', home.profiles, rules.profiles)
  );
}
