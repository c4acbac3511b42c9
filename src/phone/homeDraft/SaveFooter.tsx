import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { SaveErrorNotice } from '../common/SaveErrorNotice';
import type { SaveErrorCode } from '../runtime/saveResult';

interface SaveFooterProps {
  saveErrorCode: SaveErrorCode | null;
  /** The label of the field that blocked Save, which can be scrolled out of view. */
  invalidFieldLabel?: string | null;
  onSave: () => void;
}

export function SaveFooter({
  saveErrorCode,
  invalidFieldLabel,
  onSave,
}: SaveFooterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {invalidFieldLabel ? (
        <Notice tone="error" message={t('common.invalidField', { field: invalidFieldLabel })} />
      ) : null}
      {saveErrorCode && <SaveErrorNotice errorCode={saveErrorCode} />}
      <Button label={t('common.save')} size="large" onPress={onSave} />
    </>
  );
}
