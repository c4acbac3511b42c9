import type { ActionLogEntry } from '../../src/core/model/actionLog';
import type { ActionMessage, EntitySummary } from '../../src/core/model/actionOutcome';
import { createLogEntry } from '../../test/fixtures/factories';
import { test } from './screenshotTest';

const MINUTE_MS = 60_000;

function createAgedEntry(ageMinutes: number, overrides: Partial<ActionLogEntry>) {
  return createLogEntry({
    at: new Date(Date.now() - ageMinutes * MINUTE_MS).toISOString(),
    ...overrides,
  });
}

function createStateMessage(summary: EntitySummary): ActionMessage {
  return { code: 'state', summary };
}

const successfulEntries = [
  createAgedEntry(2, {
    message: createStateMessage({ entityDomain: 'light', state: 'on', levelPct: 60 }),
  }),
  createAgedEntry(4, {
    deviceName: 'Television',
    trigger: 'flick_up',
    message: createStateMessage({ entityDomain: 'media_player', state: 'playing', levelPct: 35 }),
  }),
  createAgedEntry(95, {
    deviceName: 'Thermostat',
    trigger: 'rotate',
    message: createStateMessage({
      entityDomain: 'climate',
      state: 'heat',
      temperatures: [21.5],
      temperatureUnit: '°C',
    }),
  }),
  createAgedEntry(1_500, {
    deviceName: 'Kitchen lights above the breakfast bar',
    trigger: 'tap',
    result: 'demo',
    message: createStateMessage({ entityDomain: 'light', state: 'off' }),
  }),
];

const problemEntries = [
  createAgedEntry(180, {
    deviceName: 'Tower fan',
    result: 'offline',
    message: { code: 'hub_unreachable' },
  }),
  createAgedEntry(1_460, {
    deviceName: 'Radio',
    trigger: 'double_snap',
    result: 'failed',
    message: { code: 'entity_unavailable' },
  }),
  createAgedEntry(4_400, {
    deviceName: 'Garage door',
    trigger: 'flick_down',
    result: 'failed',
    message: {
      code: 'hub_rejected',
      detail: 'Entity cover.garage_door does not support action cover.set_cover_position',
    },
  }),
];

test('activity', async ({ simulator, capturePhone }) => {
  const { phone } = simulator;
  await simulator.openApps({
    route: '/activity',
    logEntries: [...successfulEntries, ...problemEntries],
  });
  await capturePhone('activity');

  await phone.getByRole('radio', { name: 'Problems' }).click();
  await capturePhone('activity-problems');

  await phone.getByRole('button', { name: 'Clear activity' }).click();
  await capturePhone('activity-clear');

  await phone.getByRole('button', { name: 'Clear', exact: true }).click();
  await capturePhone('activity-empty');
});

test('activity without problems', async ({ simulator, capturePhone }) => {
  await simulator.openApps({ route: '/activity', logEntries: successfulEntries });
  await simulator.phone.getByRole('radio', { name: 'Problems' }).click();
  await capturePhone('activity-no-problems');
});
