import { createEntity } from '../../../test/fixtures/factories';
import { createEntityIndex, searchEntityIndex } from './entityIndex';

const lamp = createEntity({ entityId: 'light.hue_7', name: 'Lámpara de pie' });
const indicator = createEntity({ entityId: 'switch.led', name: 'indicator (LED)' });
const sensor = createEntity({ entityId: 'sensor.humidity', name: 'Ático' });
const index = createEntityIndex(
  [lamp, indicator, sensor],
  [
    {
      areaId: 'living_room',
      name: 'Salón',
      entityIds: [lamp.entityId, indicator.entityId],
      secondaryEntityIds: [indicator.entityId],
    },
  ],
);

it('sorts by name, ignoring case and accents', () => {
  expect(index.map(({ entity }) => entity)).toEqual([sensor, indicator, lamp]);
});

it('marks sensors and hidden entities as secondary', () => {
  const secondaryItems = index.filter(({ isSecondary }) => isSecondary);

  expect(secondaryItems.map(({ entity }) => entity)).toEqual([sensor, indicator]);
});

it.each(['lampara', 'LÁMPARA', ' pie  lamp ', 'light.hue', 'salon pie'])(
  'finds the lamp by %j',
  (query) => {
    expect(searchEntityIndex(index, query).map(({ entity }) => entity)).toEqual([lamp]);
  },
);

it('treats regular expression characters as text', () => {
  expect(searchEntityIndex(index, '(').map(({ entity }) => entity)).toEqual([indicator]);
});

it('returns every entity for a blank query', () => {
  expect(searchEntityIndex(index, ' ')).toHaveLength(3);
});
