import { MAX_NAME_LENGTH } from '../model/limits';

const FLAG = '[\\u{1F1E6}-\\u{1F1FF}]{2}';
/** A combining accent, variation selector, keycap, skin tone or tag. */
const MODIFIER = '[\\u0300-\\u036F\\uFE0F\\u20E3\\u{1F3FB}-\\u{1F3FF}\\u{E0020}-\\u{E007F}]';
const JOINED_CODE_POINT = '\\u200D.';

/** Matches one displayed character. Hermes has no Intl.Segmenter. */
const GRAPHEME_PATTERN = new RegExp(`${FLAG}|.(?:${MODIFIER}|${JOINED_CODE_POINT}){0,15}`, 'gsu');

/** Cuts name to MAX_NAME_LENGTH code points, between two displayed characters. */
export function truncateName(name: string): string {
  if (name.length <= MAX_NAME_LENGTH) return name;

  let truncatedName = '';
  for (const grapheme of name.match(GRAPHEME_PATTERN) ?? []) {
    if (Array.from(truncatedName + grapheme).length > MAX_NAME_LENGTH) break;
    truncatedName += grapheme;
  }
  return truncatedName.trimEnd();
}
