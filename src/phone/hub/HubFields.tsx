import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';

import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { useHubStore } from '../runtime/PhoneRuntimeContext';
import { hasMdnsHostname } from './hubAdvice';
import type { HubForm } from './useHubForm';

export function HubFields({ form }: { form: HubForm }): ReactElement {
  const { t } = useTranslation();
  const tokenInputRef = useRef<TextInput>(null);
  const { baseUrl, addressErrorCode, tokenErrorCode, canUseSavedToken } = form;
  const needsToken = useHubStore((state) => state.needsToken);
  const savedTokenHint = t(needsToken ? 'hub.token.replaceHint' : 'hub.token.savedHint');
  const isTesting = form.testState.status === 'testing';
  const isMdnsAddress = baseUrl !== null && hasMdnsHostname(baseUrl);
  const sharedProps = {
    font: 'mono',
    autoCapitalize: 'none',
    autoComplete: 'off',
    autoCorrect: false,
    readOnly: isTesting,
  } as const;

  return (
    <View className="gap-4 py-2">
      <TextField
        {...sharedProps}
        label={t('hub.address.label')}
        placeholder={t('hub.address.placeholder')}
        hint={t(isMdnsAddress ? 'hub.address.localNameHint' : 'hub.address.hint')}
        errorMessage={addressErrorCode && t(`hub.address.errors.${addressErrorCode}`)}
        inputMode="url"
        enterKeyHint="next"
        submitBehavior="submit"
        value={form.addressText}
        onChangeText={form.changeAddress}
        onSubmitEditing={() => tokenInputRef.current?.focus()}
      />
      <TextField
        {...sharedProps}
        ref={tokenInputRef}
        label={t('hub.token.label')}
        placeholder={t(canUseSavedToken ? 'hub.token.savedPlaceholder' : 'hub.token.placeholder')}
        hint={canUseSavedToken && !form.tokenText ? savedTokenHint : t('hub.token.hint')}
        errorMessage={tokenErrorCode && t(`hub.token.errors.${tokenErrorCode}`)}
        secureTextEntry
        enterKeyHint="go"
        value={form.tokenText}
        onChangeText={form.changeToken}
        onSubmitEditing={form.testConnection}
        trailing={
          <Button
            variant="accent"
            size="small"
            label={t('hub.token.paste')}
            isDisabled={isTesting}
            onPress={form.pasteToken}
            className="mr-[5px]"
          />
        }
      />
    </View>
  );
}
