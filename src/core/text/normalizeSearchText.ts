const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;

/** Returns text in lower case and without accents: "salon" for "Salón". */
export function normalizeSearchText(text: string): string {
  return text.toLowerCase().normalize('NFD').replace(COMBINING_MARK_PATTERN, '');
}
