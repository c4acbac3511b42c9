import { useTranslation } from 'react-i18next';

import { createActionText, type ActionText } from './createActionText';
import { useFormatters } from './useFormatters';

export function useActionText(): ActionText {
  const { t } = useTranslation();
  return createActionText(t, useFormatters());
}
