import { RECORD_CONTEXT } from '../../../test/fixtures/factories';
import { EMPTY_HOME, homeSchema } from '../model/home';
import { hasDirection } from '../model/zone';
import { addSampleHome } from './sampleHome';

const translateName = (nameKey: string) => nameKey.toUpperCase();
const { home, newEntities } = addSampleHome(
  { home: EMPTY_HOME, entities: [] },
  translateName,
  RECORD_CONTEXT,
);

it('returns a valid home', () => {
  expect(homeSchema.safeParse(home).error).toBeUndefined();
});

it('names the rooms with translateName', () => {
  expect(home.rooms.map(({ name }) => name)).toEqual(['LIVINGROOM', 'KITCHEN', 'BEDROOM']);
});

it('gives every device a direction', () => {
  expect(home.devices.every(hasDirection)).toBe(true);
});

it('creates a demo entity for every device', () => {
  expect(newEntities.map(({ entityId }) => entityId)).toEqual(
    home.devices.map(({ entityId }) => entityId),
  );
});

it('reuses the entities of a sample home whose devices were deleted', () => {
  const result = addSampleHome(
    { home: EMPTY_HOME, entities: newEntities },
    translateName,
    RECORD_CONTEXT,
  );

  expect(result.newEntities).toEqual([]);
});

it('never links two devices to one entity', () => {
  const { devices } = addSampleHome(
    { home, entities: newEntities },
    translateName,
    RECORD_CONTEXT,
  ).home;

  expect(new Set(devices.map(({ entityId }) => entityId)).size).toBe(devices.length);
});
