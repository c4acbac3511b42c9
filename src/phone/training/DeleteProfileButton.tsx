import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { deleteProfile } from '../../core/home/profileEdits';
import type { GestureKind } from '../../core/model/trigger';
import { useRetryableWrite } from '../common/WriteRetryProvider';
import { useHomeStore } from '../runtime/PhoneRuntimeContext';

export function DeleteProfileButton({ kind }: { kind: GestureKind }): ReactElement {
  const { t } = useTranslation();
  const updateHome = useHomeStore((state) => state.updateHome);
  const runWrite = useRetryableWrite();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion(): void {
    setIsConfirming(false);
    void runWrite(() => updateHome((home) => deleteProfile(home, kind)));
  }

  return (
    <>
      <Button
        label={t('training.reset.button')}
        variant="text"
        className="mt-2"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive
        title={t('training.reset.title')}
        message={t('training.reset.message')}
        confirmLabel={t('training.reset.confirm')}
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
