import fc from 'fast-check';

import {
  createDevice,
  createHome,
  createMapping,
  createPosition,
  createRoom,
  TIMESTAMP,
} from '../../../test/fixtures/factories';
import { createProfile } from '../../../test/synthetic/syntheticTraining';
import { homeSchema, type Home } from '../model/home';
import { MAX_POSITIONS_PER_ROOM, MAX_ROOM_COUNT } from '../model/limits';
import { DEFAULT_ZONE } from '../model/zone';
import { normalizeName, parseName } from '../text/names';
import { isJsonObject } from '../text/parseJson';
import { formatBackup, type Backup } from './backup';
import { findRecordError } from './findRecordError';
import { parseBackup } from './parseBackup';

const lamp = createDevice({ name: 'Lámpara 💡' });
const mapping = createMapping({ deviceId: lamp.id, data: { transition: 0.5 } });
const position = createPosition({ zonesByDeviceId: { [lamp.id]: DEFAULT_ZONE } });
const profile = createProfile('double_snap');
const home = createHome({
  devices: [lamp],
  mappings: [mapping],
  positions: [position],
  profiles: [profile],
});
const backup: Backup = { createdAt: TIMESTAMP, demoMode: false, home };
const backupText = formatBackup(backup);

function formatHome(overrides: Partial<Home>): string {
  return formatBackup({ ...backup, home: { ...home, ...overrides } });
}

