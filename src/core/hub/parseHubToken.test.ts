import fc from 'fast-check';

import { parseHubToken } from './parseHubToken';

it.each([
  ' Bearer aa.bb\n.cc ',
  '"Authorization: Bearer aa.bb.cc"',
  '“aa.bb.cc”',
  '\ufeffaa.\u200bbb.cc\r\n',
])('extracts the token from %j', (input) => {
  expect(parseHubToken(input)).toEqual({ ok: true, token: 'aa.bb.cc' });
});

it.each([
  ['', 'empty'],
  [' Bearer ', 'empty'],
  ['aa.bb…', 'invalid'],
  ['contraseña', 'invalid'],
])('refuses %j as %s', (input, errorCode) => {
  expect(parseHubToken(input)).toEqual({ ok: false, errorCode });
});

it('refuses text that is far longer than a token', () => {
  expect(parseHubToken('a'.repeat(5_000))).toEqual({ ok: false, errorCode: 'invalid' });
});

it('restores a token that was wrapped at any index', () => {
  const tokenArbitrary = fc.stringMatching(/^eyJ[\w-]+\.[\w-]+\.[\w-]+$/);

  fc.assert(
    fc.property(tokenArbitrary, fc.nat(40), (token, index) => {
      const wrappedToken = `${token.slice(0, index)}\r\n ${token.slice(index)}`;

      expect(parseHubToken(wrappedToken)).toEqual({ ok: true, token });
    }),
  );
});

it('returns only valid header values, whatever the input', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (input) => {
      const result = parseHubToken(input);

      return !result.ok || /^[!-~]+$/.test(result.token);
    }),
  );
});
