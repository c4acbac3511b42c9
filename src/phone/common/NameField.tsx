import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../components/TextField';
import { MAX_NAME_LENGTH } from '../../core/model/limits';
import { parseName } from '../../core/text/names';

interface NameFieldProps extends Omit<ComponentProps<typeof TextField>, 'label' | 'errorMessage'> {
  value: string;
  /** An empty name is reported only after a submission; a long one is reported while typing. */
  hasSubmitted: boolean;
}

export function NameField({ hasSubmitted, ...fieldProps }: NameFieldProps): ReactElement {
  const { t } = useTranslation();
  const result = parseName(fieldProps.value);
  const errorMessage =
    !result.ok && (hasSubmitted || result.errorCode === 'name_too_long')
      ? t(`common.nameErrors.${result.errorCode}`, { maxLength: MAX_NAME_LENGTH })
      : null;

  return (
    <TextField
      label={t('common.name')}
      returnKeyType="done"
      errorMessage={errorMessage}
      {...fieldProps}
    />
  );
}
