import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import type { IconName } from '../../components/Icon';
import { NavigationRow } from '../../components/NavigationRow';
import { Notice } from '../../components/Notice';
import { useRetryableWrite } from '../common/WriteRetryProvider';
import { useSyncStore } from '../runtime/PhoneRuntimeContext';
import type { SaveResult } from '../runtime/saveResult';

interface WipeRowProps {
  translationKey: 'disconnectHub' | 'deleteAllData';
  icon: IconName;
  onWipe: () => Promise<SaveResult>;
}

/** A row that removes data from both the phone and the watch, after a confirmation. */
export function WipeRow({ translationKey, icon, onWipe }: WipeRowProps): ReactElement {
  const { t } = useTranslation();
  const runWrite = useRetryableWrite();
  const isWatchUnreachable = useSyncStore(
    ({ peerStatus, watchReport }) => watchReport !== null && peerStatus.state !== 'reachable',
  );
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmWipe(): void {
    setIsConfirming(false);
    void runWrite(onWipe);
  }

  return (
    <>
      <NavigationRow
        icon={icon}
        tone="error"
        title={t(`settings.${translationKey}.title`)}
        caption={t(`settings.${translationKey}.caption`)}
        hasChevron={false}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={t(`settings.${translationKey}.question`)}
        message={t(`settings.${translationKey}.message`)}
        confirmLabel={t(`settings.${translationKey}.confirm`)}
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
