import { useMemo, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import type { Language } from '../core/model/settings';
import { createFormatters } from './createFormatters';
import { createI18n } from './createI18n';
import { FormattersContext } from './useFormatters';

interface LanguageProviderProps {
  language: Language;
  /** The BCP 47 tag for numbers and dates. Defaults to language. */
  locale?: string;
  children: ReactNode;
}

export function LanguageProvider({
  language,
  locale,
  children,
}: LanguageProviderProps): ReactElement {
  const i18n = useMemo(() => createI18n(language), [language]);
  const formatters = useMemo(
    () => createFormatters(locale ?? i18n.language, i18n.t),
    [locale, i18n],
  );
  return (
    <I18nextProvider i18n={i18n}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </I18nextProvider>
  );
}
