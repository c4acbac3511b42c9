import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { parseNumber } from '../core/text/parseNumber';
import { Dialog } from './Dialog';
import { TextField } from './TextField';

interface NumberEntryDialogProps {
  label: string;
  initialValue: number | null;
  min: number;
  max: number;
  formatValue: (value: number) => string;
  onSubmit: (value: number) => void;
  onCancel: () => void;
}

export function NumberEntryDialog({
  label,
  initialValue,
  min,
  max,
  formatValue,
  onSubmit,
  onCancel,
}: NumberEntryDialogProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(String(initialValue ?? ''));
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const value = parseNumber(text);
  const isValid = value !== null && value >= min && value <= max;
  const bounds = { min: formatValue(min), max: formatValue(max) };

  function submitValue(): void {
    setHasSubmitted(true);
    if (isValid) onSubmit(value);
  }

  return (
    <Dialog
      title={t('common.numberEntry.title')}
      confirmLabel={t('common.numberEntry.apply')}
      onConfirm={submitValue}
      onCancel={onCancel}
    >
      <TextField
        label={label}
        font="mono"
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitValue}
        keyboardType="numeric"
        autoFocus
        selectTextOnFocus
        hint={t('common.numberEntry.range', bounds)}
        errorMessage={hasSubmitted && !isValid ? t('common.numberEntry.invalid', bounds) : null}
      />
    </Dialog>
  );
}
