import fc from 'fast-check';

import { parseNumber } from './parseNumber';

it.each([
  ['21,5', 21.5],
  ['21.5', 21.5],
  ['90°', 90],
  ['90º', 90],
  ['−30', -30],
  ['+30°', 30],
  [' 21,5 °C ', 21.5],
  ['60 %', 60],
  ['2700 K', 2700],
  [',5', 0.5],
  ['5.', 5],
  ['-0', 0],
])('parses %j as %d', (input, expected) => {
  expect(parseNumber(input)).toBe(expected);
});

it.each(['', ' ', '-', '°', 'ten', '12abc', '1e3', '0x10', 'Infinity', '1,000.5', '1 2', '--3'])(
  'returns null for %j',
  (input) => {
    expect(parseNumber(input)).toBeNull();
  },
);

it('returns null when the value overflows', () => {
  expect(parseNumber('9'.repeat(400))).toBeNull();
});

it('returns null or a finite number for any input', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (input) => {
      expect(Number.isFinite(parseNumber(input) ?? 0)).toBe(true);
    }),
  );
});

it.each(['en', 'es', 'sv'])('round-trips an ungrouped decimal formatted for %s', (locale) => {
  fc.assert(
    fc.property(fc.integer({ min: -1_000_000, max: 1_000_000 }), (hundredths) => {
      const value = hundredths / 100;

      expect(parseNumber(value.toLocaleString(locale, { useGrouping: false }))).toBe(value);
    }),
  );
});
