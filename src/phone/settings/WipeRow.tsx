import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import type { IconName } from '../../components/Icon';
import { NavigationRow } from '../../components/NavigationRow';
import { Notice } from '../../components/Notice';
import { usePhoneRuntime, useSyncStore } from '../runtime/PhoneRuntimeContext';
import { useRetryableWrite } from '../shell/WriteRetryProvider';

interface WipeRowProps {
  /** The runtime method to call, which also names the row's strings. */
  operation: 'disconnectHub' | 'deleteAllData';
  icon: IconName;
}

/** A row that removes data from both the phone and the watch, after a confirmation. */
export function WipeRow({ operation, icon }: WipeRowProps): ReactElement {
  const { t } = useTranslation();
  const runtime = usePhoneRuntime();
  const runWrite = useRetryableWrite();
  const isWatchUnreachable = useSyncStore(
    ({ peerStatus, watchReport }) => watchReport !== null && peerStatus.state !== 'reachable',
  );
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmWipe(): void {
    setIsConfirming(false);
    void runWrite(runtime[operation]);
  }

  return (
    <>
      <NavigationRow
        icon={icon}
        tone="error"
        title={t(`settings.${operation}.title`)}
        caption={t(`settings.${operation}.caption`)}
        hasChevron={false}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={t(`settings.${operation}.question`)}
        message={t(`settings.${operation}.message`)}
        confirmLabel={t(`settings.${operation}.confirm`)}
        isDestructive
        onConfirm={confirmWipe}
        onCancel={() => setIsConfirming(false)}
      >
        {isWatchUnreachable && (
          <Notice tone="warning" icon="watch-outline" message={t('settings.watchUnreachable')} />
        )}
      </ConfirmDialog>
    </>
  );
}
