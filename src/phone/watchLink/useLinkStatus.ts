import { useTranslation } from 'react-i18next';

import { useSettingsStore, useSyncStore } from '../runtime/PhoneRuntimeContext';
import { getLinkStatus, type LinkStatus } from './linkStatus';

export function useLinkStatus(): {
  status: LinkStatus;
  watchName: string;
  lastSyncAt: string | null;
} {
  const { t } = useTranslation();
  const lastSyncAt = useSettingsStore((state) => state.settings.lastSyncAt);
  const status = useSyncStore((state) => getLinkStatus(state, lastSyncAt));
  const peerStatus = useSyncStore((state) => state.peerStatus);
  const watchName = peerStatus.state === 'none' ? t('watchLink.noWatch') : peerStatus.name;
  return { status, watchName, lastSyncAt };
}
