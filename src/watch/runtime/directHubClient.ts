import type { HubClient } from '../../core/hub/hubClient';
import { observeHubResults } from '../../core/hub/observeHubResults';
import type { HubToken } from '../../core/link/linkMessages';
import { isTokenFor } from './tokenStore';
import type { WatchContext } from './watchContext';

/** Returns whether the hub has answered 401 to either device on the current connection. */
export function isTokenRejected({ snapshotStore, observationStore }: WatchContext): boolean {
  const { snapshot } = snapshotStore.getState();
  if (!snapshot?.hub || snapshot.demoMode) return false;
  const { rejectedConnectionId } = observationStore.getState();
  return snapshot.hub.isTokenRejected || snapshot.hub.connectionId === rejectedConnectionId;
}

/** Returns null when the watch may make no request: in demo mode, after a 401, without a token. */
export function getUsableToken(context: WatchContext): HubToken | null {
  const { snapshot } = context.snapshotStore.getState();
  const { hubToken } = context.tokenStore.getState();
  if (!hubToken || snapshot?.demoMode || isTokenRejected(context)) return null;
  return isTokenFor(hubToken, snapshot) ? hubToken : null;
}

export function createDirectHubClient(
  { services, observationStore }: WatchContext,
  { connectionId, baseUrl, token }: HubToken,
): HubClient {
  return observeHubResults(services.createHubClient({ baseUrl, token }), (result) => {
    if (!result.ok && result.errorCode === 'unauthorized') {
      observationStore.setState({ rejectedConnectionId: connectionId });
    }
  });
}
