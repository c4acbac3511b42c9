import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { MAX_BACKUP_MEGABYTES } from '../../core/backup/backup';
import type { BackupFailure } from '../../core/backup/parseBackup';
import { MAX_DEVICE_COUNT, MAX_ROOM_COUNT } from '../../core/model/limits';
import type { SaveErrorCode } from '../runtime/saveResult';

export type RestoreFailure =
  BackupFailure | { errorCode: 'too_large' | 'unreadable' | SaveErrorCode };

interface RestoreFailureNoticeProps {
  failure: RestoreFailure;
  onChooseFile: () => void;
}

const LIMITS = {
  maxMegabytes: MAX_BACKUP_MEGABYTES,
  maxRoomCount: MAX_ROOM_COUNT,
  maxDeviceCount: MAX_DEVICE_COUNT,
};

function formatFailure(failure: RestoreFailure, t: TFunction): string {
  switch (failure.errorCode) {
    case 'invalid_record': {
      const { cause, collection, index, field } = failure.recordError;
      return t(`backup.recordErrors.${cause}`, {
        record: t(`backup.records.${collection}`, { number: index + 1 }),
        field: field || collection,
      });
    }
    case 'storage_failed':
    case 'too_many_rooms':
    case 'too_many_devices':
      return t(`common.saveErrors.${failure.errorCode}`);
    default:
      return t(`backup.errors.${failure.errorCode}`, LIMITS);
  }
}

export function RestoreFailureNotice({
  failure,
  onChooseFile,
}: RestoreFailureNoticeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      tone="error"
      title={t('backup.restore.failedTitle')}
      message={formatFailure(failure, t)}
      action={{ label: t('backup.restore.chooseAnotherFile'), onPress: onChooseFile }}
    />
  );
}
