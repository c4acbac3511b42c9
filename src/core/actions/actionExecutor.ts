import type { Clock } from '../clock';
import type { HubClient, ServiceCall } from '../hub/hubClient';
import type { HubEntity } from '../hub/hubEntity';
import {
  isSuccessfulOutcome,
  type ActionMessage,
  type ActionOutcome,
} from '../model/actionOutcome';
import type { TemperatureUnit } from '../model/hubConnection';
import { createTaskQueue, type EnqueueTask } from '../taskQueue';
import { createServiceCall, type ActionCommand } from './actionCommand';
import { createFailedOutcome, getHubFailureOutcome, OFFLINE_OUTCOME } from './failureOutcomes';
import { createPendingTargets } from './pendingTargets';
import { sendWithDeadline } from './sendWithDeadline';
import { summarizeEntity } from './summarizeEntity';
import {
  addTemperatureStep,
  getTargetTemperature,
  getTemperatureLimits,
  getTemperatureStep,
  TEMPERATURE_STEP_KEY,
} from './targetTemperature';

/** The confirming read ends this long before the deadline, so a relayed `ok` arrives in time. */
const CONFIRMATION_MARGIN_MS = 500;

export interface ActionRequest {
  hubClient: HubClient;
  command: ActionCommand;
  /** The time, on the executor's clock, by which the whole action ends. */
  deadlineMs: number;
  confirmState: boolean;
  temperatureUnit: TemperatureUnit;
  isDemo: boolean;
}

export interface ActionExecution {
  outcome: ActionOutcome;
  /** Once true, the hub may have acted whatever outcome says, so no other route may be tried. */
  isPostSent: boolean;
  /** The entity's state after the action; null when the hub gave none that is known to be fresh. */
  entity: HubEntity | null;
}

interface ActionExecutor {
  /** Sends at most one POST, and none after request.deadlineMs. */
  executeAction(request: ActionRequest): Promise<ActionExecution>;
}

function createUnsentExecution(outcome: ActionOutcome): ActionExecution {
  return { outcome, isPostSent: false, entity: null };
}

function createSentExecution(outcome: ActionOutcome, entity?: HubEntity): ActionExecution {
  return { outcome, isPostSent: true, entity: entity ?? null };
}

/** Returns the execution of a call that the hub accepted. entity is its fresh state, if known. */
function createAcceptedExecution(request: ActionRequest, entity?: HubEntity): ActionExecution {
  if (entity?.state === 'unavailable') {
    return createSentExecution(createFailedOutcome('entity_unavailable'), entity);
  }
  const message: ActionMessage =
    entity && request.confirmState
      ? { code: 'state', summary: summarizeEntity(entity, request.temperatureUnit) }
      : { code: 'sent' };
  return createSentExecution({ result: request.isDemo ? 'demo' : 'ok', message }, entity);
}

/** An executor tracks pending temperature steps, so each app keeps a single instance. */
export function createActionExecutor(clock: Clock): ActionExecutor {
  const pendingTargets = createPendingTargets(clock);
  const stepQueuesByEntityId = new Map<string, EnqueueTask>();

  async function sendCall(request: ActionRequest, call: ServiceCall): Promise<ActionExecution> {
    const response = await sendWithDeadline(clock, request.deadlineMs, (options) =>
      request.hubClient.callService(call, options),
    );
    if (!response) return createUnsentExecution(OFFLINE_OUTCOME);
    if (!response.ok) return createSentExecution(getHubFailureOutcome(response));

    // The response can hold intermediate states of one entity; the last is the newest.
    const entity = response.changedEntities.findLast(({ entityId }) => entityId === call.entityId);
    if (entity || !request.confirmState) return createAcceptedExecution(request, entity);
    return confirmAvailability(request);
  }

  /** The hub answers `200 []` alike for a missing, an unavailable and a late-reporting entity. */
  async function confirmAvailability(request: ActionRequest): Promise<ActionExecution> {
    const deadlineMs = request.deadlineMs - CONFIRMATION_MARGIN_MS;
    const response = await sendWithDeadline(clock, deadlineMs, (options) =>
      request.hubClient.getEntityState(request.command.entityId, options),
    );
    if (!response?.ok) return createAcceptedExecution(request);
    const { entity } = response;
    if (!entity) return createSentExecution(createFailedOutcome('entity_missing'));
    // Any state other than unavailable may predate the call, so it is not reported.
    return createAcceptedExecution(request, entity.state === 'unavailable' ? entity : undefined);
  }

  async function sendTemperatureStep(
    request: ActionRequest,
    call: ServiceCall,
    step: number,
  ): Promise<ActionExecution> {
    const response = await sendWithDeadline(clock, request.deadlineMs, (options) =>
      request.hubClient.getEntityState(call.entityId, options),
    );
    if (!response) return createUnsentExecution(OFFLINE_OUTCOME);
    if (!response.ok) return createUnsentExecution(getHubFailureOutcome(response));

    const { entity } = response;
    if (!entity) return createUnsentExecution(createFailedOutcome('entity_missing'));
    if (entity.state === 'unavailable') {
      return createUnsentExecution(createFailedOutcome('entity_unavailable'));
    }
    if (entity.state === 'off') return createUnsentExecution(createFailedOutcome('thermostat_off'));
    const reportedTarget = getTargetTemperature(entity);
    if (!reportedTarget) return createUnsentExecution(createFailedOutcome('no_target_temperature'));

    const previousTarget = pendingTargets.resolveTarget(call.entityId, reportedTarget);
    const limits = getTemperatureLimits(entity, request.temperatureUnit);
    const target = addTemperatureStep(previousTarget, step, limits);
    const absoluteCall: ServiceCall = { ...call, data: { ...call.data, ...target } };
    delete absoluteCall.data[TEMPERATURE_STEP_KEY];

    const execution = await sendCall(request, absoluteCall);
    if (!isSuccessfulOutcome(execution.outcome)) return execution;
    pendingTargets.addTarget(call.entityId, previousTarget, target);
    // The response can hold the thermostat, changed in another attribute, with its old target.
    const responseTarget = execution.entity && getTargetTemperature(execution.entity);
    const isFresh = responseTarget && pendingTargets.acceptReport(call.entityId, responseTarget);
    return isFresh ? execution : createAcceptedExecution(request);
  }

  return {
    executeAction(request) {
      const call = createServiceCall(request.command);
      const step = getTemperatureStep(call);
      if (step === null) return sendCall(request, call);

      // Steps on one thermostat run in order, because each starts from the previous one's target.
      const enqueueStep = stepQueuesByEntityId.get(call.entityId) ?? createTaskQueue();
      stepQueuesByEntityId.set(call.entityId, enqueueStep);
      return enqueueStep(() => sendTemperatureStep(request, call, step));
    },
  };
}
