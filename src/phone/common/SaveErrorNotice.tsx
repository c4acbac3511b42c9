import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import type { SaveErrorCode } from '../runtime/saveResult';

export function SaveErrorNotice({ errorCode }: { errorCode: SaveErrorCode }): ReactElement {
  const { t } = useTranslation();
  return <Notice tone="error" message={t(`common.saveErrors.${errorCode}`)} />;
}
