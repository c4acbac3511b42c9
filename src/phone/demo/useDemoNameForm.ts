import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useHaptics } from '../../components/useHaptics';
import { MAX_NAME_LENGTH } from '../../core/model/limits';
import { parseName } from '../../core/text/names';
import type { SaveResult } from '../runtime/saveResult';

interface DemoNameForm {
  fieldProps: {
    label: string;
    value: string;
    errorMessage: string | null;
    onChangeText: (text: string) => void;
    onSubmitEditing: () => void;
  };
  submitName: () => void;
}

/** The field follows defaultName until the user edits it. saveName receives only a valid name. */
export function useDemoNameForm(
  defaultName: string,
  saveName: (name: string) => SaveResult,
): DemoNameForm {
  const { t } = useTranslation();
  const playHaptic = useHaptics();
  const [typedName, setTypedName] = useState<string | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const value = typedName ?? defaultName;

  function changeName(text: string): void {
    setTypedName(text);
    setErrorMessage(null);
  }

  function submitName(): void {
    const parsedName = parseName(value);
    if (!parsedName.ok) {
      setErrorMessage(
        t(`common.nameErrors.${parsedName.errorCode}`, { maxLength: MAX_NAME_LENGTH }),
      );
      return;
    }
    const result = saveName(parsedName.name);
    playHaptic(result.ok ? 'success' : 'failure');
    if (!result.ok) setErrorMessage(t(`common.saveErrors.${result.errorCode}`));
  }

  return {
    fieldProps: {
      label: t('common.name'),
      value,
      errorMessage,
      onChangeText: changeName,
      onSubmitEditing: submitName,
    },
    submitName,
  };
}
