import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { EmptyState } from '../../components/EmptyState';
import { ScreenFrame } from '../../components/ScreenFrame';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useRetryableWrite } from '../common/WriteRetryProvider';
import { useStorageStore } from '../runtime/PhoneRuntimeContext';

export function UnreadableStorageScreen(): ReactElement {
  const { t } = useTranslation();
  const runWrite = useRetryableWrite();
  const archiveUnreadableData = useStorageStore((state) => state.archiveUnreadableData);
  const cause = useStorageStore(({ problems }) =>
    problems.some((problem) => problem.cause === 'newer') ? 'newer' : 'corrupt',
  );
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmArchive(): void {
    setIsConfirming(false);
    void runWrite(archiveUnreadableData);
  }

  return (
    <ScreenFrame>
      <ScreenScrollView>
        <EmptyState
          icon={cause === 'newer' ? 'arrow-up-circle-outline' : 'file-tray-full-outline'}
          tone={cause === 'newer' ? 'warning' : 'error'}
          title={t(`shell.storage.${cause}.title`)}
          message={t(`shell.storage.${cause}.message`)}
          secondaryAction={{
            label: t('shell.storage.archive.label'),
            onPress: () => setIsConfirming(true),
          }}
        />
      </ScreenScrollView>
      <ConfirmDialog
        isOpen={isConfirming}
        title={t('shell.storage.archive.title')}
        message={t('shell.storage.archive.message')}
        confirmLabel={t('common.continue')}
        onConfirm={confirmArchive}
        onCancel={() => setIsConfirming(false)}
      />
    </ScreenFrame>
  );
}
