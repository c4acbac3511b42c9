import { createExecutorFixture } from '../../../test/fixtures/actionExecutorFixture';
import { createEntity } from '../../../test/fixtures/factories';
import type { HubEntity } from '../hub/hubEntity';
import { PENDING_TARGET_TIMEOUT_MS } from './pendingTargets';

const ENTITY_ID = 'climate.thermostat';

function createThermostat(attributes: object = { temperature: 20 }, state = 'heat') {
  return createEntity({
    entityId: ENTITY_ID,
    state,
    attributes: { supported_features: 3, min_temp: 7, max_temp: 35, ...attributes },
  });
}

function createStep(step: number) {
  return {
    entityId: ENTITY_ID,
    service: 'climate.set_temperature',
    data: { temperature_step: step },
  };
}

function createRange(low: number, high: number) {
  return { target_temp_low: low, target_temp_high: high };
}

function listSentData({ callService }: ReturnType<typeof createExecutorFixture>) {
  return callService.mock.calls.map(([call]) => call.data);
}

describe('a temperature step', () => {
  it.each([
    ['adds to the target', { temperature: 20 }, 1, { temperature: 21 }],
    ['subtracts from the target', { temperature: 20 }, -0.5, { temperature: 19.5 }],
    ['stops at the maximum', { temperature: 35 }, 1, { temperature: 35 }],
    ['stops at the minimum', { temperature: 7.5 }, -1, { temperature: 7 }],
    [
      'moves at least one increment',
      { temperature: 20, target_temp_step: 1 },
      -0.5,
      { temperature: 19 },
    ],
    [
      'has no floating-point error',
      { temperature: 20.1, target_temp_step: 0.1 },
      0.1,
      { temperature: 20.2 },
    ],
    [
      'moves both ends of a range',
      { temperature: null, ...createRange(21, 24) },
      1,
      createRange(22, 25),
    ],
    ['keeps the width of a range at the maximum', createRange(31.5, 34.5), 1, createRange(32, 35)],
  ])('%s', async (_title, attributes, step, expectedData) => {
    const fixture = createExecutorFixture([createThermostat(attributes)]);

    await fixture.executeCommand(createStep(step));

    expect(listSentData(fixture)).toEqual([expectedData]);
  });

  it.each([
    [69.8, 1, 71],
    [70, 0.5, 71],
    [70, -0.5, 69],
    [45, -1, 45],
  ])('moves %d °F by %d to the integer %d', async (temperature, step, expectedTemperature) => {
    const limits = { min_temp: 44.6, max_temp: 95, target_temp_step: 0.5 };
    const fixture = createExecutorFixture([createThermostat({ temperature, ...limits })]);

    await fixture.executeCommand(createStep(step), { temperatureUnit: '°F' });

    expect(listSentData(fixture)).toEqual([{ temperature: expectedTemperature }]);
  });

  it('moves the range of a thermostat in heat_cool mode that also reports one target', async () => {
    const thermostat = createThermostat({ temperature: 22, ...createRange(21, 24) }, 'heat_cool');
    const fixture = createExecutorFixture([thermostat]);

    await fixture.executeCommand(createStep(1));

    expect(listSentData(fixture)).toEqual([createRange(22, 25)]);
  });

  it.each([
    ['thermostat_off', [createThermostat({ temperature: 20 }, 'off')]],
    ['no_target_temperature', [createThermostat({ temperature: null }, 'fan_only')]],
    ['entity_unavailable', [createThermostat({}, 'unavailable')]],
    ['entity_missing', []],
  ])('fails with %s before any POST', async (code, entities) => {
    const { executeCommand } = createExecutorFixture(entities);

    const execution = await executeCommand(createStep(1));

    expect(execution).toMatchObject({
      outcome: { result: 'failed', message: { code } },
      isPostSent: false,
    });
  });

  it('allows the other route when the read fails', async () => {
    const { executeCommand, getEntityState } = createExecutorFixture([createThermostat()]);
    getEntityState.mockResolvedValue({ ok: false, errorCode: 'unreachable' });

    const execution = await executeCommand(createStep(1));

    expect(execution).toMatchObject({ outcome: { result: 'offline' }, isPostSent: false });
  });

  it('gives the POST only the time that the read left', async () => {
    const entity = createThermostat();
    const fixture = createExecutorFixture([entity]);
    fixture.getEntityState.mockReturnValue(fixture.delayResponse(3_000, { ok: true, entity }));

    void fixture.executeCommand(createStep(1));
    await fixture.clock.advanceTime(3_000);

    expect(fixture.callService).toHaveBeenCalledWith(expect.anything(), { timeoutMs: 2_000 });
  });

  it('sends no POST when the read ends after the deadline', async () => {
    const entity = createThermostat();
    const fixture = createExecutorFixture([entity]);
    fixture.getEntityState.mockReturnValue(fixture.delayResponse(6_000, { ok: true, entity }));

    void fixture.executeCommand(createStep(1));
    await fixture.clock.advanceTime(10_000);

    expect(fixture.callService).not.toHaveBeenCalled();
  });
});

