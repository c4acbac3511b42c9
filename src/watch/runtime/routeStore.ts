import { shallow } from 'zustand/vanilla/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppToUpdate } from '../../core/link/messenger';
import type { PeerStatus } from '../../core/link/watchLink';
import type { Route } from '../../core/link/watchReport';
import { getUsableToken, isTokenRejected } from './directHubClient';
import { createHubProbe } from './hubProbe';
import type { WatchContext } from './watchContext';

export interface RouteState {
  route: Route;
  /** The hub answered 401 to either device, and the user has not checked the token since. */
  needsToken: boolean;
  peerStatus: PeerStatus;
  appToUpdate: AppToUpdate;
  isNetworkConnected: boolean;
}

export interface RouteMonitor {
  routeStore: StoreApi<RouteState>;
  refreshNetworkState(): Promise<void>;
  setActive(isActive: boolean): void;
  dispose(): void;
}

export function canRelay({ peerStatus, appToUpdate }: RouteState): boolean {
  return peerStatus.state === 'reachable' && appToUpdate === null;
}

function selectRoute(context: WatchContext, state: RouteState): Route {
  const { snapshot } = context.snapshotStore.getState();
  if (snapshot?.demoMode) return 'demo';
  if (!snapshot?.hub || isTokenRejected(context)) return 'offline';
  const hasProbePassed =
    context.observationStore.getState().reachableBaseUrl === snapshot.hub.baseUrl;
  if (state.isNetworkConnected && hasProbePassed && getUsableToken(context)) return 'direct';
  return canRelay(state) ? 'relay' : 'offline';
}

/** Keeps the route current, so that it is known before a gesture. It probes only while active. */
export function startRouteMonitor(context: WatchContext): RouteMonitor {
  const { services, messenger, snapshotStore, observationStore, tokenStore } = context;
  const routeStore = createStore<RouteState>(() => ({
    route: 'offline',
    needsToken: false,
    peerStatus: services.watchLink.getPeerStatus(),
    appToUpdate: null,
    isNetworkConnected: false,
  }));
  let isActive = false;
  let usableToken = getUsableToken(context);
  const probe = createHubProbe(context, () => isActive && routeStore.getState().isNetworkConnected);

  function updateRoute(patch: Partial<RouteState> = {}): void {
    const inputs = { ...routeStore.getState(), ...patch, needsToken: isTokenRejected(context) };
    const state = { ...inputs, route: selectRoute(context, inputs) };
    if (!shallow(state, routeStore.getState())) routeStore.setState(state);
  }

  function handleStoreChange(): void {
    updateRoute();
    if (getUsableToken(context) === usableToken) return;
    usableToken = getUsableToken(context);
    probe.restartProbing();
  }

  async function refreshNetworkState(): Promise<void> {
    const isNetworkConnected = await services.network.isConnected();
    if (isNetworkConnected === routeStore.getState().isNetworkConnected) return;
    updateRoute({ isNetworkConnected });
    probe.restartProbing();
  }

  function setActive(nextIsActive: boolean): void {
    isActive = nextIsActive;
    if (isActive) {
      probe.discardStaleResult();
      void refreshNetworkState();
    }
    probe.restartProbing();
  }

  const subscriptions = [
    snapshotStore.subscribe(handleStoreChange),
    observationStore.subscribe(handleStoreChange),
    tokenStore.subscribe(handleStoreChange),
    messenger.onAppToUpdateChange((appToUpdate) => updateRoute({ appToUpdate })),
    services.watchLink.onPeerStatusChange((peerStatus) => updateRoute({ peerStatus })),
    services.network.onConnectionChange((isNetworkConnected) => {
      // A probe on one network says nothing about the next. An idle watch keeps the result until
      // it is used again, so the phone goes on showing the route of the last use.
      probe.markResultStale();
      if (isActive) probe.discardStaleResult();
      updateRoute({ isNetworkConnected });
      probe.restartProbing();
    }),
  ];
  updateRoute();

  return {
    routeStore,
    refreshNetworkState,
    setActive,
    dispose() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      setActive(false);
    },
  };
}
