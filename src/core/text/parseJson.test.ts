import fc from 'fast-check';

import { parseJson } from './parseJson';

it('reads any JSON text as JSON.parse does', () => {
  fc.assert(
    fc.property(fc.json(), (text) => {
      expect(parseJson(text)).toEqual(JSON.parse(text));
    }),
  );
});

it('returns undefined for any unterminated array', () => {
  fc.assert(
    fc.property(fc.json(), (text) => {
      expect(parseJson(`[${text}`)).toBeUndefined();
    }),
  );
});
