import { formatBackup, getBackupFileName } from '../../core/backup/backup';
import { getTimestamp } from '../../core/clock';
import type { Result } from '../../core/result';
import type { PhoneRuntime } from '../runtime/createPhoneRuntime';

/** Opens the share sheet for a backup of the home. The hub connection is not part of it. */
export function shareBackup({
  homeStore,
  settingsStore,
  services,
}: PhoneRuntime): Promise<Result<object, 'share_failed'>> {
  const createdAt = getTimestamp(services.clock);
  const { home } = homeStore.getState();
  const { demoMode } = settingsStore.getState().settings;
  return services.files.shareTextFile({
    fileName: getBackupFileName(createdAt),
    mimeType: 'application/json',
    text: formatBackup({ createdAt, demoMode, home }),
  });
}
