import type { StoreApi } from 'zustand/vanilla';

import type { ActionCommand } from '../../core/actions/actionCommand';
import { createActionExecutor, type ActionRequest } from '../../core/actions/actionExecutor';
import { createFailedOutcome } from '../../core/actions/failureOutcomes';
import { PENDING_TARGET_TIMEOUT_MS } from '../../core/actions/pendingTargets';
import { sendWithDeadline } from '../../core/actions/sendWithDeadline';
import { getTemperatureStep } from '../../core/actions/targetTemperature';
import { DEMO_TEMPERATURE_UNIT } from '../../core/demo/demoTemperatureUnit';
import { HUB_TIMEOUT_MS } from '../../core/hub/hubClient';
import type { RouteExecution } from '../../core/link/linkMessages';
import type { Snapshot } from '../../core/link/snapshot';
import type { ActionMapping } from '../../core/model/actionMapping';
import type { ActionOutcome } from '../../core/model/actionOutcome';
import type { Device } from '../../core/model/device';
import type { RotationSign } from '../../core/model/trigger';
import { startDemoReplica } from './demoReplica';
import { createDirectHubClient, getUsableToken } from './directHubClient';
import type { RelayClient } from './relayClient';
import { UNANSWERED_EXECUTION, UNSENT_EXECUTION } from './routeExecutions';
import { canRelay, type RouteState } from './routeStore';
import type { WatchContext } from './watchContext';

export interface DispatchRequest {
  device: Device;
  mapping: ActionMapping;
  rotationSign?: RotationSign;
}

interface Action {
  command: ActionCommand;
  deadlineMs: number;
  /** The snapshot at the time of the gesture, which names the hub that the action is for. */
  snapshot: Snapshot;
}

/** Returns a function that executes one action with at most one POST, within HUB_TIMEOUT_MS. */
export function createActionRouter(
  context: WatchContext,
  routeStore: StoreApi<RouteState>,
  relayClient: RelayClient,
): (request: DispatchRequest) => Promise<ActionOutcome> {
  const { clock } = context.services;
  const executor = createActionExecutor(clock);
  const demoReplica = startDemoReplica(context);
  /** Only the phone knows the target of a relayed temperature step, so the next steps go there. */
  let relayStepsUntilMs = -Infinity;

  /** A fallback can wait in the executor's queue behind a newer action, whose deadline is later. */
  async function executeWithinDeadline(request: ActionRequest): Promise<RouteExecution> {
    const result = await sendWithDeadline<RouteExecution>(clock, request.deadlineMs, async () => ({
      ok: true,
      ...(await executor.executeAction(request)),
    }));
    return result?.ok ? result : UNANSWERED_EXECUTION;
  }

  async function executeDirectly({
    command,
    deadlineMs,
    snapshot,
  }: Action): Promise<RouteExecution> {
    const hubToken = getUsableToken(context);
    if (!hubToken || hubToken.baseUrl !== snapshot.hub?.baseUrl) return UNSENT_EXECUTION;
    if (!routeStore.getState().isNetworkConnected) return UNSENT_EXECUTION;

    const execution = await executeWithinDeadline({
      hubClient: createDirectHubClient(context, hubToken),
      command,
      deadlineMs,
      confirmState: snapshot.confirmState,
      temperatureUnit: snapshot.hub.temperatureUnit,
      isDemo: false,
    });
    if (execution.outcome.result === 'offline') {
      context.observationStore.setState({ reachableBaseUrl: null });
    }
    return execution;
  }

  async function executeOnPhone({
    command,
    deadlineMs,
    snapshot,
  }: Action): Promise<RouteExecution> {
    if (!canRelay(routeStore.getState())) return UNSENT_EXECUTION;
    const hub = snapshot.demoMode ? null : snapshot.hub;
    return relayClient.relayCommand(command, hub?.baseUrl ?? null, deadlineMs);
  }

  async function executeOnHub(action: Action): Promise<ActionOutcome> {
    const { route, needsToken } = routeStore.getState();
    if (!action.snapshot.hub) return createFailedOutcome('no_hub');
    if (needsToken) return createFailedOutcome('check_token');

    const timeMs = clock.getTimeMs();
    const isStep = getTemperatureStep(action.command) !== null;
    if (isStep && route === 'relay') relayStepsUntilMs = timeMs + PENDING_TARGET_TIMEOUT_MS;
    const prefersRelay = route !== 'direct' || (isStep && timeMs < relayStepsUntilMs);

    const executePreferred = prefersRelay ? executeOnPhone : executeDirectly;
    const executeFallback = prefersRelay ? executeDirectly : executeOnPhone;
    const { outcome, isPostSent } = await executePreferred(action);
    if (outcome.result !== 'offline') return outcome;
    relayStepsUntilMs = -Infinity;
    return isPostSent ? outcome : (await executeFallback(action)).outcome;
  }

  async function executeInDemo(action: Action, device: Device): Promise<ActionOutcome> {
    const { outcome } = await executeOnPhone(action);
    if (outcome.result !== 'offline') return outcome;

    const execution = await executor.executeAction({
      hubClient: demoReplica.getHubClient(device),
      command: action.command,
      // The replica answers at once, so it may follow a relay that used up the deadline.
      deadlineMs: clock.getTimeMs() + HUB_TIMEOUT_MS,
      confirmState: action.snapshot.confirmState,
      temperatureUnit: DEMO_TEMPERATURE_UNIT,
      isDemo: true,
    });
    return execution.outcome;
  }

  return async ({ device, mapping: { service, data }, rotationSign }) => {
    const { snapshot } = context.snapshotStore.getState();
    if (!snapshot) return createFailedOutcome('no_hub');
    if (!device.entityId) return createFailedOutcome('entity_unlinked');

    const command = { entityId: device.entityId, service, data, rotationSign };
    const action = { command, deadlineMs: clock.getTimeMs() + HUB_TIMEOUT_MS, snapshot };
    return snapshot.demoMode ? executeInDemo(action, device) : executeOnHub(action);
  };
}
