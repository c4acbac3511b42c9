import fc from 'fast-check';

import { mappingDataSchema } from '../model/actionMapping';
import { MAX_MAPPING_DATA_DEPTH, MAX_MAPPING_DATA_LENGTH } from '../model/limits';
import { parseMappingData } from './parseMappingData';

function createNestedJson(depth: number): string {
  return `${'{"a":'.repeat(depth)}1${'}'.repeat(depth)}`;
}

const dataArbitrary = fc
  .dictionary(
    fc.stringMatching(/^[a-z]{1,12}$/),
    fc.jsonValue({ maxDepth: 3, stringUnit: 'grapheme' }),
  )
  .filter((data) => mappingDataSchema.safeParse(data).success);

describe('parseMappingData', () => {
  it.each([
    ['blank input', ' \n', {}],
    ['typographic quotes', '{“effect”: “rainbow”}', { effect: 'rainbow' }],
    ['angle quotes', '{«effect»: «rainbow»}', { effect: 'rainbow' }],
    ['a minus sign', '{"brightness_step_pct": −20}', { brightness_step_pct: -20 }],
    ['a decimal comma', '{"temperature": 21,5}', { temperature: 21.5 }],
    ['commas in an array', '{"rgb_color": [255,0,9]}', { rgb_color: [255, 0, 9] }],
    ['a capitalized literal', '{"is_volume_muted": True}', { is_volume_muted: true }],
    ['invisible spaces', '\ufeff{"transition":\u00a02\u200b}', { transition: 2 }],
    ['punctuation inside a string', '{"text": "“True”: 1,5 – ok"}', { text: '“True”: 1,5 – ok' }],
  ])('accepts %s', (_title, input, expectedData) => {
    expect(parseMappingData(input)).toEqual({ ok: true, data: expectedData });
  });

  it.each([
    ['{"brightness": 20', 'invalid_json'],
    ["{'brightness': 20}", 'invalid_json'],
    ['brightness: 20', 'invalid_json'],
    ['[1, 2]', 'not_an_object'],
    ['20', 'not_an_object'],
    ['null', 'not_an_object'],
    ['{"entity_id": "all"}', 'sets_target'],
    ['{"device_id": "a"}', 'sets_target'],
    ['{"area_id": "a"}', 'sets_target'],
    ['{"floor_id": "a"}', 'sets_target'],
    ['{"label_id": "a"}', 'sets_target'],
    ['{“Entity_id ”: “all”}', 'sets_target'],
    ['{"entity\\u005fid": "all"}', 'sets_target'],
  ])('refuses %s as %s', (input, errorCode) => {
    expect(parseMappingData(input)).toEqual({ ok: false, errorCode });
  });

  it('accepts the maximum depth', () => {
    expect(parseMappingData(createNestedJson(MAX_MAPPING_DATA_DEPTH)).ok).toBe(true);
  });

  it.each([MAX_MAPPING_DATA_DEPTH + 1, 10_000])('refuses a depth of %d', (depth) => {
    expect(parseMappingData(createNestedJson(depth))).toEqual({ ok: false, errorCode: 'too_deep' });
  });

  it.each([MAX_MAPPING_DATA_LENGTH, 10_000_000])('refuses a value of %d characters', (length) => {
    const input = JSON.stringify({ text: 'x'.repeat(length) });

    expect(parseMappingData(input)).toEqual({ ok: false, errorCode: 'too_large' });
  });

  it('reads valid JSON exactly as JSON.parse does', () => {
    fc.assert(
      fc.property(dataArbitrary, fc.nat(4), (data, indentWidth) => {
        const input = JSON.stringify(data, null, indentWidth);

        expect(parseMappingData(input)).toEqual({ ok: true, data: JSON.parse(input) });
      }),
    );
  });

  it('accepts only data that mappingDataSchema accepts', () => {
    fc.assert(
      fc.property(fc.oneof(fc.json(), fc.string({ unit: 'binary' })), (input) => {
        const result = parseMappingData(input);

        return !result.ok || mappingDataSchema.safeParse(result.data).success;
      }),
    );
  });
});
