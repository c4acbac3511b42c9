import type { SyncState } from '../runtime/syncStore';

export const LINK_STATUS_STYLES = {
  no_watch: { tone: 'muted', icon: 'bluetooth' },
  app_missing: { tone: 'warning', icon: 'download-outline' },
  out_of_reach: { tone: 'warning', icon: 'unlink-outline' },
  update_phone: { tone: 'warning', icon: 'arrow-up' },
  update_watch: { tone: 'warning', icon: 'arrow-up' },
  needs_hub: { tone: 'warning', icon: 'server-outline' },
  never_synced: { tone: 'warning', icon: 'time-outline' },
  syncing: { tone: 'primary', icon: 'sync' },
  synced: { tone: 'success', icon: 'checkmark' },
  failed: { tone: 'error', icon: 'close' },
} as const;

export type LinkStatus = keyof typeof LINK_STATUS_STYLES;

/** Returns the first condition that the user has to resolve, or else the state of the sync. */
export function getLinkStatus(
  {
    peerStatus,
    appToUpdate,
    syncState,
  }: Pick<SyncState, 'peerStatus' | 'appToUpdate' | 'syncState'>,
  lastSyncAt: string | null,
): LinkStatus {
  if (peerStatus.state === 'none') return 'no_watch';
  if (peerStatus.state !== 'reachable') return peerStatus.state;
  if (appToUpdate) return `update_${appToUpdate}`;
  if (syncState !== 'pending' && syncState !== 'failed') return syncState;
  return lastSyncAt === null ? 'never_synced' : 'failed';
}
