import { createDevice } from '../../../test/fixtures/factories';
import type { PracticeAttempt } from '../link/captureMessages';
import { evaluateAttempt } from './evaluateAttempt';

const lamp = createDevice({ name: 'Floor lamp', bearingDeg: 10, zoneWidthDeg: 30 });

function createAttempt(overrides: Partial<PracticeAttempt> = {}): PracticeAttempt {
  const direction = { headingDeg: 10, pitchDeg: 0 };
  return { kind: 'snap', rejectionReason: null, deviceId: null, direction, ...overrides };
}

it('counts a recognized gesture for the engaged device', () => {
  const verdict = evaluateAttempt(createAttempt({ deviceId: lamp.id }), [lamp]);

  expect(verdict).toEqual({ type: 'counted', deviceName: 'Floor lamp' });
});

it('reports a rejection even while a device is engaged', () => {
  const attempt = createAttempt({ deviceId: lamp.id, rejectionReason: 'too_soft' });

  expect(evaluateAttempt(attempt, [lamp])).toEqual({ type: 'rejected', reason: 'too_soft' });
});

it.each([
  { headingDeg: 347, pitchDeg: 0, side: 'left', angleDeg: 8 },
  { headingDeg: 25.2, pitchDeg: 0, side: 'right', angleDeg: 1 },
  { headingDeg: 10, pitchDeg: 42, side: 'above', angleDeg: 12 },
  { headingDeg: 27, pitchDeg: -35, side: 'below', angleDeg: 5 },
])('measures $angleDeg° $side from the edge of the zone', ({ side, angleDeg, ...direction }) => {
  const verdict = evaluateAttempt(createAttempt({ direction }), [lamp]);

  expect(verdict).toEqual({ type: 'outside_zone', deviceName: 'Floor lamp', side, angleDeg });
});

it('names the device with the nearest zone', () => {
  const television = createDevice({ name: 'Television', bearingDeg: 90 });
  const attempt = createAttempt({ direction: { headingDeg: 70, pitchDeg: 0 } });

  expect(evaluateAttempt(attempt, [lamp, television])).toMatchObject({ deviceName: 'Television' });
});

it('reports an unfinished dwell for a direction inside the zone', () => {
  expect(evaluateAttempt(createAttempt(), [lamp])).toMatchObject({ type: 'too_brief' });
});

it('ignores disabled devices', () => {
  const verdict = evaluateAttempt(createAttempt(), [{ ...lamp, enabled: false }]);

  expect(verdict).toEqual({ type: 'no_devices' });
});

it('reports recognition alone for an attempt without a direction', () => {
  const verdict = evaluateAttempt(createAttempt({ direction: null }), [lamp]);

  expect(verdict).toEqual({ type: 'recognized' });
});
