import { NO_VIOLATIONS } from './invariants';
import { runFaultSimulation } from './runFaultSimulation';

const GESTURE_COUNT = 1_000;

let report: Awaited<ReturnType<typeof runFaultSimulation>>;

beforeAll(async () => {
  report = await runFaultSimulation(GESTURE_COUNT, 1);
});

it('violates no invariant', () => {
  expect(report.violations).toEqual(NO_VIOLATIONS);
});

it.each(['ok', 'failed', 'offline'] as const)(
  'ends at least 5%% of the actions as %s',
  (result) => {
    expect(report.results[result]).toBeGreaterThanOrEqual(0.05 * GESTURE_COUNT);
  },
);

it.each(['watch', 'phone'] as const)('sends at least 20%% of the actions from the %s', (sender) => {
  expect(report.postsBySender[sender]).toBeGreaterThanOrEqual(0.2 * GESTURE_COUNT);
});

it('gives the same report for the same seed', async () => {
  expect(await runFaultSimulation(100, 2)).toEqual(await runFaultSimulation(100, 2));
});
