import type { ReactElement } from 'react';

import { Dialog, type DialogProps } from './Dialog';
import { Text } from './Text';

interface ConfirmDialogProps extends DialogProps {
  isOpen: boolean;
  /** States the consequence of confirming. */
  message: string;
}

export function ConfirmDialog({
  isOpen,
  message,
  children,
  ...dialogProps
}: ConfirmDialogProps): ReactElement | null {
  if (!isOpen) return null;

  return (
    <Dialog {...dialogProps}>
      <Text tone="muted">{message}</Text>
      {children}
    </Dialog>
  );
}
