import { createExecutorFixture } from '../../../test/fixtures/actionExecutorFixture';
import { createEntity } from '../../../test/fixtures/factories';

const lamp = createEntity({ state: 'off' });
const toggle = { entityId: lamp.entityId, service: 'light.toggle', data: {} };
const EMPTY_RESPONSE = { ok: true as const, changedEntities: [] };
const SENT = { result: 'ok', message: { code: 'sent' } };
const OFFLINE = { result: 'offline', message: { code: 'hub_unreachable' } };

describe('a response that holds the entity', () => {
  it('reports the new state', async () => {
    const { executeCommand } = createExecutorFixture([lamp]);

    const { outcome } = await executeCommand(toggle);

    expect(outcome).toMatchObject({ result: 'ok', message: { summary: { state: 'on' } } });
  });

  it('needs no read', async () => {
    const { executeCommand, getEntityState } = createExecutorFixture([lamp]);

    await executeCommand(toggle);

    expect(getEntityState).not.toHaveBeenCalled();
  });

  it('reports the last state of the target entity', async () => {
    const { executeCommand, callService } = createExecutorFixture([lamp]);
    const finalState = { ...lamp, state: 'on' };
    const group = createEntity({ entityId: 'light.all' });
    callService.mockResolvedValue({ ok: true, changedEntities: [lamp, finalState, group] });

    const { entity } = await executeCommand(toggle);

    expect(entity).toBe(finalState);
  });

  it('fails when the call made the entity unavailable', async () => {
    const { executeCommand, callService } = createExecutorFixture([lamp]);
    callService.mockResolvedValue({
      ok: true,
      changedEntities: [{ ...lamp, state: 'unavailable' }],
    });

    const { outcome } = await executeCommand(toggle);

    expect(outcome).toEqual({ result: 'failed', message: { code: 'entity_unavailable' } });
  });

  it('has the result demo on the demo hub', async () => {
    const { executeCommand } = createExecutorFixture([lamp]);

    const { outcome } = await executeCommand(toggle, { isDemo: true });

    expect(outcome.result).toBe('demo');
  });

  it('leaves no timer running', async () => {
    const { executeCommand, clock } = createExecutorFixture([lamp]);

    await executeCommand(toggle);

    expect(clock.getTimerCount()).toBe(0);
  });
});

describe('an empty response', () => {
  it.each([
    ['entity_missing', []],
    ['entity_unavailable', [{ ...lamp, state: 'unavailable' }]],
  ])('fails with %s when the read shows it', async (code, entities) => {
    const { executeCommand } = createExecutorFixture(entities);

    const { outcome } = await executeCommand(toggle);

    expect(outcome).toEqual({ result: 'failed', message: { code } });
  });

  it('reports sent, not the stale state, for a device that reports late', async () => {
    const { executeCommand, callService } = createExecutorFixture([lamp]);
    callService.mockResolvedValue(EMPTY_RESPONSE);

    const execution = await executeCommand(toggle);

    expect(execution).toEqual({ outcome: SENT, isPostSent: true, entity: null });
  });

  it('reports sent when the read fails', async () => {
    const { executeCommand, getEntityState } = createExecutorFixture([]);
    getEntityState.mockResolvedValue({ ok: false, errorCode: 'unreachable' });

    const { outcome } = await executeCommand(toggle);

    expect(outcome).toEqual(SENT);
  });

  it('reports sent before the deadline when the read hangs', async () => {
    const { executeCommand, getEntityState, clock } = createExecutorFixture([]);
    getEntityState.mockReturnValue(new Promise(() => {}));

    const execution = executeCommand(toggle);
    await clock.advanceTime(4_500);

    expect((await execution).outcome).toEqual(SENT);
  });
});

describe('with confirmState off', () => {
  it('reports sent instead of the state', async () => {
    const { executeCommand } = createExecutorFixture([lamp]);

    const { outcome } = await executeCommand(toggle, { confirmState: false });

    expect(outcome).toEqual(SENT);
  });

  it('does not read the entity after an empty response', async () => {
    const { executeCommand, getEntityState } = createExecutorFixture([]);

    await executeCommand(toggle, { confirmState: false });

    expect(getEntityState).not.toHaveBeenCalled();
  });
});

describe('a failed call', () => {
  it.each([
    ['unreachable', 'offline', 'hub_unreachable'],
    ['unauthorized', 'failed', 'check_token'],
    ['forbidden', 'failed', 'hub_forbidden'],
    ['bad_request', 'failed', 'hub_rejected'],
    ['server_error', 'failed', 'hub_rejected'],
    ['bad_gateway', 'failed', 'hub_not_responding'],
    ['not_found', 'failed', 'unexpected_response'],
    ['redirected', 'failed', 'unexpected_response'],
    ['unexpected_response', 'failed', 'unexpected_response'],
  ] as const)('maps %s to %s with %s', async (errorCode, result, code) => {
    const { executeCommand, callService } = createExecutorFixture([lamp]);
    callService.mockResolvedValue({ ok: false, errorCode });

    const { outcome } = await executeCommand(toggle);

    expect(outcome).toMatchObject({ result, message: { code } });
  });

  it("keeps the hub's reason", async () => {
    const { executeCommand, callService } = createExecutorFixture([lamp]);
    callService.mockResolvedValue({ ok: false, errorCode: 'bad_request', detail: 'Out of range' });

    const { outcome } = await executeCommand(toggle);

    expect(outcome.message).toEqual({ code: 'hub_rejected', detail: 'Out of range' });
  });

  it('is not retried', async () => {
    const { executeCommand, callService, clock } = createExecutorFixture([lamp]);
    callService.mockResolvedValue({ ok: false, errorCode: 'unreachable' });

    await executeCommand(toggle);
    await clock.advanceTime(60_000);

    expect(callService).toHaveBeenCalledTimes(1);
  });

  it('counts as sent, because the hub may have applied it', async () => {
    const { executeCommand, callService } = createExecutorFixture([lamp]);
    callService.mockResolvedValue({ ok: false, errorCode: 'unreachable' });

    const { isPostSent } = await executeCommand(toggle);

    expect(isPostSent).toBe(true);
  });
});

describe('the deadline', () => {
  it('prevents the POST once it has passed', async () => {
    const { executeCommand, callService, clock } = createExecutorFixture([lamp]);

    const execution = await executeCommand(toggle, { deadlineMs: clock.getTimeMs() });

    expect(callService).not.toHaveBeenCalled();
    expect(execution).toEqual({ outcome: OFFLINE, isPostSent: false, entity: null });
  });

  it('ends the action at 5 s when the response takes 6 s', async () => {
    const { executeCommand, callService, delayResponse, clock } = createExecutorFixture([lamp]);
    callService.mockReturnValue(delayResponse(6_000, EMPTY_RESPONSE));

    const execution = executeCommand(toggle);
    await clock.advanceTime(5_000);

    expect((await execution).outcome).toEqual(OFFLINE);
  });

  it('rejects a late response while timers are stopped', async () => {
    const { executeCommand, callService, delayResponse, clock } = createExecutorFixture([lamp]);
    callService.mockReturnValue(delayResponse(6_000, EMPTY_RESPONSE));
    jest.spyOn(clock, 'startTimer').mockReturnValue(() => {});

    const execution = executeCommand(toggle);
    await clock.advanceTime(6_000);

    expect((await execution).outcome).toEqual(OFFLINE);
  });
});
