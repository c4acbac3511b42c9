import { createDemoEntity } from '../../src/core/demo/demoEntities';
import { STORAGE_FAILURE } from '../../src/services/storage/documentStorage';
import { PROBE_INTERVAL_MS } from '../../src/watch/runtime/hubProbe';
import { LAMP } from '../fixtures/liveHome';
import { createConfiguredRuntimes, HOME, type LinkedRuntimes } from './linkedRuntimes';

let apps: LinkedRuntimes;

beforeEach(async () => {
  apps = await createConfiguredRuntimes();
  apps.phone.runtime.enterDemoMode();
  await apps.settleMessages();
});

const getDemo = () => apps.phone.runtime.demoStore.getState();
const getEntities = () => apps.phone.runtime.entityStore.getState();
const getLampEntity = () => getEntities().entitiesById.get('light.floor_lamp');

describe('an action on the watch', () => {
  it('changes the simulated state on the phone', async () => {
    await apps.performAction();

    expect(getLampEntity()?.state).toBe('on');
  });

  it('is logged as demo', async () => {
    await apps.performAction();

    expect(apps.listLogEntries()).toMatchObject([{ result: 'demo' }]);
  });

  it('continues from the state of the phone when the phone is out of reach', async () => {
    await apps.performAction();
    apps.link.setPeerState('out_of_reach');

    const outcome = await apps.performAction();

    expect(outcome).toMatchObject({ result: 'demo', message: { summary: { state: 'off' } } });
  });

  it('is simulated after a restart out of reach', async () => {
    apps.link.setPeerState('out_of_reach');
    apps.watch.restartProcess();

    expect((await apps.performAction()).result).toBe('demo');
  });

  it('does not reach the real hub when the phone has left demo mode without a sync', async () => {
    apps.setDeliveryDelays('snapshot', []);
    apps.phone.runtime.leaveDemoMode();

    await apps.performAction();

    expect(apps.hub.requests).toEqual([]);
  });
});

it('makes no request from either device, probes included', async () => {
  await getEntities().loadEntities();
  await getEntities().loadAreas();
  await apps.phone.runtime.testAction({
    device: LAMP,
    trigger: 'tap',
    service: 'light.toggle',
    data: {},
  });
  await apps.performAction();
  await apps.clock.advanceTime(10 * PROBE_INTERVAL_MS);

  expect(apps.hub.requests).toEqual([]);
});

describe('the demo entities', () => {
  it('keep their state over a restart', async () => {
    await apps.performAction();

    apps.phone.restartProcess();

    expect(getLampEntity()?.state).toBe('on');
  });

  it('are not reset by adding one of them again', async () => {
    await apps.performAction();

    getDemo().addEntities([createDemoEntity('light', 'Floor lamp')]);

    expect(getLampEntity()?.state).toBe('on');
  });

  it('can be renamed', () => {
    getDemo().renameEntity('light.floor_lamp', 'Reading lamp');

    expect(getLampEntity()?.name).toBe('Reading lamp');
  });

  it('fail an action once removed', async () => {
    getDemo().removeEntity('light.floor_lamp');

    expect((await apps.performAction()).message.code).toBe('entity_missing');
  });
});

describe('leaving demo mode', () => {
  it('clears the entity links and remembers the real ones', () => {
    apps.phone.runtime.leaveDemoMode();

    expect(apps.getPhoneHome().devices[0]).toMatchObject({
      entityId: null,
      lastHubEntityId: 'light.floor_lamp',
    });
  });

  it.each(['home', 'settings'])('changes nothing when %s cannot be stored', (failingKey) => {
    apps.phone.faults.isWriteFailing = (key) => key === failingKey;

    const result = apps.phone.runtime.leaveDemoMode();

    expect(result).toEqual(STORAGE_FAILURE);
    expect(apps.getPhoneHome()).toEqual(HOME);
    expect(apps.phone.runtime.settingsStore.getState().settings.demoMode).toBe(true);
  });
});

describe('entering demo mode again', () => {
  it.each([
    { origin: 'the hub', lastHubEntityId: LAMP.entityId },
    { origin: 'the demo', lastHubEntityId: null },
  ])('relinks a device from $origin', ({ lastHubEntityId }) => {
    const { homeStore, leaveDemoMode, enterDemoMode } = apps.phone.runtime;
    homeStore.getState().updateHome((home) => ({
      ...home,
      devices: home.devices.map((device) => ({ ...device, lastHubEntityId })),
    }));
    leaveDemoMode();

    enterDemoMode();

    expect(apps.getPhoneHome().devices[0]).toMatchObject({
      entityId: LAMP.entityId,
      lastHubEntityId,
    });
  });
});