describe('consecutive steps', () => {
  it('add up when they overlap', async () => {
    const fixture = createExecutorFixture([createThermostat()]);

    await Promise.all([1, 1, 1].map((step) => fixture.executeCommand(createStep(step))));

    expect(fixture.hub.getEntities()[0]?.attributes.temperature).toBe(23);
  });

  it('start from a target that someone set back after it was reported', async () => {
    const fixture = createExecutorFixture([createThermostat()]);
    await fixture.executeCommand(createStep(1));
    fixture.hub.setEntities([createThermostat()]);

    await fixture.executeCommand(createStep(1));

    expect(listSentData(fixture).at(-1)).toEqual({ temperature: 21 });
  });
});

describe('consecutive steps on a thermostat that reports late', () => {
  function createLateFixture(changedEntities: HubEntity[] = []) {
    const fixture = createExecutorFixture([createThermostat()]);
    fixture.callService.mockResolvedValue({ ok: true, changedEntities });
    return fixture;
  }

  it('add up', async () => {
    const fixture = createLateFixture();

    await Promise.all([1, 1, 1].map((step) => fixture.executeCommand(createStep(step))));

    expect(listSentData(fixture).map((data) => data.temperature)).toEqual([21, 22, 23]);
  });

  it('add up when only the first has been reported', async () => {
    const fixture = createLateFixture();
    await fixture.executeCommand(createStep(1));
    await fixture.executeCommand(createStep(1));
    fixture.hub.setEntities([createThermostat({ temperature: 21 })]);

    await fixture.executeCommand(createStep(1));

    expect(listSentData(fixture).at(-1)).toEqual({ temperature: 23 });
  });

  it('start from a target that someone else has set meanwhile', async () => {
    const fixture = createLateFixture();
    await fixture.executeCommand(createStep(1));
    fixture.hub.setEntities([createThermostat({ temperature: 17 })]);

    await fixture.executeCommand(createStep(1));

    expect(listSentData(fixture).at(-1)).toEqual({ temperature: 18 });
  });

  it('start from the reported target once the pending one expires', async () => {
    const fixture = createLateFixture();
    await fixture.executeCommand(createStep(1));
    await fixture.clock.advanceTime(PENDING_TARGET_TIMEOUT_MS);

    await fixture.executeCommand(createStep(1));

    expect(listSentData(fixture).at(-1)).toEqual({ temperature: 21 });
  });

  it('add up when each response holds the old target', async () => {
    const fixture = createLateFixture([createThermostat()]);

    await Promise.all([1, 1].map((step) => fixture.executeCommand(createStep(step))));

    expect(listSentData(fixture).at(-1)).toEqual({ temperature: 22 });
  });

  it('do not show the old target from a response as the result', async () => {
    const fixture = createLateFixture([createThermostat()]);

    const { outcome } = await fixture.executeCommand(createStep(1));

    expect(outcome.message).toEqual({ code: 'sent' });
  });

  it('do not count a step that the hub refused', async () => {
    const fixture = createLateFixture();
    fixture.callService.mockResolvedValueOnce({ ok: false, errorCode: 'server_error' });
    await fixture.executeCommand(createStep(1));

    await fixture.executeCommand(createStep(1));

    expect(listSentData(fixture).at(-1)).toEqual({ temperature: 21 });
  });
});
