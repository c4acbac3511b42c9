import { useState } from 'react';

import { MAX_BACKUP_BYTES, type Backup } from '../../core/backup/backup';
import { parseBackup } from '../../core/backup/parseBackup';
import { usePhoneRuntime } from '../runtime/PhoneRuntimeContext';
import { restoreBackup } from './restoreBackup';
import type { RestoreFailure } from './RestoreFailureNotice';

type RestoreState =
  | { phase: 'idle' | 'reading' | 'restored' }
  | { phase: 'preview'; backup: Backup }
  | { phase: 'failed'; failure: RestoreFailure };

interface Restore {
  state: RestoreState;
  pickBackup(): Promise<void>;
  applyBackup(backup: Backup): void;
  cancelRestore(): void;
}

export function useRestore(): Restore {
  const runtime = usePhoneRuntime();
  const { files, playHaptic } = runtime.services;
  const [state, setState] = useState<RestoreState>({ phase: 'idle' });

  function reportFailure(failure: RestoreFailure): void {
    playHaptic('failure');
    setState({ phase: 'failed', failure });
  }

  function cancelRestore(): void {
    setState({ phase: 'idle' });
  }

  function previewBackup(text: string): void {
    const result = parseBackup(text);
    if (result.ok) setState({ phase: 'preview', backup: result.backup });
    else reportFailure(result);
  }

  async function pickBackup(): Promise<void> {
    setState({ phase: 'reading' });
    const file = await files.pickTextFile(MAX_BACKUP_BYTES);
    if (file.ok) previewBackup(file.text);
    else if (file.errorCode === 'cancelled') cancelRestore();
    else reportFailure({ errorCode: file.errorCode });
  }

  function applyBackup(backup: Backup): void {
    const result = restoreBackup(runtime, backup);
    if (!result.ok) return reportFailure(result);
    playHaptic('success');
    setState({ phase: 'restored' });
  }

  return { state, pickBackup, applyBackup, cancelRestore };
}
