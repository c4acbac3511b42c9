import type { StoreApi } from 'zustand/vanilla';

import type { LiveState } from '../../core/live/liveState';

/** The read-only side of the store that the watch's session or the phone's demo writes. */
export type LiveStore = Omit<StoreApi<LiveState>, 'setState'>;
