import { createContext, useContext, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useHaptics } from '../../components/useHaptics';
import type { SaveResult } from '../runtime/saveResult';

type WriteOperation = () => SaveResult | Promise<SaveResult>;
type RunWrite = (operation: WriteOperation) => Promise<void>;

const WriteRetryContext = createContext<RunWrite | null>(null);

/** Hosts the failure dialog above the router, because a partial wipe can unmount the caller. */
export function WriteRetryProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const playHaptic = useHaptics();
  const [failure, setFailure] = useState<{ operation: WriteOperation } | null>(null);

  async function runWrite(operation: WriteOperation): Promise<void> {
    setFailure(null);
    const result = await operation();
    if (result.ok) return;
    playHaptic('failure');
    setFailure({ operation });
  }

  return (
    <WriteRetryContext value={runWrite}>
      {children}
      {failure && (
        <ConfirmDialog
          isOpen
          title={t('shell.writeFailure.title')}
          message={t('shell.writeFailure.message')}
          confirmLabel={t('common.tryAgain')}
          cancelLabel={t('common.close')}
          onConfirm={() => runWrite(failure.operation)}
          onCancel={() => setFailure(null)}
        />
      )}
    </WriteRetryContext>
  );
}

/** Returns a function that runs a storage write, and offers to retry it when it fails. */
export function useRetryableWrite(): RunWrite {
  const runWrite = useContext(WriteRetryContext);
  if (runWrite === null)
    throw new Error('useRetryableWrite requires a WriteRetryProvider ancestor');
  return runWrite;
}
