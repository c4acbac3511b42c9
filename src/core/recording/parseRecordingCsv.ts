import Papa from 'papaparse';

import type { Recording } from './recording';
import {
  ACCELERATION_COLUMNS,
  ANGULAR_VELOCITY_COLUMNS,
  AXIS_SIGN_COLUMN,
  ORIENTATION_COLUMNS,
  TIME_COLUMN,
} from './recordingColumns';

export type RecordingCsvError =
  | { errorCode: 'no_samples' }
  | { errorCode: 'missing_column'; column: string }
  | { errorCode: 'invalid_number'; lineNumber: number; column: string; cell: string };

export type RecordingCsvResult =
  { ok: true; recording: Recording } | ({ ok: false } & RecordingCsvError);

type ColumnTriple = readonly [string, string, string];
type RowValues = Map<string, number>;

const OPTIONAL_TRIPLES: ColumnTriple[] = [ANGULAR_VELOCITY_COLUMNS, ORIENTATION_COLUMNS];
const MISSING_VALUE_PATTERN = /^(|nan|na|n\/a|null|[+-]?inf(inity)?)$/i;
const DECIMAL_PATTERN = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i;

/** Returns the columns that header must have: a sensor with one column needs all three. */
function listRequiredColumns(header: string[]): string[] {
  const presentTriples = OPTIONAL_TRIPLES.filter((columns) =>
    columns.some((column) => header.includes(column)),
  );
  return [TIME_COLUMN, ...ACCELERATION_COLUMNS, ...presentTriples.flat()];
}

function getTriple(values: RowValues, columns: ColumnTriple): [number, number, number] | null {
  const [first, second, third] = columns.map((column) => values.get(column));
  if (first === undefined || second === undefined || third === undefined) return null;
  return [first, second, third];
}

function appendRow(recording: Recording, values: RowValues): void {
  if (values.get(AXIS_SIGN_COLUMN) === -1) recording.forearmAxisSign = -1;
  const timeMs = values.get(TIME_COLUMN);
  if (timeMs === undefined) return;

  const acceleration = getTriple(values, ACCELERATION_COLUMNS);
  if (acceleration) {
    const [x, y, z] = acceleration;
    recording.accelerations.push({ timeMs, x, y, z });
  }
  const angularVelocity = getTriple(values, ANGULAR_VELOCITY_COLUMNS);
  if (angularVelocity) {
    const [x, y, z] = angularVelocity;
    recording.angularVelocities.push({ timeMs, x, y, z });
  }
  const orientation = getTriple(values, ORIENTATION_COLUMNS);
  if (orientation) {
    const [alphaRad, betaRad, gammaRad] = orientation;
    recording.orientations.push({ timeMs, alphaRad, betaRad, gammaRad });
  }
}

/**
 * Reads a recording as Practice, a script or a spreadsheet saves it: with any column order, extra
 * columns, a byte order mark, semicolons or tabs, decimal commas and unsorted rows. A reading with
 * an empty or NaN cell is a lost sample.
 */
export function parseRecordingCsv(text: string): RecordingCsvResult {
  // The first delimiter is in the header, where it cannot be a decimal comma.
  const delimiter = /[,;\t]/.exec(text)?.[0] ?? ',';
  const rows = Papa.parse<string[]>(text.replace(/\r\n?/g, '\n'), { delimiter }).data;
  const headerIndex = rows.findIndex((row) => row.some((cell) => cell.trim() !== ''));
  const header = rows[headerIndex]?.map((cell) => cell.trim().toLowerCase());
  if (!header) return { ok: false, errorCode: 'no_samples' };

  const requiredColumns = listRequiredColumns(header);
  const missingColumn = requiredColumns.find((column) => !header.includes(column));
  if (missingColumn) return { ok: false, errorCode: 'missing_column', column: missingColumn };

  const columns = [...requiredColumns, AXIS_SIGN_COLUMN];
  const recording: Recording = {
    forearmAxisSign: 1,
    accelerations: [],
    angularVelocities: [],
    orientations: [],
  };
  for (let rowIndex = headerIndex + 1; rowIndex < rows.length; rowIndex += 1) {
    const values: RowValues = new Map();
    for (const column of columns) {
      const cell = rows[rowIndex]?.[header.indexOf(column)]?.trim() ?? '';
      if (MISSING_VALUE_PATTERN.test(cell)) continue;
      const value = Number(cell.replace(',', '.'));
      if (!DECIMAL_PATTERN.test(cell) || !Number.isFinite(value)) {
        return { ok: false, errorCode: 'invalid_number', lineNumber: rowIndex + 1, column, cell };
      }
      values.set(column, value);
    }
    appendRow(recording, values);
  }

  const { accelerations, angularVelocities, orientations } = recording;
  if (accelerations.length === 0) return { ok: false, errorCode: 'no_samples' };
  for (const samples of [accelerations, angularVelocities, orientations]) {
    samples.sort((first, second) => first.timeMs - second.timeMs);
  }
  return { ok: true, recording };
}
