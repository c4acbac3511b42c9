import { getVersionCode } from './versionCode';

it.each([
  ['phone', 102_030],
  ['watch', 102_031],
] as const)('encodes version 1.2.3 of the %s as %i', (appKind, expected) => {
  expect(getVersionCode('1.2.3', appKind)).toBe(expected);
});

it.each([
  ['1.0.0', '1.0.1'],
  ['1.0.99', '1.1.0'],
  ['1.99.99', '2.0.0'],
])('orders both apps of %s before both apps of %s', (olderVersion, newerVersion) => {
  expect(getVersionCode(olderVersion, 'watch')).toBeLessThan(getVersionCode(newerVersion, 'phone'));
});

it.each(['1.100.0', '1.0', '1.0.0-beta.1'])('refuses version %s', (version) => {
  expect(() => getVersionCode(version, 'phone')).toThrow(`received ${version}`);
});
