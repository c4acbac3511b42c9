import type { Result } from '../result';

export type HubTokenErrorCode = 'empty' | 'invalid';

const MAX_TOKEN_LENGTH = 4_096;

/** Whitespace, soft hyphens and zero-width characters, which mail and chat apps insert. */
const INVISIBLE_CHARACTER_PATTERN = /[\s\u00ad\u200b-\u200f\u2060]/g;
const QUOTE_PATTERN = /["'`‘’“”]/g;
const HEADER_PREFIX_PATTERN = /^\s*(?:authorization:\s*)?bearer(?:\s|$)/i;
const PRINTABLE_ASCII_PATTERN = /^[!-~]+$/;

/** Returns the token in input, without what copying adds: quotes, line breaks, `Bearer`. */
export function parseHubToken(input: string): Result<{ token: string }, HubTokenErrorCode> {
  const token = input
    .replace(QUOTE_PATTERN, '')
    .replace(HEADER_PREFIX_PATTERN, '')
    .replace(INVISIBLE_CHARACTER_PATTERN, '');
  if (token === '') return { ok: false, errorCode: 'empty' };

  // OkHttp throws on a header value outside printable ASCII.
  if (token.length > MAX_TOKEN_LENGTH || !PRINTABLE_ASCII_PATTERN.test(token)) {
    return { ok: false, errorCode: 'invalid' };
  }
  return { ok: true, token };
}
