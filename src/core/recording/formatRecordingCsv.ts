import { playRecording, type Recording } from './recording';
import {
  ACCELERATION_COLUMNS,
  ANGULAR_VELOCITY_COLUMNS,
  AXIS_SIGN_COLUMN,
  ORIENTATION_COLUMNS,
  TIME_COLUMN,
} from './recordingColumns';

const HEADER = [
  TIME_COLUMN,
  ...ACCELERATION_COLUMNS,
  ...ANGULAR_VELOCITY_COLUMNS,
  ...ORIENTATION_COLUMNS,
  AXIS_SIGN_COLUMN,
].join(',');

const NO_READING = [null, null, null];

function formatCell(value: number | null): string {
  return value === null ? '' : String(Math.round(value * 1000) / 1000);
}

/** Writes one row per sample, because each stream has its own timestamps. Times start at 0. */
export function formatRecordingCsv(recording: Recording): string {
  const lines = [HEADER];
  let startMs: number | null = null;

  function appendRow(timeMs: number, readings: (number | null)[]): void {
    const axisSign = startMs === null ? recording.forearmAxisSign : null;
    startMs ??= timeMs;
    lines.push([timeMs - startMs, ...readings, axisSign].map(formatCell).join(','));
  }

  playRecording(recording, {
    addAcceleration: ({ timeMs, x, y, z }) =>
      appendRow(timeMs, [x, y, z, ...NO_READING, ...NO_READING]),
    addAngularVelocity: ({ timeMs, x, y, z }) =>
      appendRow(timeMs, [...NO_READING, x, y, z, ...NO_READING]),
    addOrientation: ({ timeMs, alphaRad, betaRad, gammaRad }) =>
      appendRow(timeMs, [...NO_READING, ...NO_READING, alphaRad, betaRad, gammaRad]),
  });
  return `${lines.join('\n')}\n`;
}
