import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '../../components/Dialog';
import { parseName } from '../../core/text/names';
import { NameField } from '../common/NameField';

interface NameDialogProps {
  title: string;
  placeholder: string;
  hint: string;
  initialName?: string;
  onSubmit: (name: string) => void;
  onCancel: () => void;
}

/** Open while mounted. */
export function NameDialog({
  title,
  placeholder,
  hint,
  initialName = '',
  onSubmit,
  onCancel,
}: NameDialogProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(initialName);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  function submitName(): void {
    setHasSubmitted(true);
    const result = parseName(text);
    if (result.ok) onSubmit(result.name);
  }

  return (
    <Dialog
      title={title}
      confirmLabel={t('common.done')}
      onConfirm={submitName}
      onCancel={onCancel}
    >
      <NameField
        value={text}
        placeholder={placeholder}
        hint={hint}
        hasSubmitted={hasSubmitted}
        autoFocus
        onChangeText={setText}
        onSubmitEditing={submitName}
      />
    </Dialog>
  );
}
