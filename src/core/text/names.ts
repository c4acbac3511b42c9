import { MAX_NAME_LENGTH } from '../model/limits';
import type { Result } from '../result';

type NameErrorCode = 'name_empty' | 'name_too_long';

/** Excludes the zero-width joiner and non-joiner, which emoji and some scripts need. */
const INVISIBLE_CHARACTER_PATTERN = /[\u00ad\u200b\u200e\u200f\u2060]/g;

/** Composes accents, removes invisible characters and collapses whitespace. */
export function normalizeName(input: string): string {
  return input
    .normalize('NFC')
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Parses a typed or pasted name of a room, a device or a position. */
export function parseName(input: string): Result<{ name: string }, NameErrorCode> {
  const name = normalizeName(input);
  if (name === '') return { ok: false, errorCode: 'name_empty' };
  if (Array.from(name).length > MAX_NAME_LENGTH) return { ok: false, errorCode: 'name_too_long' };
  return { ok: true, name };
}
