import {
  findMappingDataError,
  type MappingData,
  type MappingDataErrorCode,
} from '../model/actionMapping';
import { MAX_MAPPING_DATA_LENGTH } from '../model/limits';
import type { Result } from '../result';
import { isJsonObject, parseJson } from '../text/parseJson';

export type MappingDataParseErrorCode = MappingDataErrorCode | 'invalid_json' | 'not_an_object';

/** The length limit applies to compact JSON, so indented input may be several times longer. */
const MAX_INPUT_LENGTH = 16 * MAX_MAPPING_DATA_LENGTH;

const STRING_LITERAL_PATTERN = /("(?:[^"\\]|\\.)*"?)/;

function replaceOutsideStrings(text: string, replaceText: (text: string) => string): string {
  return text
    .split(STRING_LITERAL_PATTERN)
    .map((part) => (part.startsWith('"') ? part : replaceText(part)))
    .join('');
}

/**
 * Converts what phone keyboards and pasted text put in place of JSON punctuation: typographic
 * quotes, spaces and dashes, and the decimal comma. Valid JSON is returned unchanged.
 */
function normalizePunctuation(input: string): string {
  const quotedInput = replaceOutsideStrings(input, (text) => text.replace(/[“”„«»]/g, '"'));
  return replaceOutsideStrings(quotedInput, (text) =>
    text
      .replace(/[\s\u200b]/g, ' ')
      .replace(/[−–]/g, '-')
      // Only after a key: in an array, the comma separates two numbers.
      .replace(/(: *-?\d+),(\d)/g, '$1.$2')
      .replace(/\b(True|False|Null)\b/g, (literal) => literal.toLowerCase()),
  );
}

/** Parses the JSON data that a user typed for a service. Blank input is an empty object. */
export function parseMappingData(
  input: string,
): Result<{ data: MappingData }, MappingDataParseErrorCode> {
  if (input.length > MAX_INPUT_LENGTH) return { ok: false, errorCode: 'too_large' };
  const text = normalizePunctuation(input).trim();
  if (text === '') return { ok: true, data: {} };

  const data = parseJson(text);
  if (data === undefined) return { ok: false, errorCode: 'invalid_json' };
  if (!isJsonObject(data)) return { ok: false, errorCode: 'not_an_object' };
  const errorCode = findMappingDataError(data);
  return errorCode ? { ok: false, errorCode } : { ok: true, data };
}
