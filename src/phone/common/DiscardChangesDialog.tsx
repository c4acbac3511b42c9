import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/ConfirmDialog';

interface DiscardChangesDialogProps {
  isOpen: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function DiscardChangesDialog(props: DiscardChangesDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      title={t('shell.unsavedChanges.title')}
      message={t('shell.unsavedChanges.message')}
      confirmLabel={t('shell.unsavedChanges.discard')}
      cancelLabel={t('shell.unsavedChanges.keepEditing')}
      isDestructive
      {...props}
    />
  );
}
