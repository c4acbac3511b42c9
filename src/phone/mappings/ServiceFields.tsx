import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TextField } from '../../components/TextField';
import { MAX_MAPPING_DATA_DEPTH, MAX_MAPPING_DATA_LENGTH } from '../../core/model/limits';
import type { ActionForm } from './useActionForm';

const CODE_INPUT_PROPS = {
  font: 'mono',
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
} as const;

const DATA_LIMITS = { maxDepth: MAX_MAPPING_DATA_DEPTH, maxLength: MAX_MAPPING_DATA_LENGTH };

export function ServiceFields({ form }: { form: ActionForm }): ReactElement {
  const { t } = useTranslation();
  const { draft, areErrorsVisible, serviceErrorCode, dataErrorCode, editText } = form;
  return (
    <View className="gap-4">
      <TextField
        {...CODE_INPUT_PROPS}
        label={t('mappings.sheet.service')}
        hint={t('mappings.sheet.serviceHint')}
        placeholder="light.turn_on"
        value={draft.serviceText}
        onChangeText={(serviceText) => editText({ serviceText })}
        errorMessage={
          areErrorsVisible && serviceErrorCode ? t(`mappings.errors.${serviceErrorCode}`) : null
        }
      />
      <TextField
        {...CODE_INPUT_PROPS}
        multiline
        label={t('mappings.sheet.data')}
        hint={t('mappings.sheet.dataHint')}
        placeholder="{ }"
        value={draft.dataText}
        onChangeText={(dataText) => editText({ dataText })}
        errorMessage={
          areErrorsVisible && dataErrorCode
            ? t(`mappings.errors.${dataErrorCode}`, DATA_LIMITS)
            : null
        }
      />
    </View>
  );
}
