import type { LinkMessageOf } from '../../core/link/linkMessages';
import { hasUnappliedReset } from '../../core/link/snapshot';
import { addDemoEntitiesForDevices } from './demoMode';
import type { LinkContext } from './linkContext';

function hasHubOrDemoMode({ hubStore, settingsStore }: LinkContext): boolean {
  return hubStore.getState().connection !== null || settingsStore.getState().settings.demoMode;
}

/** Saves the watch's copy of the home, unless the user has since saved a home or deleted all data. */
export function recoverHome(context: LinkContext, message: LinkMessageOf<'home_recovery'>): void {
  const { homeStore, settingsStore, syncRecordStore } = context;
  const { resetId, watchReport } = syncRecordStore.getState();
  if (homeStore.getState().saveId !== null || hasUnappliedReset(resetId, message.resetId)) return;

  const isNewInstallation = watchReport === null;
  syncRecordStore.setState({
    isAwaitingHub: isNewInstallation && !hasHubOrDemoMode(context),
    isTokenOnWatch: message.tokenConnectionId !== null,
    watchReport: message.report,
  });
  homeStore.getState().updateHome(() => message.home);
  if (settingsStore.getState().settings.demoMode) addDemoEntitiesForDevices(context);
}

/** Clears isAwaitingHub once the user has connected a hub or entered demo mode. */
export function updateAwaitingHub(context: LinkContext): void {
  const { syncRecordStore } = context;
  if (syncRecordStore.getState().isAwaitingHub && hasHubOrDemoMode(context)) {
    syncRecordStore.setState({ isAwaitingHub: false });
  }
}
