import type { StoreApi } from 'zustand/vanilla';

import { HUB_TIMEOUT_MS } from '../../core/hub/hubClient';
import { createActionLogEntry } from '../../core/link/logEntries';
import type { ActionOutcome } from '../../core/model/actionOutcome';
import type { WatchServices } from '../../services/serviceTypes';
import { createActionRouter, type DispatchRequest } from './actionRouter';
import { createAlignment, type Alignment } from './alignment';
import { startLogSender } from './logSender';
import { recordSensorReport, type SensorReport } from './observationStore';
import { createRelayClient } from './relayClient';
import { startRouteMonitor, type RouteState } from './routeStore';
import { createWatchContext, type WatchContext } from './watchContext';
import { startWatchSync } from './watchSync';

type SharedContext = Pick<
  WatchContext,
  'services' | 'messenger' | 'snapshotStore' | 'preferencesStore'
>;

export interface WatchRuntime extends SharedContext, Alignment {
  routeStore: StoreApi<RouteState>;
  /** Sends at most one POST and logs the outcome. It does not vibrate. */
  dispatchAction(request: DispatchRequest): Promise<ActionOutcome>;
  /** An inactive runtime starts no timer and no request, and still applies a sync or a wipe. */
  setActive(isActive: boolean): void;
  reportSensors(report: SensorReport): void;
  dispose(): void;
}

/** Opens the stored data and starts the link handlers, for the screens and the headless task. */
export function createWatchRuntime(services: WatchServices): WatchRuntime {
  const context = createWatchContext(services);
  const { messenger, snapshotStore, preferencesStore, observationStore } = context;
  const routeMonitor = startRouteMonitor(context);
  const { routeStore } = routeMonitor;
  const relayClient = createRelayClient(context);
  const routeAction = createActionRouter(context, routeStore, relayClient);
  const logSender = startLogSender(context);
  const sync = startWatchSync(context, routeMonitor, logSender);
  const getResetId = (): string | null => snapshotStore.getState().snapshot?.resetId ?? null;
  let isActive = false;

  return {
    ...createAlignment(context),
    services,
    messenger,
    snapshotStore,
    preferencesStore,
    routeStore,
    async dispatchAction(request) {
      const resetId = getResetId();
      const outcome = await routeAction(request);
      // An action that began before "Delete all data" must not leave its device's name behind.
      if (resetId === getResetId()) {
        const { device, mapping } = request;
        logSender.addEntry(createActionLogEntry(device, mapping.trigger, outcome, services));
      }
      return outcome;
    },
    setActive(nextIsActive) {
      if (nextIsActive === isActive) return;
      isActive = nextIsActive;
      routeMonitor.setActive(isActive);
      if (!isActive) return;
      sync.requestSync();
      // The reply also ends a reported version mismatch once the phone app has been updated.
      if (services.watchLink.isReachable()) {
        void relayClient.measureClockOffset(services.clock.getTimeMs() + HUB_TIMEOUT_MS);
      }
    },
    reportSensors: (report) => recordSensorReport(observationStore, report),
    dispose() {
      sync.dispose();
      routeMonitor.dispose();
      messenger.dispose();
    },
  };
}
