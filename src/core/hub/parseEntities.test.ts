import fc from 'fast-check';

import { MAX_ENTITY_COUNT } from '../model/limits';
import { parseEntity, parseEntityList } from './parseEntities';

const wireLamp = { entity_id: 'light.floor_lamp', state: 'on', attributes: {} };

describe('parseEntity', () => {
  it.each([
    ['Lámpara', 'Lámpara'],
    ['{{x}} <b>', '{{x}} <b>'],
    ['Two\n lines', 'Two lines'],
    [101, '101'],
    [undefined, 'Floor lamp'],
    [' ', 'Floor lamp'],
    [['list'], 'Floor lamp'],
  ])('turns the friendly_name %j into %j', (friendlyName, expectedName) => {
    const entity = parseEntity({ ...wireLamp, attributes: { friendly_name: friendlyName } });

    expect(entity?.name).toBe(expectedName);
  });

  it('accepts an entity without attributes', () => {
    expect(parseEntity({ entity_id: 'switch.fan', state: 'off' })?.attributes).toEqual({});
  });

  it.each([
    null,
    'light.a',
    { state: 'on' },
    { ...wireLamp, entity_id: 'all' },
    { ...wireLamp, state: 1 },
    { ...wireLamp, attributes: [] },
  ])('returns null for %j', (value) => {
    expect(parseEntity(value)).toBeNull();
  });
});

describe('parseEntityList', () => {
  it('keeps a valid entity among any malformed items', () => {
    fc.assert(
      fc.property(fc.array(fc.jsonValue()), fc.array(fc.jsonValue()), (before, after) => {
        const result = parseEntityList([...before, wireLamp, ...after]);

        expect(result).toMatchObject({ entities: [{ entityId: 'light.floor_lamp' }] });
      }),
    );
  });

  it('keeps the states of a repeated entity in order', () => {
    const result = parseEntityList([wireLamp, { ...wireLamp, state: 'off' }]);

    expect(result).toMatchObject({ entities: [{ state: 'on' }, { state: 'off' }] });
  });

  it('refuses a body that is not a list', () => {
    expect(parseEntityList({})).toEqual({ ok: false, errorCode: 'unexpected_response' });
  });

  it('refuses more than MAX_ENTITY_COUNT items', () => {
    const items = new Array(MAX_ENTITY_COUNT + 1).fill(wireLamp);

    expect(parseEntityList(items)).toEqual({ ok: false, errorCode: 'too_many_entities' });
  });
});
