import { createDevice } from '../../../test/fixtures/factories';
import { createPointingTracker, NO_ENGAGEMENT } from './pointingTracker';

const lamp = createDevice({ id: 'lamp', bearingDeg: 90, zoneWidthDeg: 30 });

function createFixture(devices = [lamp]) {
  const onEngagementChange = jest.fn();
  const tracker = createPointingTracker(devices, onEngagementChange);
  function holdHeading(headingDeg: number, startMs: number, endMs: number) {
    for (let timeMs = startMs; timeMs <= endMs; timeMs += 20) {
      tracker.addDirection({ headingDeg, pitchDeg: 0 }, timeMs);
    }
  }
  return { tracker, holdHeading, onEngagementChange };
}

it('keeps a device as the candidate during the dwell', () => {
  const { tracker, holdHeading } = createFixture();

  holdHeading(100, 0, 280);

  expect(tracker.getEngagement()).toEqual({ candidateDeviceId: 'lamp', engagedDeviceId: null });
});

it('engages a device after 300 ms', () => {
  const { tracker, holdHeading } = createFixture();

  holdHeading(100, 0, 300);

  expect(tracker.getEngagement().engagedDeviceId).toBe('lamp');
});

it.each([
  [107, 'lamp'],
  [108, null],
])('applies 2° of hysteresis: heading %d° leaves %s engaged', (headingDeg, expectedId) => {
  const { tracker, holdHeading } = createFixture();
  holdHeading(100, 0, 400);

  holdHeading(headingDeg, 420, 1000);

  expect(tracker.getEngagement().engagedDeviceId).toBe(expectedId);
});

it('does not engage from within the hysteresis', () => {
  const { tracker, holdHeading } = createFixture();

  holdHeading(106, 0, 1000);

  expect(tracker.getEngagement()).toEqual(NO_ENGAGEMENT);
});

it.each([
  [700, 'lamp'],
  [720, 'fan'],
])('changes to a closer device only after its dwell: at %d ms, %s', (endMs, expectedId) => {
  const { tracker, holdHeading } = createFixture([
    lamp,
    createDevice({ id: 'fan', bearingDeg: 105 }),
  ]);
  holdHeading(90, 0, 400);

  holdHeading(102, 420, endMs);

  expect(tracker.getEngagement().engagedDeviceId).toBe(expectedId);
});

it('restarts the dwell after a gap in the data', () => {
  const { tracker, holdHeading } = createFixture();
  holdHeading(90, 0, 200);

  holdHeading(90, 600, 800);

  expect(tracker.getEngagement().engagedDeviceId).toBeNull();
});

it.each([
  [1500, 'lamp'],
  [1520, null],
])('skips the dwell of a retained device for 1.5 s: at %d ms, %s', (timeMs, expectedId) => {
  const { tracker, holdHeading } = createFixture();
  tracker.retainDevice('lamp', 0);
  holdHeading(200, 0, timeMs - 20);

  holdHeading(90, timeMs, timeMs);

  expect(tracker.getEngagement().engagedDeviceId).toBe(expectedId);
});

it('ends the engagement of a device that was removed', () => {
  const { tracker, holdHeading } = createFixture();
  holdHeading(90, 0, 400);

  tracker.setDevices([]);
  holdHeading(90, 420, 420);

  expect(tracker.getEngagement()).toEqual(NO_ENGAGEMENT);
});

it('reports changes only', () => {
  const { holdHeading, onEngagementChange } = createFixture();

  holdHeading(90, 0, 5000);

  expect(onEngagementChange).toHaveBeenCalledTimes(2);
});
