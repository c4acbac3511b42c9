import { createHome, createMapping, RECORD_CONTEXT } from '../../../test/fixtures/factories';
import { deleteMapping, setMapping } from './mappingEdits';

const snapMapping = createMapping({ deviceId: 'lamp', trigger: 'snap' });
const otherMappings = [
  createMapping({ deviceId: 'lamp', trigger: 'tap' }),
  createMapping({ deviceId: 'fan', trigger: 'snap' }),
];
const home = createHome({ mappings: [snapMapping, ...otherMappings] });

describe('setMapping', () => {
  it('adds a mapping for a trigger that has none', () => {
    const { mappings } = setMapping(home, { ...snapMapping, trigger: 'rotate' }, RECORD_CONTEXT);

    expect(new Set(mappings.map(({ id }) => id)).size).toBe(4);
  });

  it('replaces the mapping of the same device and trigger', () => {
    const changedMapping = { ...snapMapping, service: 'light.turn_off' };

    const { mappings } = setMapping(home, changedMapping, RECORD_CONTEXT);

    expect(mappings).toEqual([...otherMappings, changedMapping]);
  });
});

describe('deleteMapping', () => {
  it('keeps the mappings of other triggers and devices', () => {
    expect(deleteMapping(home, 'lamp', 'snap').mappings).toEqual(otherMappings);
  });
});
