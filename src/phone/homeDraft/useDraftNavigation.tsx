import { router, type Href } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useUnsavedChangesGuard } from '../common/useUnsavedChangesGuard';
import type { HomeDraft, HomeEdit } from './useHomeDraft';

interface DraftNavigation {
  /** The screen must render these. */
  dialogs: ReactElement;
  /** Opens href, after an offer to save, because the next screen reads the saved home. */
  openScreen: (href: Href) => void;
  saveAndLeave: () => void;
  deleteAndLeave: (deletion: HomeEdit) => void;
}

/** saveChanges validates and stores draft, and returns whether it succeeded. */
export function useDraftNavigation(draft: HomeDraft, saveChanges: () => boolean): DraftNavigation {
  const { t } = useTranslation();
  const { discardDialog, leaveScreen } = useUnsavedChangesGuard(draft.isDirty);
  const [pendingHref, setPendingHref] = useState<Href | null>(null);

  function openScreen(href: Href): void {
    if (draft.isSaved) router.navigate(href);
    else setPendingHref(href);
  }

  function saveAndContinue(): void {
    setPendingHref(null);
    if (pendingHref !== null && saveChanges()) router.navigate(pendingHref);
  }

  function saveAndLeave(): void {
    if (saveChanges()) leaveScreen();
  }

  function deleteAndLeave(deletion: HomeEdit): void {
    if (draft.saveDeletion(deletion)) leaveScreen();
  }

  const dialogs = (
    <>
      {discardDialog}
      <ConfirmDialog
        isOpen={pendingHref !== null}
        title={t('common.saveFirst.title')}
        message={t('common.saveFirst.message')}
        confirmLabel={t('common.saveFirst.confirm')}
        onConfirm={saveAndContinue}
        onCancel={() => setPendingHref(null)}
      />
    </>
  );
  return { dialogs, openScreen, saveAndLeave, deleteAndLeave };
}
