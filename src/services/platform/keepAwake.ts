import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { ignoreRejection } from './ignoreRejection';

const KEEP_AWAKE_TAG = 'tino';

/**
 * Both native calls reject while there is no activity. A failed deactivation leaves the tag held,
 * and a held tag makes the next activation a no-op, so the tag is always released first.
 */
export function setKeepAwake(isEnabled: boolean): void {
  ignoreRejection(deactivateKeepAwake(KEEP_AWAKE_TAG));
  if (isEnabled) ignoreRejection(activateKeepAwakeAsync(KEEP_AWAKE_TAG));
}
