import { useState } from 'react';

import { useRouteStore, useSnapshotStore } from '../runtime/WatchRuntimeContext';

export type WatchNotice = 'update_phone' | 'update_watch' | 'unreadable_data';

/** Returns the first problem that the user has not dismissed since the app opened. */
export function useWatchNotice(): { notice: WatchNotice | null; dismissNotice: () => void } {
  const appToUpdate = useRouteStore((state) => state.appToUpdate);
  const hasUnreadableData = useSnapshotStore((state) => state.hasUnreadableData);
  const [dismissedNotices, setDismissedNotices] = useState<WatchNotice[]>([]);

  const notices: WatchNotice[] = [];
  if (appToUpdate) notices.push(`update_${appToUpdate}`);
  if (hasUnreadableData) notices.push('unreadable_data');
  const notice = notices.find((entry) => !dismissedNotices.includes(entry)) ?? null;

  return {
    notice,
    dismissNotice() {
      if (notice) setDismissedNotices([...dismissedNotices, notice]);
    },
  };
}
