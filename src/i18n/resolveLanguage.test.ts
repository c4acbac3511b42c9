import { resolveLanguage, resolveLocale } from './resolveLanguage';

describe('resolveLanguage', () => {
  it('prefers an explicit setting to the system locales', () => {
    expect(resolveLanguage('es', ['en-US'])).toBe('es');
  });

  it.each([
    [['es-MX'], 'es'],
    [['ca-ES', 'es-ES', 'en-US'], 'es'],
    [['en-ES', 'es-ES'], 'en'],
    [['de-DE'], 'en'],
    [[], 'en'],
  ])('resolves the system locales %j to %s', (systemLocales, expected) => {
    expect(resolveLanguage('system', systemLocales)).toBe(expected);
  });
});

describe('resolveLocale', () => {
  it('returns the first system locale of the language', () => {
    expect(resolveLocale('en', ['de-DE', 'en-GB', 'en-US'])).toBe('en-GB');
  });

  it('returns the language when no system locale has it', () => {
    expect(resolveLocale('es', ['en-US'])).toBe('es');
  });
});
