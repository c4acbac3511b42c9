const DECIMAL_PATTERN = /^([+-]?)\s*(\d+(?:\.\d*)?|\.\d+)\s*(?:[°º][CF]?|%|K)?$/i;

/**
 * Parses a typed decimal such as `21,5`, `90°` or `−30`. Returns null for any other input,
 * including exponents and grouped digits.
 */
export function parseNumber(input: string): number | null {
  const normalizedInput = input.trim().replace(/[−–]/, '-').replace(',', '.');
  const match = DECIMAL_PATTERN.exec(normalizedInput);
  if (match === null) return null;

  const magnitude = Number(match[2]);
  if (!Number.isFinite(magnitude)) return null;
  return match[1] === '-' && magnitude !== 0 ? -magnitude : magnitude;
}
