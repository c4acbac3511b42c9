import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Button } from '../../components/Button';
import { CARD_CLASS_NAME } from '../../components/Card';
import type { ServiceAction } from '../../core/model/actionMapping';
import type { Device } from '../../core/model/device';
import type { Trigger } from '../../core/model/trigger';
import { SaveErrorNotice } from '../common/SaveErrorNotice';
import type { SaveErrorCode } from '../runtime/saveResult';
import { TestResult } from './TestResult';
import type { ActionForm } from './useActionForm';
import { useActionTest } from './useActionTest';

interface ActionSheetFooterProps {
  device: Device;
  trigger: Trigger;
  form: ActionForm;
  saveErrorCode: SaveErrorCode | null;
  onSave: (action: ServiceAction) => void;
}

export function ActionSheetFooter({
  device,
  trigger,
  form,
  saveErrorCode,
  onSave,
}: ActionSheetFooterProps): ReactElement {
  const { t } = useTranslation();
  const { startTest, isTesting, outcome, confirmDialog } = useActionTest(
    device,
    trigger,
    form.action,
  );

  function submitForm(onValid: (action: ServiceAction) => void): void {
    // On a small phone the keyboard would cover a field's error message.
    Keyboard.dismiss();
    form.submitForm(onValid);
  }

  return (
    <>
      {outcome && <TestResult outcome={outcome} className={CARD_CLASS_NAME} />}
      {saveErrorCode && <SaveErrorNotice errorCode={saveErrorCode} />}
      <View className="flex-row gap-2">
        <Button
          label={t('common.test')}
          variant="secondary"
          size="large"
          isLoading={isTesting}
          isDisabled={device.entityId === null}
          onPress={() => submitForm(startTest)}
          className="flex-1"
        />
        <Button
          label={t('common.save')}
          size="large"
          onPress={() => submitForm(onSave)}
          className="flex-1"
        />
      </View>
      {confirmDialog}
    </>
  );
}
