import { OFFLINE_OUTCOME } from '../../src/core/actions/failureOutcomes';
import { HUB_TIMEOUT_MS } from '../../src/core/hub/hubClient';
import { PROTOCOL_VERSION } from '../../src/core/link/frames';
import { createConfiguredRuntimes, TOGGLE_LAMP, type LinkedRuntimes } from './linkedRuntimes';

const HOUR_MS = 3_600_000;

let apps: LinkedRuntimes;

beforeEach(async () => {
  apps = await createConfiguredRuntimes('relay');
});

it('sends one POST from the phone', async () => {
  await apps.performAction();

  expect(apps.hub.listPosts()).toMatchObject([
    { sender: 'phone', call: { service: 'light.toggle' } },
  ]);
});

it('returns the new state to the watch', async () => {
  const outcome = await apps.performAction();

  expect(outcome).toMatchObject({ result: 'ok', message: { summary: { state: 'on' } } });
});

it('reports a call that the hub refused as failed', async () => {
  apps.hub.setFault({ errorCode: 'bad_request' });

  const outcome = await apps.performAction();

  expect(outcome.result).toBe('failed');
});

it('measures the clock offset first when the watch has just started', async () => {
  apps.setWatchClockOffset(-3 * HOUR_MS);
  apps.watch.restartProcess();

  const outcome = await apps.performAction();

  expect(outcome.result).toBe('ok');
});

it('succeeds when the watch has just started and the phone app needs 2 s to start', async () => {
  const readyTimeMs = apps.clock.getTimeMs() + 2_000;
  apps.setLinkFault(() => [Math.max(0, readyTimeMs - apps.clock.getTimeMs())]);
  apps.phone.killProcess();
  apps.clock.startTimer(apps.phone.restartProcess, 2_000);
  apps.watch.restartProcess();

  const outcome = await apps.performAction();

  expect(outcome.result).toBe('ok');
});

it('restores the full timeout at the round trip after a delayed clock reply', async () => {
  apps.setDeliveryDelays('clock_reply', [3_000]);
  apps.watch.restartProcess();
  apps.watch.runtime.setActive(true);
  await apps.clock.advanceTime(3_000);
  apps.hub.setFault({ replyDelayMs: 2_000 });
  await apps.performAction();

  const outcome = await apps.performAction();

  expect(outcome.result).toBe('ok');
});

describe('a repeated request', () => {
  it('is executed once', async () => {
    apps.setDeliveryDelays('relay_request', [0, 0, 900]);

    await apps.performAction();

    expect(apps.hub.listPosts()).toHaveLength(1);
  });

  it('is dropped by a phone process that restarted in between', async () => {
    apps.setDeliveryDelays('relay_request', [0, 900]);
    apps.clock.startTimer(apps.phone.restartProcess, 500);

    await apps.performAction();

    expect(apps.hub.listPosts()).toHaveLength(1);
  });

  it('is not executed by a phone that cannot store its ID', async () => {
    apps.phone.faults.isWriteFailing = () => true;

    await apps.performAction();

    expect(apps.hub.listPosts()).toEqual([]);
  });
});

describe.each([0, 7 * HOUR_MS, -7 * HOUR_MS])('with the watch clock %i ms ahead', (offsetMs) => {
  it('drops a request that arrives after the deadline', async () => {
    apps.setWatchClockOffset(offsetMs);
    apps.watch.restartProcess();
    apps.setDeliveryDelays('relay_request', [HUB_TIMEOUT_MS + 1]);

    await apps.performAction();
    await apps.clock.advanceTime(HUB_TIMEOUT_MS);

    expect(apps.hub.listPosts()).toEqual([]);
  });

  it('sends one POST when the clock was set after the last round trip', async () => {
    apps.setWatchClockOffset(offsetMs);

    await apps.performAction();

    expect(apps.hub.listPosts()).toHaveLength(1);
  });

  it('drops a late request when the clock was set after the last round trip', async () => {
    apps.setWatchClockOffset(offsetMs);
    apps.setDeliveryDelays('relay_request', [HUB_TIMEOUT_MS + 1]);

    await apps.performAction();
    await apps.clock.advanceTime(HUB_TIMEOUT_MS);

    expect(apps.hub.listPosts()).toEqual([]);
  });
});

describe('a lost reply', () => {
  beforeEach(() => apps.setDeliveryDelays('relay_reply', []));

  it('ends as offline', async () => {
    expect(await apps.performAction()).toEqual(OFFLINE_OUTCOME);
  });

  it('is not followed by a direct POST', async () => {
    apps.clock.startTimer(() => apps.watch.services.network.setConnected(true), 1_000);

    await apps.performAction();

    expect(apps.hub.listPosts()).toHaveLength(1);
  });
});

it('shows no outcome while a delayed request can still be executed', async () => {
  const handleOutcome = jest.fn();
  apps.setDeliveryDelays('relay_request', [4_000]);

  void apps.watch.runtime.dispatchAction(TOGGLE_LAMP).then(handleOutcome);
  apps.link.setPeerState('out_of_reach');
  await apps.clock.advanceTime(4_500);

  expect(handleOutcome).not.toHaveBeenCalled();
});

it('refuses a request from a watch that still has the previous hub', async () => {
  apps.setDeliveryDelays('snapshot', []);
  const { connectHub } = apps.phone.runtime.hubStore.getState();
  await connectHub({ baseUrl: 'https://other.example', token: 'other.token' });

  await apps.performAction();

  expect(apps.hub.listPosts()).toEqual([]);
});

describe('a phone with an older protocol version', () => {
  const getRouteState = () => apps.watch.runtime.routeStore.getState();

  beforeEach(async () => {
    await apps.link.phoneEnd.sendMessage(JSON.stringify({ protocolVersion: PROTOCOL_VERSION - 1 }));
    await apps.settleMessages();
  });

  it('is not used as a relay', () => {
    expect(getRouteState()).toMatchObject({ route: 'offline', appToUpdate: 'phone' });
  });

  it('is used again after its update, when the watch next becomes active', async () => {
    apps.watch.runtime.setActive(false);

    apps.watch.runtime.setActive(true);
    await apps.settleMessages();

    expect(getRouteState()).toMatchObject({ route: 'relay', appToUpdate: null });
  });
});
