// Hermes has no Intl.PluralRules, which i18next needs for `_one` and `_other` keys.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import type { Language } from '../core/model/settings';
import { en } from './en';
import { es } from './es';

/** Returns an initialized instance. The phone and the watch each own one. */
export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { en: { translation: en }, es: { translation: es } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}
