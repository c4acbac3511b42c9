import fc from 'fast-check';

import { parseHubUrl } from './parseHubUrl';

it.each([
  'https://ha.example/',
  'https://ha.example/api',
  'https://ha.example/api/',
  'https://ha.example/lovelace/0?edit=1',
  'https://ha.example/profile#tokens',
  'HTTPS://HA.example:443',
])('reduces %s to its origin', (input) => {
  expect(parseHubUrl(input)).toEqual({ ok: true, baseUrl: 'https://ha.example' });
});

it.each([
  [' HomeAssistant.local:8123 ', 'http://homeassistant.local:8123'],
  ['homeassistant:8123', 'http://homeassistant:8123'],
  ['hub.home.arpa', 'http://hub.home.arpa'],
  ['192.168.1.20', 'http://192.168.1.20'],
  ['172.31.0.2:8123', 'http://172.31.0.2:8123'],
  ['100.101.102.103:8123', 'http://100.101.102.103:8123'],
  ['[fd00::20]:8123', 'http://[fd00::20]:8123'],
])('adds http:// to the local address %j', (input, baseUrl) => {
  expect(parseHubUrl(input)).toEqual({ ok: true, baseUrl });
});

it.each([
  'ha.example:38123',
  'ha.example:80',
  '203.0.113.9',
  '192.168.1.20.example',
  '[2001:db8::1]',
])('adds https:// to the public address %s', (input) => {
  expect(parseHubUrl(input)).toEqual({ ok: true, baseUrl: `https://${input}` });
});

it.each(['http://ha.example', 'https://192.168.1.20:8123'])('keeps the scheme of %s', (input) => {
  expect(parseHubUrl(input)).toEqual({ ok: true, baseUrl: input });
});

it.each(['http:/ha.example', 'http//ha.example'])('repairs the mistyped scheme of %s', (input) => {
  expect(parseHubUrl(input)).toEqual({ ok: true, baseUrl: 'http://ha.example' });
});

it.each([
  ['  ', 'empty'],
  ['ftp://x', 'unsupported_scheme'],
  ['homeassistant://navigate/lovelace', 'unsupported_scheme'],
  ['https://user:secret@ha.example', 'has_credentials'],
  ['user:secret@ha.example', 'has_credentials'],
  ['http://', 'invalid'],
  ['http://https://ha.example', 'invalid'],
  ['home assistant.local', 'invalid'],
  ['192,168,1,20', 'invalid'],
  ['192.168.1.256', 'invalid'],
  ['ha.example:99999', 'invalid'],
])('refuses %j as %s', (input, errorCode) => {
  expect(parseHubUrl(input)).toEqual({ ok: false, errorCode });
});

it('returns the origin of any web URL', () => {
  fc.assert(
    fc.property(fc.webUrl({ withQueryParameters: true, withFragments: true }), (input) => {
      expect(parseHubUrl(input)).toEqual({ ok: true, baseUrl: new URL(input).origin });
    }),
  );
});

it('accepts its own output unchanged, whatever the input', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' }), fc.ipV4()), (input) => {
      const result = parseHubUrl(input);

      expect(result.ok ? parseHubUrl(result.baseUrl) : result).toEqual(result);
    }),
    { numRuns: 1_000 },
  );
});
