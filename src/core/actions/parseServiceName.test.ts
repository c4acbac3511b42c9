import fc from 'fast-check';

import { serviceNameSchema } from '../model/actionMapping';
import { parseServiceName } from './parseServiceName';

const identifierArbitrary = fc.stringMatching(/^[a-z0-9_]{1,30}$/);

describe('parseServiceName', () => {
  it.each([
    'light.turn_on',
    ' Light. Turn_on\n',
    '“light.turn_on”',
    '`light.turn_on`',
    '- action: light.turn_on',
    "service: 'light.turn_on'",
  ])('reads %j', (input) => {
    expect(parseServiceName(input)).toEqual({ ok: true, service: 'light.turn_on' });
  });

  it.each([
    [' ', 'service_empty'],
    ['turn_on', 'service_malformed'],
    ['light.', 'service_malformed'],
    ['light.turn on', 'service_malformed'],
    ['light.turn_on.now', 'service_malformed'],
    ['light.turn_on?return_response', 'service_malformed'],
  ])('refuses %j as %s', (input, errorCode) => {
    expect(parseServiceName(input)).toEqual({ ok: false, errorCode });
  });

  it('undoes the capitals and spaces that a keyboard adds to any service', () => {
    fc.assert(
      fc.property(identifierArbitrary, identifierArbitrary, (domain, name) => {
        const input = `${domain}. ${name} `.toUpperCase();

        expect(parseServiceName(input)).toEqual({ ok: true, service: `${domain}.${name}` });
      }),
    );
  });

  it('accepts only names that serviceNameSchema accepts', () => {
    fc.assert(
      fc.property(fc.string(), fc.string(), (domain, name) => {
        const result = parseServiceName(`${domain}.${name}`);

        return !result.ok || serviceNameSchema.safeParse(result.service).success;
      }),
    );
  });
});
