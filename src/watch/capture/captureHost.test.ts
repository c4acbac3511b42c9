import { createCaptureFixture, DIRECTION_CAPTURE_MS } from '../../../test/fixtures/captureFixture';
import { createSeededRandom } from '../../../test/synthetic/seededRandom';
import { CAPTURE_TIMEOUT_MS } from '../../core/capture/captureTiming';

type Fixture = Awaited<ReturnType<typeof createCaptureFixture>>;

describe.each([
  {
    appState: 'closed',
    closeApp: ({ stopHost }: Fixture) => stopHost(),
    openApp: ({ host }: Fixture) => host.startHost(),
  },
  {
    appState: 'in the background',
    closeApp: ({ watch }: Fixture) => watch.services.lifecycle.setForeground(false),
    openApp: ({ watch }: Fixture) => watch.services.lifecycle.setForeground(true),
  },
])('while the watch app is $appState', ({ closeApp, openApp }) => {
  async function startWaitingSession() {
    const fixture = await createCaptureFixture();
    closeApp(fixture);
    const session = fixture.startSession();
    await fixture.advanceTime(3_000);
    return { fixture, session };
  }

  it('asks the user to open it', async () => {
    const { session } = await startWaitingSession();

    expect(session.getState().status).toBe('open_watch');
  });

  it('runs no sensor', async () => {
    const { fixture } = await startWaitingSession();

    expect(fixture.watch.services.sensors.getSubscriberCount()).toBe(0);
  });

  it('continues when it opens', async () => {
    const { fixture, session } = await startWaitingSession();

    openApp(fixture);
    await fixture.advanceTime(1_000 + DIRECTION_CAPTURE_MS);

    expect(session.getState().status).toBe('done');
  });
});

describe('ending a session', () => {
  it('closes the watch screen when the phone cancels', async () => {
    const { advanceTime, host, startSession } = await createCaptureFixture();
    const session = startSession();
    await advanceTime(500);

    session.endSession('cancelled');
    await advanceTime(500);

    expect(host.store.getState().session).toBeNull();
  });

  it('tells the phone of a cancellation whose first report was lost', async () => {
    const { advanceTime, host, setDeliveryDelays, startSession } = await createCaptureFixture();
    const session = startSession();
    await advanceTime(500);

    setDeliveryDelays('capture_report', []);
    host.cancelSession();
    setDeliveryDelays('capture_report', [0]);
    await advanceTime(1_000);

    expect(session.getState().status).toBe('cancelled');
  });

  it('times out without a sample', async () => {
    const { clock, startSession } = await createCaptureFixture();
    const session = startSession({ mode: 'training', kind: 'snap' });

    await clock.advanceTime(CAPTURE_TIMEOUT_MS + 3_000);

    expect(session.getState().status).toBe('timed_out');
  });

  it('stops the sensors when capture_end is lost', async () => {
    const { advanceTime, setDeliveryDelays, startSession, watch } = await createCaptureFixture();
    const session = startSession({ mode: 'practice' });
    await advanceTime(500);

    setDeliveryDelays('capture_end', []);
    session.endSession('cancelled');
    await advanceTime(5_000);

    expect(watch.services.sensors.getSubscriberCount()).toBe(0);
  });
});

describe('an unreliable link', () => {
  it.each([
    ['none', 'no_watch'],
    ['app_missing', 'no_watch'],
    ['out_of_reach', 'unreachable'],
  ] as const)('reports the peer state %s as %s', async (peerState, expectedStatus) => {
    const { link, startSession } = await createCaptureFixture();
    link.setPeerState(peerState);

    const session = startSession();

    expect(session.getState().status).toBe(expectedStatus);
  });

  it('reports a link loss on both devices', async () => {
    const { advanceTime, host, link, startSession } = await createCaptureFixture();
    const session = startSession();
    await advanceTime(500);

    link.setPeerState('out_of_reach');

    expect(session.getState().status).toBe('link_lost');
    expect(host.store.getState().endReason).toBe('disconnected');
  });

  it('resumes training at the next sample after a link loss', async () => {
    const { advanceTime, host, link, performGesture, startSession } = await createCaptureFixture();
    startSession({ mode: 'training', kind: 'flick_up' });
    await advanceTime(4_000);
    await performGesture('flick_up', 1_500);

    link.setPeerState('out_of_reach');
    await advanceTime(15_000);
    link.setPeerState('reachable');
    await advanceTime(4_000);

    expect(host.store.getState().session).toMatchObject({ phase: 'recording', eventCount: 1 });
  });

  it('ignores a request that arrives after its capture_end', async () => {
    const { advanceTime, host, setDeliveryDelays, startSession } = await createCaptureFixture();
    setDeliveryDelays('capture_request', [500]);

    startSession().endSession('cancelled');
    await advanceTime(1_000);

    expect(host.store.getState().session).toBeNull();
  });

  it('keeps the newer session when the request of an older one arrives late', async () => {
    const { advanceTime, host, setDeliveryDelays, startSession } = await createCaptureFixture();
    setDeliveryDelays('capture_request', [800]);
    const olderSession = startSession();
    await advanceTime(100);

    setDeliveryDelays('capture_end', []);
    olderSession.endSession('cancelled');
    startSession({ mode: 'practice' });
    await advanceTime(800);

    expect(host.store.getState().session?.request).toEqual({ mode: 'practice' });
  });

  it.each([1, 2, 3, 4, 5])(
    'delivers each sample once and in order through lost, repeated and late messages (seed %d)',
    async (seed) => {
      const { advanceTime, performGesture, setLinkFault, startSession } =
        await createCaptureFixture();
      const random = createSeededRandom(seed);
      setLinkFault(() => (random() < 0.25 ? [] : [random() * 900, random() * 3_000]));
      const gapsMs = [220, 260, 300, 340, 380, 420, 460, 500];
      const session = startSession({ mode: 'training', kind: 'double_snap' });
      await advanceTime(8_000);

      for (const gapMs of gapsMs) await performGesture('double_snap', 2_000, { gapMs });
      await advanceTime(4_000);

      expect(session.getState()).toMatchObject({
        status: 'done',
        events: gapsMs.map((gapMs) => ({ sample: { gapMs: expect.closeTo(gapMs, -1.5) } })),
      });
    },
  );
});
