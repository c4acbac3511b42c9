import { setTimeout as sleep } from 'node:timers/promises';

import { createHomeWithDevices } from '../fixtures/createHomeWithDevices';
import { createEntity } from '../fixtures/factories';
import { ARM_HEADING_DEG, startHttpSystem, type HttpSystem } from './httpSystem';

/** Outlasts a state change at 600 ms, and a reply at 6 s after the deadline at 5 s. */
const LATE_EVENT_WAIT_MS = 1_200;

const home = createHomeWithDevices({ 'Floor lamp': { bearingDeg: ARM_HEADING_DEG } });
const unavailableLamp = createEntity({ entityId: 'light.floor_lamp', state: 'unavailable' });

describe.each(['direct', 'relay'] as const)('a snap on the %s route', (route) => {
  let system: HttpSystem;

  describe.each([
    { fault: 'none', result: 'ok', code: 'state' },
    { fault: 'late_report', result: 'ok', code: 'sent' },
    { fault: 'slow', result: 'offline', code: 'hub_unreachable' },
    { fault: 'trickle', result: 'offline', code: 'hub_unreachable' },
    { fault: 'drop_after', result: 'offline', code: 'hub_unreachable' },
    { fault: 'unauthorized', result: 'failed', code: 'check_token' },
    { fault: 'login_page', result: 'failed', code: 'unexpected_response' },
    { fault: 'untrusted_proxy', result: 'failed', code: 'hub_rejected' },
    { fault: 'banned', result: 'failed', code: 'hub_forbidden' },
    { fault: 'not_found', result: 'failed', code: 'unexpected_response' },
    { fault: 'bad_gateway', result: 'failed', code: 'hub_not_responding' },
    { fault: 'redirect', result: 'failed', code: 'unexpected_response' },
  ] as const)('with the fault $fault', ({ fault, result, code }) => {
    const expectedPulseCount = result === 'ok' ? 1 : 2;

    beforeAll(async () => {
      system = await startHttpSystem({ home, route });
      system.hub.setFault(fault);
      system.performGesture('snap');
      await system.waitForLogEntries(1);
      if (['late_report', 'slow', 'trickle'].includes(fault)) await sleep(LATE_EVENT_WAIT_MS);
    });
    afterAll(() => system.close());

    it('sends one POST', () => {
      expect(system.hub.listRequests().filter(({ method }) => method === 'POST')).toHaveLength(1);
    });

    it(`logs only ${result} with ${code}`, () => {
      expect(system.listLogEntries()).toMatchObject([{ result, message: { code } }]);
    });

    it(`vibrates with a pulse count of ${expectedPulseCount}`, () => {
      expect(system.vibrationPulseCounts).toEqual([expectedPulseCount]);
    });
  });

  describe.each([
    { code: 'entity_unavailable', entities: [unavailableLamp] },
    { code: 'entity_missing', entities: [] },
  ])('with `200 []` and $code', ({ code, entities }) => {
    beforeAll(async () => {
      system = await startHttpSystem({ home, route, hubOptions: { entities } });
      system.performGesture('snap');
      await system.waitForLogEntries(1);
    });
    afterAll(() => system.close());

    it('logs a failure that names the device', () => {
      expect(system.listLogEntries()).toMatchObject([
        { result: 'failed', deviceName: 'Floor lamp', message: { code } },
      ]);
    });

    it('vibrates twice', () => {
      expect(system.vibrationPulseCounts).toEqual([2]);
    });
  });
});
