import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { useRetryableWrite } from '../common/WriteRetryProvider';
import { useActivityStore } from '../runtime/PhoneRuntimeContext';

export function ClearActivityButton(): ReactElement {
  const { t } = useTranslation();
  const clearEntries = useActivityStore((state) => state.clearEntries);
  const runWrite = useRetryableWrite();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function clearActivity(): void {
    setIsDialogOpen(false);
    void runWrite(clearEntries);
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        label={t('activity.clear.label')}
        onPress={() => setIsDialogOpen(true)}
      />
      <ConfirmDialog
        isOpen={isDialogOpen}
        title={t('activity.clear.title')}
        message={t('activity.clear.message')}
        confirmLabel={t('activity.clear.confirm')}
        isDestructive
        onConfirm={clearActivity}
        onCancel={() => setIsDialogOpen(false)}
      />
    </>
  );
}
