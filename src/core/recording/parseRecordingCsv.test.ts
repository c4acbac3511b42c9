import fc from 'fast-check';

import { formatRecordingCsv } from './formatRecordingCsv';
import { parseRecordingCsv } from './parseRecordingCsv';

const HEADER = 'time_ms,accel_x,accel_y,accel_z';

it.each([
  ['plain', `${HEADER}\n0,1.5,-2,9.8\n`],
  ['with a byte order mark and CRLF', `\uFEFF${HEADER}\r\n0,1.5,-2,9.8\r\n`],
  ['with semicolons and decimal commas', 'time_ms;accel_x;accel_y;accel_z\n0;1,5;-2;9,8'],
  ['with tabs', 'time_ms\taccel_x\taccel_y\taccel_z\n0\t1.5\t-2\t9.8'],
  ['with quotes, spaces and capitals', '"Time_ms", ACCEL_X, accel_y, accel_z\n"0", 1.5, -2, 9.8'],
  ['with reordered and extra columns', 'label,accel_z,accel_y,accel_x,time_ms\nsnap,9.8,-2,1.5,0'],
  ['with blank lines', `\n${HEADER}\n\n0,1.5,-2,9.8\n,,,\n`],
  ['with exponents', `${HEADER}\n0.0e0,15E-1,-2.,9.8`],
  ['with empty gyroscope cells', `${HEADER},gyro_x,gyro_y,gyro_z\n0,1.5,-2,9.8,,,`],
  ['with a NaN reading', `${HEADER}\n0,1.5,-2,9.8\n10,NaN,0,0`],
  ['with a truncated last line', `${HEADER}\n0,1.5,-2,9.8\n10,1.`],
])('reads a file %s', (_, text) => {
  expect(parseRecordingCsv(text)).toMatchObject({
    recording: { accelerations: [{ timeMs: 0, x: 1.5, y: -2, z: 9.8 }], angularVelocities: [] },
  });
});

it('sorts rows by time', () => {
  expect(parseRecordingCsv(`${HEADER}\n20,0,0,0\n10,0,0,0`)).toMatchObject({
    recording: { accelerations: [{ timeMs: 10 }, { timeMs: 20 }] },
  });
});

it.each([
  ['', { errorCode: 'no_samples' }],
  [HEADER, { errorCode: 'no_samples' }],
  ['0,1,2,3', { errorCode: 'missing_column', column: 'time_ms' }],
  [`${HEADER},gyro_x`, { errorCode: 'missing_column', column: 'gyro_y' }],
  [
    `${HEADER}\n0,1,2,3\n10,1,0x1F,3`,
    { errorCode: 'invalid_number', lineNumber: 3, column: 'accel_y', cell: '0x1F' },
  ],
])('refuses %j', (text, expectedError) => {
  expect(parseRecordingCsv(text)).toEqual({ ok: false, ...expectedError });
});

it('reads back what formatRecordingCsv writes', () => {
  const value = fc.integer({ min: -99_000, max: 99_000 }).map((thousandths) => thousandths / 1000);
  const createStream = <Fields>(fields: fc.Arbitrary<Fields>, intervalMs: number, minLength = 0) =>
    fc
      .array(fields, { minLength })
      .map((samples) =>
        samples.map((sample, index) => ({ ...sample, timeMs: index * intervalMs })),
      );
  const vector = fc.record({ x: value, y: value, z: value });
  const recordingArbitrary = fc.record({
    forearmAxisSign: fc.constantFrom(1, -1),
    accelerations: createStream(vector, 2.5, 1),
    angularVelocities: createStream(vector, 10),
    orientations: createStream(fc.record({ alphaRad: value, betaRad: value, gammaRad: value }), 16),
  });

  fc.assert(
    fc.property(recordingArbitrary, (recording) => {
      expect(parseRecordingCsv(formatRecordingCsv(recording))).toEqual({ ok: true, recording });
    }),
  );
});

it('returns an error or finite samples for any cells', () => {
  const cell = fc.oneof(fc.string(), fc.double().map(String), fc.constantFrom('1e999', '"', ''));

  fc.assert(
    fc.property(fc.array(fc.array(cell, { maxLength: 5 }), { maxLength: 3 }), (rows) => {
      const result = parseRecordingCsv([HEADER, ...rows.map((row) => row.join(','))].join('\n'));

      const values = result.ok ? result.recording.accelerations.flatMap(Object.values) : [];
      expect(values.every(Number.isFinite)).toBe(true);
    }),
  );
});
