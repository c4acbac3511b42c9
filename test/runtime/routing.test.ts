import { createFailedOutcome, OFFLINE_OUTCOME } from '../../src/core/actions/failureOutcomes';
import { PENDING_TARGET_TIMEOUT_MS } from '../../src/core/actions/pendingTargets';
import { HUB_TIMEOUT_MS } from '../../src/core/hub/hubClient';
import { PROBE_INTERVAL_MS } from '../../src/watch/runtime/hubProbe';
import { LAMP } from '../fixtures/liveHome';
import {
  createConfiguredRuntimes,
  STEP_THERMOSTAT,
  TOGGLE_LAMP,
  type LinkedRuntimes,
} from './linkedRuntimes';

let apps: LinkedRuntimes;

beforeEach(async () => {
  apps = await createConfiguredRuntimes();
});

const getRoute = () => apps.watch.runtime.routeStore.getState().route;
const listPostSenders = () => apps.hub.listPosts().map(({ sender }) => sender);

function blockHubFor(blockedSender: 'phone' | 'watch') {
  apps.hub.setFault(({ sender }) => (sender === blockedSender ? { errorCode: 'unreachable' } : {}));
}

describe('the route', () => {
  it('is direct with a network and a passed probe', async () => {
    await apps.performAction();

    expect(listPostSenders()).toEqual(['watch']);
  });

  it('is relay without a network', () => {
    apps.watch.services.network.setConnected(false);

    expect(getRoute()).toBe('relay');
  });

  it('is offline without a network and without the phone', () => {
    apps.watch.services.network.setConnected(false);
    apps.link.setPeerState('out_of_reach');

    expect(getRoute()).toBe('offline');
  });

  it('is relay when the watch has a network but cannot reach the hub', async () => {
    blockHubFor('watch');
    await apps.clock.advanceTime(PROBE_INTERVAL_MS);

    const outcome = await apps.performAction();

    expect(outcome.result).toBe('ok');
    expect(listPostSenders()).toEqual(['phone']);
  });

  it('is relay after a direct action found the hub unreachable', async () => {
    blockHubFor('watch');

    await apps.performAction();

    expect(getRoute()).toBe('relay');
  });

  it('returns to direct at the next passed probe', async () => {
    blockHubFor('watch');
    await apps.clock.advanceTime(PROBE_INTERVAL_MS);

    apps.hub.setFault({});
    await apps.clock.advanceTime(PROBE_INTERVAL_MS);

    expect(getRoute()).toBe('direct');
  });

  it('does not rely on a probe from before an idle period', async () => {
    apps.watch.runtime.setActive(false);
    await apps.clock.advanceTime(10 * PROBE_INTERVAL_MS);
    apps.hub.setFault({ replyDelayMs: 4_000 });

    apps.watch.runtime.setActive(true);
    await apps.settleMessages();

    expect(getRoute()).toBe('relay');
  });

  it('does not rely on a probe from the previous network', () => {
    apps.hub.setFault({ replyDelayMs: 4_000 });

    apps.watch.services.network.setConnected(true);

    expect(getRoute()).toBe('relay');
  });

  it('is direct after a restart with the phone out of reach', async () => {
    apps.link.setPeerState('out_of_reach');

    apps.watch.restartProcess();
    apps.watch.runtime.setActive(true);
    await apps.settleMessages();

    expect(getRoute()).toBe('direct');
  });
});

