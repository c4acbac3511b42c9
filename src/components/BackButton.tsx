import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { navigateBack } from './navigateBack';

export function BackButton(): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="chevron-back"
      label={t('common.back')}
      variant="plain"
      onPress={navigateBack}
    />
  );
}
