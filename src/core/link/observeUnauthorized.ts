import type { HubClient, HubResult } from '../hub/hubClient';

/** Returns hubClient with onUnauthorized called on each 401, before the caller sees the result. */
export function observeUnauthorized(hubClient: HubClient, onUnauthorized: () => void): HubClient {
  function inspectResult<Outcome extends HubResult>(result: Outcome): Outcome {
    if (!result.ok && result.errorCode === 'unauthorized') onUnauthorized();
    return result;
  }

  return {
    getStatus: (options) => hubClient.getStatus(options).then(inspectResult),
    getTemperatureUnit: () => hubClient.getTemperatureUnit().then(inspectResult),
    listEntities: () => hubClient.listEntities().then(inspectResult),
    listAreas: () => hubClient.listAreas().then(inspectResult),
    getEntityState: (entityId, options) =>
      hubClient.getEntityState(entityId, options).then(inspectResult),
    callService: (call, options) => hubClient.callService(call, options).then(inspectResult),
  };
}
