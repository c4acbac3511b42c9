import { MAX_LOG_ENTRY_COUNT } from '../../src/core/model/limits';
import { LAMP } from '../fixtures/liveHome';
import { createConfiguredRuntimes, TOGGLE_LAMP, type LinkedRuntimes } from './linkedRuntimes';

let apps: LinkedRuntimes;

beforeEach(async () => {
  apps = await createConfiguredRuntimes();
});

async function reconnectWatch() {
  apps.link.setPeerState('out_of_reach');
  apps.link.setPeerState('reachable');
  await apps.settleMessages();
}

it.each(['direct', 'relay'] as const)('has one entry for a %s action', async (route) => {
  apps = await createConfiguredRuntimes(route);

  await apps.performAction();

  expect(apps.listLogEntries()).toMatchObject([
    { deviceName: 'Floor lamp', trigger: 'snap', result: 'ok' },
  ]);
});

it('has an entry for a test on the phone', async () => {
  await apps.phone.runtime.testAction({
    device: LAMP,
    trigger: 'tap',
    service: 'light.toggle',
    data: {},
  });

  expect(apps.listLogEntries()).toMatchObject([{ trigger: 'tap', result: 'ok' }]);
});

it('receives the entries of a watch that was out of reach and has restarted', async () => {
  apps.link.setPeerState('out_of_reach');
  await apps.performAction();
  apps.watch.restartProcess();

  await reconnectWatch();

  expect(apps.listLogEntries()).toHaveLength(1);
});

it('merges an entry that the watch sends again', async () => {
  apps.setDeliveryDelays('log_ack', []);
  await apps.performAction();

  await reconnectWatch();

  expect(apps.listLogEntries()).toHaveLength(1);
});

it('does not get an acknowledged entry again', async () => {
  await apps.performAction();

  await reconnectWatch();

  expect(apps.listPayloads('log_entries')).toHaveLength(1);
});

it('gets an entry again when the phone could not store it', async () => {
  apps.phone.faults.isWriteFailing = () => true;
  await apps.performAction();
  apps.phone.faults.isWriteFailing = () => false;

  await reconnectWatch();

  expect(apps.listLogEntries()).toHaveLength(1);
});

it('does not restore a cleared entry that the watch sends again', async () => {
  apps.setDeliveryDelays('log_ack', []);
  await apps.performAction();
  apps.phone.runtime.activityStore.getState().clearEntries();

  await reconnectWatch();

  expect(apps.listLogEntries()).toEqual([]);
});

it.each([5, -5])(
  'dates an entry on the phone clock when the watch is %i hours ahead',
  async (offsetHours) => {
    const expectedTimestamp = new Date(apps.clock.getTimeMs()).toISOString();
    apps.setWatchClockOffset(offsetHours * 3_600_000);
    apps.link.setPeerState('out_of_reach');
    await apps.performAction();

    await reconnectWatch();

    expect(apps.listLogEntries()).toMatchObject([{ at: expectedTimestamp }]);
  },
);

it('keeps only the newest entries', async () => {
  apps.link.setPeerState('out_of_reach');
  for (let index = 0; index <= MAX_LOG_ENTRY_COUNT; index += 1) {
    await apps.performAction({ ...TOGGLE_LAMP, device: { ...LAMP, name: `Lamp ${index}` } });
  }

  await reconnectWatch();

  expect(apps.listLogEntries()).toHaveLength(MAX_LOG_ENTRY_COUNT);
  expect(apps.listLogEntries().at(-1)?.deviceName).toBe('Lamp 1');
});
