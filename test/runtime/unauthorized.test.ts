import { createFailedOutcome } from '../../src/core/actions/failureOutcomes';
import { PROBE_INTERVAL_MS } from '../../src/watch/runtime/hubProbe';
import { HUB_CREDENTIALS } from '../fakes/simulatedHub';
import { createConfiguredRuntimes, type LinkedRuntimes } from './linkedRuntimes';

let apps: LinkedRuntimes;

const getHub = () => apps.phone.runtime.hubStore.getState();
const loadEntities = () => apps.phone.runtime.entityStore.getState().loadEntities();

describe.each([
  ['a direct action', 'direct', () => apps.performAction()],
  ['a relayed action', 'relay', () => apps.performAction()],
  ['a probe', 'direct', () => apps.clock.advanceTime(PROBE_INTERVAL_MS)],
  ['the entity list', 'direct', loadEntities],
] as const)('after a 401 on %s', (_source, route, sendRequest) => {
  beforeEach(async () => {
    apps = await createConfiguredRuntimes(route);
    apps.hub.setFault({ errorCode: 'unauthorized' });
    await sendRequest();
    await apps.settleMessages();
  });

  it('both devices ask for the token', () => {
    expect(getHub().needsToken).toBe(true);
    expect(apps.watch.runtime.routeStore.getState().needsToken).toBe(true);
  });

  it('a gesture ends as Check token', async () => {
    expect(await apps.performAction()).toEqual(createFailedOutcome('check_token'));
  });

  it('neither device makes another request, even after a restart', async () => {
    apps.phone.restartProcess();
    apps.watch.restartProcess();
    apps.watch.runtime.setActive(true);

    await loadEntities();
    await apps.performAction();
    await apps.clock.advanceTime(10 * PROBE_INTERVAL_MS);

    expect(apps.hub.requests).toHaveLength(1);
  });

  it('a passed check of the saved token resumes actions', async () => {
    apps.hub.setFault({});

    await getHub().checkHub();
    await apps.settleMessages();

    expect((await apps.performAction()).result).toBe('ok');
  });

  it('a new token is used for the next action', async () => {
    apps.hub.setFault({});
    await getHub().connectHub({ ...HUB_CREDENTIALS, token: 'second.token' });
    await apps.settleMessages();

    await apps.performAction();

    expect(apps.hub.listPosts().at(-1)?.token).toBe('second.token');
  });

  it('a check that cannot reach the hub still asks for the token', async () => {
    apps.hub.setFault({ errorCode: 'unreachable' });

    await getHub().checkHub();

    expect(getHub().needsToken).toBe(true);
  });
});

it('tells the phone at the next contact about a 401 that the watch got out of reach', async () => {
  apps = await createConfiguredRuntimes();
  apps.link.setPeerState('out_of_reach');
  apps.hub.setFault({ errorCode: 'unauthorized' });
  await apps.performAction();
  apps.watch.restartProcess();

  apps.link.setPeerState('reachable');
  await apps.settleMessages();

  expect(getHub().needsToken).toBe(true);
});
