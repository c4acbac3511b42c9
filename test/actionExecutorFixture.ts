import type { ActionCommand } from '../src/core/actions/actionCommand';
import {
  createActionExecutor,
  type ActionExecution,
  type ActionRequest,
} from '../src/core/actions/actionExecutor';
import { HUB_TIMEOUT_MS } from '../src/core/hub/hubClient';
import type { HubEntity } from '../src/core/hub/hubEntity';
import { createInMemoryHub } from '../src/core/hub/inMemoryHub';
import { createManualClock } from './manualClock';

/** Returns an executor on a manual clock, and spies on the in-memory hub that it calls. */
export function createExecutorFixture(entities: HubEntity[]) {
  const clock = createManualClock();
  const hub = createInMemoryHub({ entities, clock });
  const executor = createActionExecutor(clock);

  function executeCommand(
    command: ActionCommand,
    overrides: Partial<ActionRequest> = {},
  ): Promise<ActionExecution> {
    return executor.executeAction({
      hubClient: hub,
      command,
      deadlineMs: clock.getTimeMs() + HUB_TIMEOUT_MS,
      confirmState: true,
      temperatureUnit: '°C',
      isDemo: false,
      ...overrides,
    });
  }

  function delayResponse<Response>(delayMs: number, response: Response): Promise<Response> {
    return new Promise((resolve) => clock.startTimer(() => resolve(response), delayMs));
  }

  return {
    clock,
    hub,
    callService: jest.spyOn(hub, 'callService'),
    getEntityState: jest.spyOn(hub, 'getEntityState'),
    executeCommand,
    delayResponse,
  };
}
