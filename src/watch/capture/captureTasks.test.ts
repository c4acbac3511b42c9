import { createCaptureFixture, DIRECTION_CAPTURE_MS } from '../../../test/fixtures/captureFixture';
import { ROOM_ID } from '../../../test/fixtures/factories';
import { LAMP } from '../../../test/fixtures/liveHome';
import { parseRecordingCsv } from '../../core/recording/parseRecordingCsv';
import { DIRECTION_INTERVAL_MS } from './directionTask';

function createDirectionMatcher(headingDeg: number) {
  return { headingDeg: expect.closeTo(headingDeg, 0), pitchDeg: expect.closeTo(0, 0) };
}

describe('a direction', () => {
  it('is captured after the countdown and a still second', async () => {
    const { advanceTime, startSession } = await createCaptureFixture();
    const session = startSession();

    await advanceTime(DIRECTION_CAPTURE_MS);

    expect(session.getState().events).toEqual([
      { type: 'direction', direction: createDirectionMatcher(90) },
    ]);
  });

  it('has the Re-align offset of its room subtracted', async () => {
    const { advanceTime, startSession, watch } = await createCaptureFixture();
    watch.runtime.preferencesStore
      .getState()
      .updatePreferences({ headingOffsetsDeg: { [ROOM_ID]: 20 } });
    const session = startSession();

    await advanceTime(DIRECTION_CAPTURE_MS);

    expect(session.getState().events).toMatchObject([{ direction: createDirectionMatcher(70) }]);
  });

  it('follows the previous one without a tap', async () => {
    const { advanceTime, aimAt, startSession } = await createCaptureFixture();
    startSession();
    await advanceTime(DIRECTION_CAPTURE_MS);

    const session = startSession();
    await aimAt(200);
    await advanceTime(DIRECTION_CAPTURE_MS);

    expect(session.getState().events).toMatchObject([{ direction: createDirectionMatcher(200) }]);
  });

  it('is streamed during the countdown', async () => {
    const { advanceTime, startSession } = await createCaptureFixture();
    const session = startSession();

    await advanceTime(100);

    expect(session.directions).toEqual([createDirectionMatcher(90)]);
  });

  it('is not captured from a hanging arm', async () => {
    const { advanceTime, aimAt, startSession } = await createCaptureFixture();
    await aimAt(90, -85);
    const session = startSession();

    await advanceTime(DIRECTION_CAPTURE_MS);

    expect(session.getState()).toMatchObject({ status: 'recording', events: [] });
  });

  it('selects its room on the watch', async () => {
    const { advanceTime, startSession, watch } = await createCaptureFixture();
    startSession();

    await advanceTime(DIRECTION_CAPTURE_MS);

    expect(watch.runtime.preferencesStore.getState().preferences.roomId).toBe(ROOM_ID);
  });

  it('waits for a lowered arm while the forearm axis is unknown', async () => {
    const { advanceTime, startSession, watch } = await createCaptureFixture();
    watch.runtime.preferencesStore.getState().updatePreferences({ forearmAxisSign: null });
    const session = startSession();

    await advanceTime(DIRECTION_CAPTURE_MS);

    expect(session.getState().status).toBe('lower_arm');
  });

  it.each([
    ['none', 'no_sensors'],
    ['no_compass', 'no_compass'],
  ] as const)('fails when the sensor availability is %s', async (availability, expectedStatus) => {
    const { advanceTime, startSession, watch } = await createCaptureFixture();
    watch.services.sensors.setAvailability(availability);
    const session = startSession();

    await advanceTime(100);

    expect(session.getState().status).toBe(expectedStatus);
  });
});

describe('training', () => {
  async function recordFlicks() {
    const fixture = await createCaptureFixture();
    const session = fixture.startSession({ mode: 'training', kind: 'flick_up' });
    await fixture.advanceTime(4_000);
    for (let index = 0; index < 8; index += 1) await fixture.performGesture('flick_up', 1_500);
    return { ...fixture, session };
  }

  it('ends after the last prompt', async () => {
    const { session } = await recordFlicks();

    expect(session.getState()).toMatchObject({ status: 'done', events: { length: 8 } });
  });

  it('does not vibrate', async () => {
    const { watch } = await recordFlicks();

    expect(watch.services.vibrationPulseCounts).toEqual([]);
  });

  it('reports the sample rate', async () => {
    const { session } = await recordFlicks();

    expect(session.getState().sampleRateHz).toBeGreaterThanOrEqual(50);
  });
});

describe('practice', () => {
  async function startPractice() {
    const fixture = await createCaptureFixture();
    const session = fixture.startSession({ mode: 'practice' });
    await fixture.advanceTime(1_500);
    return { ...fixture, session };
  }

  it('streams one direction per DIRECTION_INTERVAL_MS', async () => {
    const { session } = await startPractice();

    expect(session.directions).toHaveLength(1_500 / DIRECTION_INTERVAL_MS);
  });

  it("reports the watch's room and position", async () => {
    const { session } = await startPractice();

    expect(session.getState().location).toEqual({ roomId: ROOM_ID, positionId: null });
  });

  it.each([
    { peakAcceleration: 30, rejectionReason: null },
    { peakAcceleration: 7, rejectionReason: 'too_soft' },
  ])(
    'reports a snap of $peakAcceleration m/s² with the rejection reason $rejectionReason',
    async ({ peakAcceleration, rejectionReason }) => {
      const { performGesture, session } = await startPractice();

      await performGesture('snap', 700, { peakAcceleration });

      expect(session.getState().events).toMatchObject([
        { attempt: { kind: 'snap', rejectionReason, deviceId: LAMP.id } },
      ]);
    },
  );

  it('returns a recording that replay can parse', async () => {
    const { session } = await startPractice();

    const result = await session.fetchRecording();

    expect(result.ok && parseRecordingCsv(result.csv)).toMatchObject({ ok: true });
  });

  it('fails to return the recording after a link loss', async () => {
    const { link, session } = await startPractice();
    link.setPeerState('out_of_reach');

    const result = await session.fetchRecording();

    expect(result).toEqual({ ok: false, errorCode: 'unreachable' });
  });
});
