import { createFailedOutcome } from '../../core/actions/failureOutcomes';
import { HUB_TIMEOUT_MS } from '../../core/hub/hubClient';
import { createActionLogEntry } from '../../core/link/logEntries';
import type { ServiceAction } from '../../core/model/actionMapping';
import type { ActionOutcome } from '../../core/model/actionOutcome';
import type { Device } from '../../core/model/device';
import type { RotationSign, Trigger } from '../../core/model/trigger';
import type { RunCommand } from './commandRunner';
import type { LinkContext } from './linkContext';

export interface TestActionRequest extends ServiceAction {
  device: Device;
  trigger: Trigger;
  rotationSign?: RotationSign;
}

/** Executes an action from the phone, and logs its outcome. */
export async function testAction(
  { services, activityStore }: LinkContext,
  runCommand: RunCommand,
  { device, trigger, service, data, rotationSign }: TestActionRequest,
): Promise<ActionOutcome> {
  const { entityId } = device;
  const deadlineMs = services.clock.getTimeMs() + HUB_TIMEOUT_MS;
  const outcome = entityId
    ? (await runCommand({ entityId, service, data, rotationSign }, deadlineMs)).outcome
    : createFailedOutcome('entity_unlinked');
  activityStore.getState().addEntries([createActionLogEntry(device, trigger, outcome, services)]);
  return outcome;
}
