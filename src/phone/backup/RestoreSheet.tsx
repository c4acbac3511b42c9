import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import type { Backup } from '../../core/backup/backup';
import { countRecords } from '../../core/model/homeQueries';
import { useFormatters } from '../../i18n/useFormatters';
import { RecordCountGrid } from '../common/RecordCountGrid';
import { useIsDemo } from '../common/useIsDemo';
import { BackupRoomList } from './BackupRoomList';

interface RestoreSheetProps {
  backup: Backup;
  /** Whether the phone has records that restoring would replace. */
  hasExistingRecords: boolean;
  onRestore: () => void;
  onClose: () => void;
}

/** Previews a backup. It is open while mounted. */
export function RestoreSheet({
  backup,
  hasExistingRecords,
  onRestore,
  onClose,
}: RestoreSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const isDemo = useIsDemo();
  const { createdAt, home } = backup;

  return (
    <Sheet
      isOpen
      title={t('backup.preview.title')}
      subtitle={t('backup.preview.createdAt', {
        date: formatDate(createdAt),
        time: formatTime(createdAt),
      })}
      onClose={onClose}
      footer={
        <>
          {hasExistingRecords && <Notice tone="warning" message={t('backup.preview.replaces')} />}
          <Button label={t('backup.preview.confirm')} size="large" onPress={onRestore} />
        </>
      }
    >
      {backup.demoMode !== isDemo && (
        <Notice message={t(isDemo ? 'backup.preview.intoDemo' : 'backup.preview.fromDemo')} />
      )}
      <RecordCountGrid counts={countRecords(home)} />
      <BackupRoomList home={home} />
    </Sheet>
  );
}
