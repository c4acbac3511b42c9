import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState, type ReactElement } from 'react';

import { navigateBack } from '../../components/navigateBack';
import { DiscardChangesDialog } from './DiscardChangesDialog';

interface UnsavedChangesGuard {
  /** The "Discard changes?" dialog. The screen must render it. */
  discardDialog: ReactElement;
  /** Leaves without the dialog, after a save or a deletion. navigate defaults to navigateBack. */
  leaveScreen: (navigate?: () => void) => void;
}

/** Asks before any navigation, Android back included, removes a screen with unsaved changes. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): UnsavedChangesGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isLeavingRef = useRef(false);

  // The router does not block an action a second time, so dispatching it again completes it.
  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeavingRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function leaveScreen(navigate = navigateBack): void {
    // The screen stays mounted while it closes, so a double tap on Save would also pop its parent.
    if (isLeavingRef.current) return;
    isLeavingRef.current = true;
    navigate();
  }

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction !== null) navigation.dispatch(blockedAction);
  }

  const discardDialog = (
    <DiscardChangesDialog
      isOpen={blockedAction !== null}
      onConfirm={discardChanges}
      onCancel={() => setBlockedAction(null)}
    />
  );
  return { discardDialog, leaveScreen };
}