function reverseKeys(_key: string, value: unknown): unknown {
  return isJsonObject(value) ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

describe('a valid backup', () => {
  it.each([
    ['unchanged', backupText],
    ['with a byte order mark', `\ufeff${backupText}`],
    ['with CRLF line endings', backupText.replaceAll('\n', '\r\n')],
    ['minified', JSON.stringify(JSON.parse(backupText))],
    ['indented with tabs', JSON.stringify(JSON.parse(backupText), null, '\t')],
    ['with reordered keys', JSON.stringify(JSON.parse(backupText), reverseKeys)],
    ['with decomposed accents', backupText.normalize('NFD')],
    ['with local timestamps', backupText.replaceAll(TIMESTAMP, '2027-01-08 17:30:00+0530')],
    ['with an unknown key', backupText.replace('{', '{ "note": "before the move",')],
  ])('is read %s', (_title, text) => {
    expect(parseBackup(text)).toEqual({ ok: true, backup });
  });

  it('can hold a name with the replacement character', () => {
    const text = formatHome({ devices: [{ ...lamp, name: 'L\ufffdmpara' }] });

    expect(parseBackup(text).ok).toBe(true);
  });

  it('keeps any name and bearing that the editors accept', () => {
    const nameArbitrary = fc
      .string({ unit: 'grapheme' })
      .map(normalizeName)
      .filter((name) => parseName(name).ok);

    fc.assert(
      fc.property(nameArbitrary, fc.option(fc.nat(359)), (name, bearingDeg) => {
        const devices = [{ ...lamp, name, bearingDeg }];

        expect(parseBackup(formatHome({ devices }))).toMatchObject({
          backup: { home: { devices } },
        });
      }),
    );
  });
});

describe('a wrong file', () => {
  it.each([
    ['an empty file', 'not_a_backup', ''],
    ['a web page', 'not_a_backup', '<html>tino-backup-2027-01-08.json</html>'],
    ["another app's JSON", 'not_a_backup', '{"version": 1, "rooms": []}'],
    ['a truncated backup', 'invalid_json', backupText.slice(0, 500)],
    ['a newer backup', 'newer_version', '{"format": "tino-backup", "version": 2}'],
    ['UTF-16', 'wrong_encoding', Buffer.from(backupText, 'utf16le').toString()],
    ['Latin-1', 'wrong_encoding', Buffer.from(backupText, 'latin1').toString()],
  ])('is refused: %s as %s', (_title, errorCode, text) => {
    expect(parseBackup(text)).toEqual({ ok: false, errorCode });
  });

  it('is refused with the name of a missing collection', () => {
    const text = formatHome({ mappings: undefined });

    expect(parseBackup(text)).toEqual({
      ok: false,
      errorCode: 'invalid_field',
      field: 'home.mappings',
    });
  });

  it('is refused above the room limit', () => {
    const rooms = Array.from({ length: MAX_ROOM_COUNT + 1 }, () => createRoom());

    expect(parseBackup(formatHome({ rooms }))).toEqual({
      ok: false,
      errorCode: 'too_many_records',
    });
  });
});

describe('an invalid record', () => {
  it.each([
    ['devices', { bearingDeg: 360 }, 'invalid_value', 'bearingDeg'],
    ['devices', { zoneWidthDeg: 5 }, 'invalid_value', 'zoneWidthDeg'],
    ['devices', { pitchMinDeg: 40 }, 'invalid_value', 'pitchMinDeg'],
    ['devices', { name: '  ' }, 'invalid_value', 'name'],
    ['devices', { entityId: 'all' }, 'invalid_value', 'entityId'],
    ['devices', { domain: 'climate' }, 'invalid_value', 'domain'],
    ['devices', { id: lamp.id }, 'duplicate', 'id'],
    ['devices', { roomId: 'attic' }, 'missing_reference', 'roomId'],
    ['rooms', { name: 'x'.repeat(41) }, 'invalid_value', 'name'],
    ['positions', { roomId: 'attic' }, 'missing_reference', 'roomId'],
    [
      'positions',
      { zonesByDeviceId: { fan: DEFAULT_ZONE } },
      'missing_reference',
      'zonesByDeviceId',
    ],
    ['mappings', { data: { entity_id: 'all' } }, 'invalid_value', 'data'],
    ['mappings', { service: 'toggle' }, 'invalid_value', 'service'],
    ['mappings', { deviceId: 'fan' }, 'missing_reference', 'deviceId'],
    ['mappings', { trigger: mapping.trigger }, 'duplicate', 'trigger'],
    ['profiles', { windowMinMs: 900 }, 'invalid_value', 'windowMinMs'],
    ['profiles', { wristRollMinDeg: 90, wristRollMaxDeg: 10 }, 'invalid_value', 'wristRollMinDeg'],
    ['profiles', { kind: profile.kind }, 'duplicate', 'kind'],
  ] as const)('is located in %s with %j', (collection, overrides, cause, field) => {
    const [validRecord] = home[collection];
    const text = formatHome({
      [collection]: [validRecord, { ...validRecord, id: 'copy', ...overrides }],
    });

    expect(parseBackup(text)).toEqual({
      ok: false,
      errorCode: 'invalid_record',
      recordError: { collection, index: 1, cause, field },
    });
  });

  it('is one with a number that overflows to Infinity', () => {
    const text = backupText.replace(/"peakThreshold": ?[\d.]+/, '"peakThreshold": 1e999');

    expect(parseBackup(text)).toMatchObject({ recordError: { field: 'peakThreshold' } });
  });

  it("is the first position above its room's limit", () => {
    const positions = Array.from({ length: MAX_POSITIONS_PER_ROOM + 1 }, () => createPosition());

    expect(parseBackup(formatHome({ positions }))).toMatchObject({
      recordError: { cause: 'too_many_positions', index: MAX_POSITIONS_PER_ROOM },
    });
  });
});

it('never returns an inconsistent home after a random edit of the text', () => {
  fc.assert(
    fc.property(
      fc.nat(backupText.length),
      fc.nat(5),
      fc.string({ maxLength: 3 }),
      (index, deletedLength, insertedText) => {
        const result = parseBackup(
          backupText.slice(0, index) + insertedText + backupText.slice(index + deletedLength),
        );

        return !result.ok || findRecordError(homeSchema.parse(result.backup.home)) === null;
      },
    ),
    { numRuns: 1_000 },
  );
});
