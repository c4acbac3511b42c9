import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteButton } from '../common/DeleteButton';
import { useRetryableWrite } from '../common/WriteRetryProvider';
import { useActivityStore } from '../runtime/PhoneRuntimeContext';

export function ClearActivityButton(): ReactElement {
  const { t } = useTranslation();
  const clearEntries = useActivityStore((state) => state.clearEntries);
  const runWrite = useRetryableWrite();

  return (
    <DeleteButton
      label={t('activity.clear.label')}
      title={t('activity.clear.title')}
      message={t('activity.clear.message')}
      confirmLabel={t('activity.clear.confirm')}
      onConfirm={() => void runWrite(clearEntries)}
    />
  );
}
