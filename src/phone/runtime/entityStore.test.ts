import {
  createConfiguredRuntimes,
  type LinkedRuntimes,
} from '../../../test/runtime/linkedRuntimes';

let apps: LinkedRuntimes;

beforeEach(async () => {
  apps = await createConfiguredRuntimes('relay');
});

const getState = () => apps.phone.runtime.entityStore.getState();

it('loads the entities of the hub', async () => {
  await getState().loadEntities();

  expect(getState()).toMatchObject({ status: 'ready', entities: apps.hub.getEntities() });
});

it('makes one request for simultaneous loads', async () => {
  await Promise.all([getState().loadEntities(), getState().loadEntities()]);

  expect(apps.hub.requests).toHaveLength(1);
});

it('keeps the last list when a reload fails', async () => {
  await getState().loadEntities();
  apps.hub.setFault({ errorCode: 'unreachable' });

  await getState().loadEntities();

  expect(getState()).toMatchObject({ errorCode: 'unreachable', entities: apps.hub.getEntities() });
});

it('fails with no_hub without a connection', async () => {
  await apps.phone.runtime.hubStore.getState().disconnectHub();

  await getState().loadEntities();

  expect(getState()).toMatchObject({ status: 'failed', errorCode: 'no_hub' });
});

it('ignores a list that arrives after the hub was disconnected', async () => {
  apps.hub.setFault({ replyDelayMs: 2_000 });
  void getState().loadEntities();
  await apps.settleMessages();

  await apps.phone.runtime.hubStore.getState().disconnectHub();
  await apps.clock.advanceTime(2_000);

  expect(getState()).toMatchObject({ status: 'idle', entities: [] });
});

it('takes the new state of an entity from a relayed action', async () => {
  await getState().loadEntities();

  await apps.performAction();

  expect(getState().entitiesById.get('light.floor_lamp')?.state).toBe('on');
});
