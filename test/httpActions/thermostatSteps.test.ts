import { createDemoEntity } from '../../src/core/demo/demoEntities';
import { createHomeWithDevices } from '../fixtures/createHomeWithDevices';
import { ARM_HEADING_DEG, startHttpSystem, type HttpSystem } from './httpSystem';

const home = createHomeWithDevices({ Thermostat: { bearingDeg: ARM_HEADING_DEG } });
const thermostat = createDemoEntity('thermostat', 'Thermostat');

let system: HttpSystem;

afterEach(() => system.close());

describe.each(['direct', 'relay'] as const)('a flick up on the %s route', (route) => {
  it.each([
    {
      behavior: 'stops at the maximum',
      state: 'heat',
      attributes: { temperature: 34.5, max_temp: 35 },
      temperatureUnit: '°C',
      expectedData: { temperature: 35 },
    },
    {
      behavior: 'moves both ends of a range',
      state: 'heat_cool',
      attributes: { temperature: null, target_temp_low: 19, target_temp_high: 24 },
      temperatureUnit: '°C',
      expectedData: { target_temp_low: 20, target_temp_high: 25 },
    },
    {
      behavior: 'sends whole degrees Fahrenheit',
      state: 'heat',
      attributes: { temperature: 69.8, min_temp: 45, max_temp: 95 },
      temperatureUnit: '°F',
      expectedData: { temperature: 71 },
    },
  ] as const)('$behavior', async ({ state, attributes, temperatureUnit, expectedData }) => {
    const entities = [
      { ...thermostat, state, attributes: { ...thermostat.attributes, ...attributes } },
    ];
    system = await startHttpSystem({ home, route, hubOptions: { entities, temperatureUnit } });

    system.performGesture('flick_up');
    await system.waitForLogEntries(1);

    expect(system.hub.listServiceCalls().map(({ data }) => data)).toEqual([expectedData]);
  });

  it('reports a thermostat that is off', async () => {
    const entities = [{ ...thermostat, state: 'off' }];
    system = await startHttpSystem({ home, route, hubOptions: { entities } });

    system.performGesture('flick_up');
    await system.waitForLogEntries(1);

    expect(system.listLogEntries()).toMatchObject([{ message: { code: 'thermostat_off' } }]);
  });

  it.each(['none', 'late_report'] as const)(
    'adds up three quick steps with the fault %s',
    async (fault) => {
      system = await startHttpSystem({ home, route });
      system.hub.setFault(fault);

      system.performGesture('flick_up');
      system.performGesture('flick_up');
      system.performGesture('flick_up');
      await system.waitForLogEntries(3);

      expect(system.hub.listServiceCalls().map(({ data }) => data.temperature)).toEqual([
        22, 23, 24,
      ]);
    },
  );
});
