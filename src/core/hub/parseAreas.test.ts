import fc from 'fast-check';

import { parseAreas } from './parseAreas';

const areaRegistry = [
  { area_id: 'kitchen', name: 'Kitchen' },
  { area_id: 'bedroom', name: 'Bedroom' },
];

const deviceRegistry = [
  { id: 'power_strip', area_id: 'kitchen' },
  { id: 'outlet', area_id: null, parent_device_id: 'power_strip' },
];

function findArea(entityEntry: object) {
  const entityRegistry = { entities: [{ ei: 'switch.kettle', ...entityEntry }] };
  const result = parseAreas({ areaRegistry, deviceRegistry, entityRegistry });
  return result.ok ? result.areas.find(({ entityIds }) => entityIds.length > 0) : undefined;
}

it("prefers an entity's own area to its device's", () => {
  expect(findArea({ ai: 'bedroom', di: 'power_strip' })?.name).toBe('Bedroom');
});

it("uses the device's area for an entity without one", () => {
  expect(findArea({ di: 'power_strip' })?.name).toBe('Kitchen');
});

it("uses the parent device's area for a device without one", () => {
  expect(findArea({ di: 'outlet' })?.name).toBe('Kitchen');
});

it.each([{}, { ai: 'deleted' }, { di: 'deleted' }])('assigns %j to no area', (entityEntry) => {
  expect(findArea(entityEntry)).toBeUndefined();
});

it.each([{ hb: true }, { ec: 0 }, { ec: 1 }])('marks %j as secondary', (flags) => {
  expect(findArea({ ai: 'kitchen', ...flags })?.secondaryEntityIds).toEqual(['switch.kettle']);
});

it('refuses a registry of the wrong type', () => {
  const result = parseAreas({ areaRegistry, deviceRegistry, entityRegistry: null });

  expect(result).toEqual({ ok: false, errorCode: 'unexpected_response' });
});

it('ignores any malformed entries', () => {
  fc.assert(
    fc.property(fc.array(fc.jsonValue()), (malformedEntries) => {
      const result = parseAreas({
        areaRegistry: [...malformedEntries, { area_id: 'kitchen', name: 'Kitchen' }],
        deviceRegistry: malformedEntries,
        entityRegistry: { entities: [...malformedEntries, { ei: 'light.a', ai: 'kitchen' }] },
      });

      expect(result).toMatchObject({ areas: [{ name: 'Kitchen', entityIds: ['light.a'] }] });
    }),
  );
});