describe('the fallback route', () => {
  it('is the phone when the direct read before the POST fails', async () => {
    blockHubFor('watch');

    await apps.performAction(STEP_THERMOSTAT);

    expect(listPostSenders()).toEqual(['phone']);
  });

  it('is the hub when the phone reports that it sent no POST', async () => {
    blockHubFor('watch');
    await apps.clock.advanceTime(PROBE_INTERVAL_MS);
    blockHubFor('phone');

    await apps.performAction(STEP_THERMOSTAT);

    expect(listPostSenders()).toEqual(['watch']);
  });

  it('is the hub when the last probe failed and the phone is out of reach', async () => {
    blockHubFor('watch');
    await apps.clock.advanceTime(PROBE_INTERVAL_MS);
    apps.hub.setFault({});
    apps.link.setPeerState('out_of_reach');

    await apps.performAction();

    expect(listPostSenders()).toEqual(['watch']);
  });

  it('is the hub when the watch has just started and the phone app does not answer', async () => {
    apps.phone.killProcess();
    apps.hub.setFault({ replyDelayMs: 300 });
    apps.watch.restartProcess();
    apps.watch.runtime.setActive(true);
    await apps.settleMessages();

    const outcome = await apps.performAction();

    expect(outcome.result).toBe('ok');
  });

  it('is not tried when the hub applies the POST and drops the socket', async () => {
    apps.hub.setFault({ isReplyLost: true });

    await apps.performAction();

    expect(listPostSenders()).toEqual(['watch']);
  });

  it('shares the deadline of the first', async () => {
    const handleOutcome = jest.fn();
    apps.hub.setFault(({ sender }) => ({ replyDelayMs: 3_000, isReplyLost: sender === 'watch' }));

    void apps.watch.runtime.dispatchAction(STEP_THERMOSTAT).then(handleOutcome);
    await apps.clock.advanceTime(HUB_TIMEOUT_MS);

    expect(handleOutcome).toHaveBeenCalledWith(OFFLINE_OUTCOME);
  });

  it('ends at the deadline while a newer step on the same thermostat is still running', async () => {
    const handleOutcome = jest.fn();
    apps.watch.services.network.setConnected(false);
    apps.hub.setFault(({ sender, method }) => {
      if (sender === 'phone') return { errorCode: 'unreachable', replyDelayMs: 3_000 };
      return method === 'getEntityState' ? { replyDelayMs: 4_000 } : {};
    });
    apps.clock.startTimer(() => apps.watch.services.network.setConnected(true), 1_000);
    apps.clock.startTimer(() => apps.watch.runtime.dispatchAction(STEP_THERMOSTAT), 2_000);

    void apps.watch.runtime.dispatchAction(STEP_THERMOSTAT).then(handleOutcome);
    await apps.clock.advanceTime(HUB_TIMEOUT_MS);

    expect(handleOutcome).toHaveBeenCalledWith(OFFLINE_OUTCOME);
  });
});

describe('a temperature step after the route has changed from relay to direct', () => {
  beforeEach(() => apps.watch.services.network.setConnected(false));

  it('adds to a relayed step that is still running', async () => {
    apps.hub.setFault(({ method }) => (method === 'getEntityState' ? { replyDelayMs: 500 } : {}));
    void apps.watch.runtime.dispatchAction(STEP_THERMOSTAT);
    apps.watch.services.network.setConnected(true);
    await apps.settleMessages();

    await apps.performAction(STEP_THERMOSTAT);

    expect(apps.hub.listPosts().map(({ call }) => call?.data.temperature)).toEqual([22, 23]);
  });

  it('is direct when the phone did not answer the previous step', async () => {
    apps.phone.killProcess();
    await apps.performAction(STEP_THERMOSTAT);
    apps.watch.services.network.setConnected(true);
    await apps.settleMessages();

    await apps.performAction(STEP_THERMOSTAT);

    expect(listPostSenders()).toEqual(['watch']);
  });

  it('is direct once the pending target of the phone has expired', async () => {
    await apps.performAction(STEP_THERMOSTAT);
    apps.watch.services.network.setConnected(true);
    await apps.clock.advanceTime(PENDING_TARGET_TIMEOUT_MS);

    await apps.performAction(STEP_THERMOSTAT);

    expect(listPostSenders()).toEqual(['phone', 'watch']);
  });
});

it('does not queue an offline action for later', async () => {
  apps.watch.services.network.setConnected(false);
  apps.link.setPeerState('out_of_reach');
  await apps.performAction();

  apps.watch.services.network.setConnected(true);
  apps.link.setPeerState('reachable');
  await apps.clock.advanceTime(60_000);

  expect(apps.hub.listPosts()).toEqual([]);
});

it('fails an action on a device without an entity', async () => {
  const outcome = await apps.performAction({ ...TOGGLE_LAMP, device: { ...LAMP, entityId: null } });

  expect(outcome).toEqual(createFailedOutcome('entity_unlinked'));
});

describe('an idle watch', () => {
  beforeEach(async () => {
    apps.watch.runtime.setActive(false);
    apps.watch.services.network.setConnected(true);
    apps.renameRoom('Kitchen');
    await apps.settleMessages();
  });

  it('has no timer', () => {
    expect(apps.clock.getTimerCount()).toBe(0);
  });

  it('makes no request', async () => {
    await apps.clock.advanceTime(10 * PROBE_INTERVAL_MS);

    expect(apps.hub.requests).toEqual([]);
  });

  it('starts no timer when a probe from its active period ends', async () => {
    apps.hub.setFault({ replyDelayMs: 1_000 });

    apps.watch.runtime.setActive(true);
    apps.watch.runtime.setActive(false);
    await apps.clock.advanceTime(1_000);

    expect(apps.clock.getTimerCount()).toBe(0);
  });
});
