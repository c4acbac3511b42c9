import { LANGUAGES, type Language, type Settings } from '../core/model/settings';

function findLanguage(locale: string): Language | undefined {
  const languageCode = locale.toLowerCase().split('-')[0];
  return LANGUAGES.find((language) => language === languageCode);
}

/** For `system`, returns the first supported language of systemLocales, or else English. */
export function resolveLanguage(
  setting: Settings['language'],
  systemLocales: readonly string[],
): Language {
  if (setting !== 'system') return setting;
  return systemLocales.map(findLanguage).find((language) => language !== undefined) ?? 'en';
}

/** Returns the user's regional variant of language, such as `en-GB`, for numbers and dates. */
export function resolveLocale(language: Language, systemLocales: readonly string[]): string {
  return systemLocales.find((locale) => findLanguage(locale) === language) ?? language;
}
