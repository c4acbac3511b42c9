import { useTranslation } from 'react-i18next';

import { createActionText, type ActionText } from './createActionText';

export function useActionText(): ActionText {
  const { t } = useTranslation();
  return createActionText(t);
}
