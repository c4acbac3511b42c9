import { createMapping } from '../../../test/fixtures/factories';
import { GARAGE_DOOR, LAMP, LIVE_HOME, TELEVISION } from '../../../test/fixtures/liveHome';
import { startLiveSession } from '../../../test/fixtures/liveSessionFixture';
import { getDisplayedDeviceId, HOLD_TIMEOUT_MS } from '../../core/live/liveState';
import type { ActionMapping } from '../../core/model/actionMapping';

function addLampMapping(overrides: Partial<ActionMapping>) {
  const mapping = createMapping({ deviceId: LAMP.id, ...overrides });
  return { ...LIVE_HOME, mappings: [...LIVE_HOME.mappings, mapping] };
}

describe('gestures', () => {
  it('sends the mapping of the engaged device once', async () => {
    const { aimAt, performGesture, hub } = await startLiveSession();
    await aimAt(90);

    await performGesture('snap');

    expect(hub.listServiceCalls()).toEqual([
      { service: 'light.toggle', entityId: LAMP.entityId, data: {} },
    ]);
  });

  it.each([
    { failure: null, expectedPulseCounts: [1] },
    { failure: 'server_error' as const, expectedPulseCounts: [2] },
  ])(
    'vibrates $expectedPulseCounts when the hub failure is $failure',
    async ({ failure, expectedPulseCounts }) => {
      const { aimAt, performGesture, hub, watchServices } = await startLiveSession();
      await aimAt(90);
      hub.setFailure(failure);

      await performGesture('snap');

      expect(watchServices.vibrationPulseCounts).toEqual(expectedPulseCounts);
    },
  );

  it.each([
    { situation: 'no engaged device', headingDeg: 20, kind: 'snap' as const },
    { situation: 'no mapping', headingDeg: 90, kind: 'flick_up' as const },
  ])('does not vibrate for a gesture with $situation', async ({ headingDeg, kind }) => {
    const { aimAt, performGesture, session, watchServices } = await startLiveSession();
    await aimAt(headingDeg);

    await performGesture(kind);

    expect(session.store.getState().lastGesture).toEqual({ trigger: kind });
    expect(watchServices.vibrationPulseCounts).toEqual([]);
  });

  it('displays a snap before its action is sent', async () => {
    const { aimAt, performGesture, session } = await startLiveSession();
    await aimAt(90);

    await performGesture('snap', 100);

    expect(session.store.getState()).toMatchObject({
      lastGesture: { trigger: 'snap' },
      actionStatus: null,
    });
  });

  it('uses the direction of a rotation as the sign of a step', async () => {
    const home = addLampMapping({
      trigger: 'rotate',
      service: 'light.turn_on',
      data: { brightness_step_pct: 20 },
    });
    const { aimAt, performGesture, hub } = await startLiveSession({ home });
    await aimAt(90);

    await performGesture('rotate', 700, { rotationSign: -1 });

    expect(hub.listServiceCalls()).toMatchObject([{ data: { brightness_step_pct: -20 } }]);
  });

  it.each([
    { mappings: 'no double-snap mapping', home: LIVE_HOME, expectedServices: ['light.toggle'] },
    {
      mappings: 'a double-snap mapping',
      home: addLampMapping({ trigger: 'double_snap' }),
      expectedServices: [],
    },
  ])(
    'has sent $expectedServices 100 ms after an instant snap with $mappings',
    async ({ home, expectedServices }) => {
      const { aimAt, performGesture, listServices } = await startLiveSession({
        home,
        settings: { instantSnap: true },
      });
      await aimAt(90);

      await performGesture('snap', 100);

      expect(listServices()).toEqual(expectedServices);
    },
  );

  it('ignores the spike of a touch', async () => {
    const { aimAt, advanceTime, performGesture, session, listServices } = await startLiveSession();
    await aimAt(90);

    await performGesture('snap', 0);
    session.startTouch();
    await advanceTime(1_000);

    expect(listServices()).toEqual([]);
  });

  it('ignores a spike during its own vibration', async () => {
    const { aimAt, performGesture, session, listServices } = await startLiveSession();
    await aimAt(90);
    session.tapDisplayedDevice();

    await performGesture('snap');

    expect(listServices()).toEqual(['light.toggle']);
  });

  it('keeps naming the device of a result after the arm has turned away', async () => {
    const { aimAt, performGesture, session } = await startLiveSession();
    await aimAt(90);
    await performGesture('snap');

    await aimAt(20);

    expect(getDisplayedDeviceId(session.store.getState())).toBe(LAMP.id);
  });

  it('replaces a result with the next engaged device', async () => {
    const { aimAt, performGesture, session } = await startLiveSession();
    await aimAt(90);
    await performGesture('snap');

    await aimAt(150);

    expect(getDisplayedDeviceId(session.store.getState())).toBe(TELEVISION.id);
  });
});

