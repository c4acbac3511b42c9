import fc from 'fast-check';

import { nameSchema } from '../model/fields';
import { normalizeName } from './names';
import { truncateName } from './truncateName';

it('cuts a 90-character name to 40 characters', () => {
  expect(truncateName('a'.repeat(90))).toBe('a'.repeat(40));
});

it('counts an emoji as one character', () => {
  expect(truncateName('💡'.repeat(40))).toBe('💡'.repeat(40));
});

it.each(['👨‍👩‍👧', '🇪🇸', '👍🏽', '❤️', '1️⃣'])('drops %s rather than splitting it', (emoji) => {
  expect(truncateName('a'.repeat(39) + emoji)).toBe('a'.repeat(39));
});

it('leaves no trailing space', () => {
  expect(truncateName(`${'a'.repeat(39)} lamp`)).toBe('a'.repeat(39));
});

it('turns any name into a valid device name', () => {
  const nameArbitrary = fc.string({ unit: 'grapheme', size: 'medium' }).map(normalizeName);

  fc.assert(
    fc.property(
      nameArbitrary.filter(Boolean),
      (name) => nameSchema.safeParse(truncateName(name)).success,
    ),
  );
});
