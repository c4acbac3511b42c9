import type { HubClient, HubResult } from './hubClient';

/** Returns hubClient with onResult called for each result, before the caller receives it. */
export function observeHubResults(
  hubClient: HubClient,
  onResult: (result: HubResult) => void,
): HubClient {
  function reportResult<Result extends HubResult>(result: Result): Result {
    onResult(result);
    return result;
  }

  return {
    getStatus: (options) => hubClient.getStatus(options).then(reportResult),
    getTemperatureUnit: () => hubClient.getTemperatureUnit().then(reportResult),
    listEntities: () => hubClient.listEntities().then(reportResult),
    listAreas: () => hubClient.listAreas().then(reportResult),
    getEntityState: (entityId, options) =>
      hubClient.getEntityState(entityId, options).then(reportResult),
    callService: (call, options) => hubClient.callService(call, options).then(reportResult),
  };
}
