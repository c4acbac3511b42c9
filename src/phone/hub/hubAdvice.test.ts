import { getAdviceCode } from './hubAdvice';

it.each([
  ['http://homeassistant.local:8123', 'unreachable_local_name'],
  ['https://ha.example', 'unreachable_https'],
  ['http://192.168.1.20', 'unreachable_default_port'],
  ['http://192.168.1.20:8123', 'unreachable'],
])('gives the advice for an unreachable %s as %s', (baseUrl, expectedCode) => {
  expect(getAdviceCode('unreachable', baseUrl)).toBe(expectedCode);
});

it('does not blame a .local name that answered', () => {
  expect(getAdviceCode('not_found', 'http://homeassistant.local')).toBe('not_found');
});
