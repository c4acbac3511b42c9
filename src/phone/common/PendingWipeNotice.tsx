import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { useSyncStore } from '../runtime/PhoneRuntimeContext';

/** Shown from "Disconnect hub" or "Delete all data" until the watch has applied it. */
export function PendingWipeNotice(): ReactElement | null {
  const { t } = useTranslation();
  const hasPendingWipe = useSyncStore((state) => state.hasPendingWipe);
  if (!hasPendingWipe) return null;

  return (
    <Notice
      tone="warning"
      icon="watch-outline"
      title={t('shell.pendingWipe.title')}
      message={t('shell.pendingWipe.message')}
    />
  );
}