describe('taps', () => {
  it('acts on the device that was named at touch-down', async () => {
    const { aimAt, advanceTime, session, listServices } = await startLiveSession();
    await aimAt(90);
    session.startTouch();
    await aimAt(150);

    session.endTouch();
    session.tapDisplayedDevice();
    await advanceTime(0);

    expect(listServices()).toEqual(['light.toggle']);
  });

  it('forgets a touch that ended without a press', async () => {
    const { aimAt, advanceTime, session, listServices } = await startLiveSession();
    await aimAt(90);
    session.startTouch();
    session.endTouch();
    await aimAt(150);

    session.tapDisplayedDevice();
    await advanceTime(0);

    expect(listServices()).toEqual(['media_player.toggle']);
  });

  it('sends one action when the impact of a tap has fired an instant snap', async () => {
    const { aimAt, advanceTime, performGesture, session, listServices } = await startLiveSession({
      settings: { instantSnap: true },
    });
    await aimAt(90);

    await performGesture('snap', 50);
    session.startTouch();
    session.tapDisplayedDevice();
    await advanceTime(0);

    expect(listServices()).toEqual(['light.toggle']);
  });

  it.each([
    { waitMs: 2_000, expectedServices: ['light.toggle'] },
    { waitMs: 4_000, expectedServices: [] },
  ])(
    'sends $expectedServices for the previous device after $waitMs ms',
    async ({ waitMs, expectedServices }) => {
      const { aimAt, advanceTime, session, listServices } = await startLiveSession();
      await aimAt(90);
      await aimAt(150);
      await advanceTime(waitMs);

      session.tapPreviousDevice();
      await advanceTime(0);

      expect(listServices()).toEqual(expectedServices);
    },
  );
});

describe('hold to confirm', () => {
  async function snapAtGarageDoor() {
    const fixture = await startLiveSession();
    await fixture.aimAt(270);
    await fixture.performGesture('snap');
    return fixture;
  }

  it('sends nothing before the hold', async () => {
    const { session, listServices } = await snapAtGarageDoor();

    expect(session.store.getState().actionStatus).toEqual({
      type: 'hold',
      deviceId: GARAGE_DOOR.id,
    });
    expect(listServices()).toEqual([]);
  });

  it('does not take a tap as the hold', async () => {
    const { advanceTime, session, listServices } = await snapAtGarageDoor();

    session.tapDisplayedDevice();
    await advanceTime(0);

    expect(listServices()).toEqual([]);
  });

  it('stays with the device of the gesture while another device is engaged', async () => {
    const { aimAt, advanceTime, session, listServices } = await snapAtGarageDoor();
    await aimAt(150);

    session.confirmHold();
    await advanceTime(0);

    expect(listServices()).toEqual(['cover.open_cover']);
  });

  it('sends one action for two holds', async () => {
    const { advanceTime, session, listServices } = await snapAtGarageDoor();

    session.startTouch();
    session.confirmHold();
    session.confirmHold();
    await advanceTime(0);

    expect(listServices()).toEqual(['cover.open_cover']);
  });

  it('expires after HOLD_TIMEOUT_MS', async () => {
    const { advanceTime, session, listServices } = await snapAtGarageDoor();
    session.startTouch();
    await advanceTime(HOLD_TIMEOUT_MS);

    session.confirmHold();
    await advanceTime(0);

    expect(listServices()).toEqual([]);
  });

  it('ignores a press that began before the prompt', async () => {
    const { aimAt, advanceTime, performGesture, session, listServices } = await startLiveSession();
    session.startTouch();
    await aimAt(270);
    await performGesture('snap');

    session.confirmHold();
    await advanceTime(0);

    expect(listServices()).toEqual([]);
  });
});
