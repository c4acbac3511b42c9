import type { StoreApi } from 'zustand/vanilla';

import type { ActionCommand } from '../../core/actions/actionCommand';
import { createActionExecutor, type ActionRequest } from '../../core/actions/actionExecutor';
import { createFailedOutcome } from '../../core/actions/failureOutcomes';
import type { Clock } from '../../core/clock';
import { DEMO_TEMPERATURE_UNIT } from '../../core/demo/demoTemperatureUnit';
import type { RouteExecution } from '../../core/link/linkMessages';
import type { Result } from '../../core/result';
import type { DataStores } from './dataStores';
import type { EntityState } from './entityStore';

type HubTarget = Pick<ActionRequest, 'hubClient' | 'temperatureUnit' | 'isDemo'> & {
  /** Null for the demo hub. */
  baseUrl: string | null;
};

/**
 * Executes command on the phone's current hub, real or demo. When expectedBaseUrl is given and
 * names another hub, the sender's snapshot is outdated and nothing is sent.
 */
export type RunCommand = (
  command: ActionCommand,
  deadlineMs: number,
  expectedBaseUrl?: string | null,
) => Promise<RouteExecution>;

export function createCommandRunner(
  { settingsStore, hubStore, demoStore }: DataStores,
  entityStore: StoreApi<EntityState>,
  clock: Clock,
): RunCommand {
  const executor = createActionExecutor(clock);

  async function resolveHubTarget(): Promise<Result<HubTarget, 'no_hub' | 'check_token'>> {
    const hubToken = await hubStore.getState().loadToken();
    if (settingsStore.getState().settings.demoMode) {
      const { hubClient } = demoStore.getState();
      const temperatureUnit = DEMO_TEMPERATURE_UNIT;
      return { ok: true, hubClient, temperatureUnit, isDemo: true, baseUrl: null };
    }

    const { connection, createHubClient } = hubStore.getState();
    if (!connection) return { ok: false, errorCode: 'no_hub' };
    if (!hubToken) return { ok: false, errorCode: 'check_token' };
    const { temperatureUnit, baseUrl } = connection;
    const hubClient = createHubClient(hubToken);
    return { ok: true, hubClient, temperatureUnit, isDemo: false, baseUrl };
  }

  return async (command, deadlineMs, expectedBaseUrl) => {
    const target = await resolveHubTarget();
    if (!target.ok) return { outcome: createFailedOutcome(target.errorCode), isPostSent: false };
    if (expectedBaseUrl !== undefined && expectedBaseUrl !== target.baseUrl) {
      return { outcome: createFailedOutcome('no_hub'), isPostSent: false };
    }

    const { confirmState } = settingsStore.getState().settings;
    const request = { ...target, command, deadlineMs, confirmState };
    const { outcome, isPostSent, entity } = await executor.executeAction(request);
    if (entity) entityStore.getState().updateEntity(entity);
    return { outcome, isPostSent };
  };
}
