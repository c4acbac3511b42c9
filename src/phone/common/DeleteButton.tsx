import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';

interface DeleteButtonProps {
  /** The accessible name of the button. */
  label: string;
  title: string;
  /** States the consequence of the deletion. */
  message: string;
  /** Defaults to "Delete". */
  confirmLabel?: string;
  onConfirm: () => void;
}

/** A header action that asks for confirmation. */
export function DeleteButton({
  label,
  title,
  message,
  confirmLabel,
  onConfirm,
}: DeleteButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion(): void {
    setIsConfirming(false);
    onConfirm();
  }

  return (
    <>
      <IconButton icon="trash-outline" label={label} onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        title={title}
        message={message}
        confirmLabel={confirmLabel ?? t('common.delete')}
        isOpen={isConfirming}
        isDestructive
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
