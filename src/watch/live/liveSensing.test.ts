import { EMPTY_ROOM, LAMP } from '../../../test/fixtures/liveHome';
import { startLiveSession } from '../../../test/fixtures/liveSessionFixture';
import { IDLE_TIMEOUT_MS } from './liveSession';

type Fixture = Awaited<ReturnType<typeof startLiveSession>>;

describe('sensors', () => {
  it('keeps the screen awake while they run', async () => {
    const { watchServices } = await startLiveSession();

    expect(watchServices.screen.isKeptAwake).toBe(true);
  });

  it.each([
    {
      cause: 'the app pauses',
      interrupt: ({ watchServices }: Fixture) => watchServices.lifecycle.setForeground(false),
    },
    {
      cause: 'another screen covers Live',
      interrupt: ({ session }: Fixture) => session.setVisible(false),
    },
  ])('stops them when $cause', async ({ interrupt }) => {
    const fixture = await startLiveSession();

    interrupt(fixture);

    expect(fixture.watchServices.sensors.getSubscriberCount()).toBe(0);
  });

  it('reports their rate to the phone', async () => {
    const { advanceTime, phoneRuntime } = await startLiveSession({ arm: { sampleRateHz: 100 } });

    await advanceTime(3_000);

    expect(phoneRuntime.syncStore.getState().watchReport?.sampleRateHz).toBe(100);
  });

  it('sends a gesture to the chosen device without a compass', async () => {
    const { advanceTime, performGesture, listServices } = await startLiveSession({
      sensorAvailability: 'no_compass',
      watchPreferences: { chosenDeviceId: LAMP.id },
    });
    await advanceTime(1_000);

    await performGesture('snap');

    expect(listServices()).toEqual(['light.toggle']);
  });
});

describe('a pending snap', () => {
  async function startPendingSnap() {
    const fixture = await startLiveSession();
    await fixture.aimAt(90);
    await fixture.performGesture('snap', 200);
    return fixture;
  }

  it('is discarded when the app pauses', async () => {
    const { advanceTime, watchServices, listServices } = await startPendingSnap();

    watchServices.lifecycle.setForeground(false);
    watchServices.lifecycle.setForeground(true);
    await advanceTime(1_000);

    expect(listServices()).toEqual([]);
  });

  it('is discarded when the room changes', async () => {
    const { advanceTime, watchRuntime, listServices } = await startPendingSnap();

    watchRuntime.preferencesStore.getState().updatePreferences({ roomId: EMPTY_ROOM.id });
    await advanceTime(1_000);

    expect(listServices()).toEqual([]);
  });
});

describe('an idle watch', () => {
  async function startIdleSession() {
    const fixture = await startLiveSession();
    await fixture.aimAt(90);
    await fixture.performGesture('snap');
    await fixture.clock.advanceTime(IDLE_TIMEOUT_MS);
    return fixture;
  }

  it('has no sensor listener', async () => {
    const { watchServices } = await startIdleSession();

    expect(watchServices.sensors.getSubscriberCount()).toBe(0);
  });

  it('has no timer', async () => {
    const { clock } = await startIdleSession();

    expect(clock.getTimerCount()).toBe(0);
  });

  it('makes no request', async () => {
    const { clock, hub, watchServices } = await startIdleSession();
    hub.requests.length = 0;

    watchServices.network.setConnected(true);
    await clock.advanceTime(10 * IDLE_TIMEOUT_MS);

    expect(hub.requests).toEqual([]);
  });

  it('lets the screen turn off', async () => {
    const { watchServices } = await startIdleSession();

    expect(watchServices.screen.isKeptAwake).toBe(false);
  });

  it('resumes when the app returns to the foreground', async () => {
    const { watchServices } = await startIdleSession();

    watchServices.lifecycle.setForeground(false);
    watchServices.lifecycle.setForeground(true);

    expect(watchServices.sensors.getSubscriberCount()).toBe(1);
  });
});

it('restarts the idle timeout at each gesture', async () => {
  const { aimAt, clock, performGesture, session } = await startLiveSession();
  await clock.advanceTime(IDLE_TIMEOUT_MS / 2);
  await aimAt(90);
  await performGesture('snap');

  await clock.advanceTime(IDLE_TIMEOUT_MS - 2_000);

  expect(session.store.getState().isIdle).toBe(false);
});
