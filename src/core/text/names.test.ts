import fc from 'fast-check';

import { nameSchema } from '../model/fields';
import { normalizeName, parseName } from './names';

describe('parseName', () => {
  it.each([
    ['  Living   room ', 'Living room'],
    ['Living\u00a0room\n', 'Living room'],
    ['\u200bHall', 'Hall'],
    ['Salo\u0301n', 'Salón'],
    ['👨‍👩‍👧 Playroom', '👨‍👩‍👧 Playroom'],
    ['{{x}} <b>', '{{x}} <b>'],
    ['💡'.repeat(40), '💡'.repeat(40)],
  ])('parses %j as %j', (input, expectedName) => {
    expect(parseName(input)).toEqual({ ok: true, name: expectedName });
  });

  it.each([
    ['', 'name_empty'],
    [' \t\u200b', 'name_empty'],
    ['a'.repeat(41), 'name_too_long'],
  ])('refuses %j with %s', (input, errorCode) => {
    expect(parseName(input)).toEqual({ ok: false, errorCode });
  });

  it('accepts exactly the inputs whose normalized form nameSchema accepts', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme', maxLength: 60, size: 'max' }), (input) => {
        expect(parseName(input).ok).toBe(nameSchema.safeParse(normalizeName(input)).success);
      }),
    );
  });
});
