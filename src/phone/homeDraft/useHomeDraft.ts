import { useState } from 'react';

import { useHaptics } from '../../components/useHaptics';
import type { Home } from '../../core/model/home';
import { useHomeStore } from '../runtime/PhoneRuntimeContext';
import type { SaveErrorCode } from '../runtime/saveResult';

export type HomeEdit = (home: Home) => Home;

export interface HomeDraft {
  /** The saved home with the unsaved edits applied. It can hold invalid values, such as names. */
  home: Home;
  /** False while there is anything to save, initialEdit included. */
  isSaved: boolean;
  /** True once the user has made an edit that is not saved. */
  isDirty: boolean;
  saveErrorCode: SaveErrorCode | null;
  applyEdit: (edit: HomeEdit) => void;
  /** Stores the edits and then finalEdit in one write. Returns whether it succeeded. */
  saveEdits: (finalEdit?: HomeEdit) => boolean;
  /** Stores deletion alone. `home` keeps the deleted record while the screen animates out. */
  saveDeletion: (deletion: HomeEdit) => boolean;
}

interface DraftState {
  home: Home;
  edits: HomeEdit[];
  isDirty: boolean;
}

/** Keeps edits out of storage and the link until Save. initialEdit adds a new screen's record. */
export function useHomeDraft(initialEdit?: HomeEdit): HomeDraft {
  const playHaptic = useHaptics();
  const savedHome = useHomeStore((state) => state.home);
  const updateHome = useHomeStore((state) => state.updateHome);
  const [saveErrorCode, setSaveErrorCode] = useState<SaveErrorCode | null>(null);
  const [draft, setDraft] = useState<DraftState | null>(() =>
    initialEdit ? { home: initialEdit(savedHome), edits: [initialEdit], isDirty: false } : null,
  );

  function applyEdit(edit: HomeEdit): void {
    setDraft((current) => ({
      home: edit(current?.home ?? savedHome),
      edits: [...(current?.edits ?? []), edit],
      isDirty: true,
    }));
  }

  // Replaying the edits, unlike storing draft.home, keeps what another screen saved meanwhile.
  function writeEdits(edits: HomeEdit[]): boolean {
    const result = updateHome((home) => edits.reduce((editedHome, edit) => edit(editedHome), home));
    playHaptic(result.ok ? 'success' : 'failure');
    setSaveErrorCode(result.ok ? null : result.errorCode);
    return result.ok;
  }

  function saveEdits(finalEdit?: HomeEdit): boolean {
    const edits = draft?.edits ?? [];
    const isWritten = writeEdits(finalEdit ? [...edits, finalEdit] : edits);
    if (isWritten) setDraft(null);
    return isWritten;
  }

  function saveDeletion(deletion: HomeEdit): boolean {
    const isWritten = writeEdits([deletion]);
    if (isWritten) setDraft({ home: draft?.home ?? savedHome, edits: [], isDirty: false });
    return isWritten;
  }

  return {
    home: draft?.home ?? savedHome,
    isSaved: draft === null,
    isDirty: draft?.isDirty ?? false,
    saveErrorCode,
    applyEdit,
    saveEdits,
    saveDeletion,
  };
}
