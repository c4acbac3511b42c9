import { z } from 'zod/v3';

import { homeSchema, type Home } from '../model/home';
import { normalizeName } from '../text/names';
import { parseJson } from '../text/parseJson';
import { BACKUP_FORMAT, BACKUP_VERSION, backupSchema, type Backup } from './backup';
import { findRecordError, type RecordError } from './findRecordError';

export type BackupFailure = { ok: false } & (
  | {
      errorCode:
        'not_a_backup' | 'wrong_encoding' | 'invalid_json' | 'newer_version' | 'too_many_records';
    }
  | { errorCode: 'invalid_field'; field: string }
  | { errorCode: 'invalid_record'; recordError: RecordError }
);

const headerSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.number().finite().min(1),
});

/** The path of a schema issue within a record: `home`, the collection, the index, the field. */
const recordPathSchema = z
  .tuple([z.literal('home'), homeSchema.keyof(), z.number()])
  .rest(z.unknown());

/** Decoded as UTF-8, a UTF-16 file contains NUL and a Windows-1252 file contains U+FFFD. */
const DECODING_ERROR_PATTERN = /[\0\ufffd]/;

function createSchemaFailure({ issues: [issue] }: z.ZodError): BackupFailure {
  const recordPath = recordPathSchema.safeParse(issue?.path);
  if (!recordPath.success) {
    if (issue?.code === 'too_big') return { ok: false, errorCode: 'too_many_records' };
    return { ok: false, errorCode: 'invalid_field', field: issue?.path.join('.') || 'format' };
  }
  const [, collection, index, ...fieldPath] = recordPath.data;
  return {
    ok: false,
    errorCode: 'invalid_record',
    recordError: { cause: 'invalid_value', collection, index, field: fieldPath.join('.') },
  };
}

function normalizeRecordName<Item extends { name: string }>(record: Item): Item {
  return { ...record, name: normalizeName(record.name) };
}

function normalizeNames(home: Home): Home {
  return {
    ...home,
    rooms: home.rooms.map(normalizeRecordName),
    positions: home.positions.map(normalizeRecordName),
    devices: home.devices.map(normalizeRecordName),
  };
}

/** Parses the text of a backup file. One invalid record fails the whole file. */
export function parseBackup(text: string): { ok: true; backup: Backup } | BackupFailure {
  // Searching the text tells a damaged backup from another kind of file.
  if (!text.replace(/\0/g, '').includes(`"${BACKUP_FORMAT}"`)) {
    return { ok: false, errorCode: 'not_a_backup' };
  }
  if (DECODING_ERROR_PATTERN.test(text)) return { ok: false, errorCode: 'wrong_encoding' };

  // trim also removes a byte order mark.
  const document = parseJson(text.trim());
  if (document === undefined) return { ok: false, errorCode: 'invalid_json' };
  const header = headerSchema.safeParse(document);
  if (!header.success) return createSchemaFailure(header.error);
  if (header.data.version > BACKUP_VERSION) return { ok: false, errorCode: 'newer_version' };

  const { data: backup, error } = backupSchema.safeParse(document);
  if (error) return createSchemaFailure(error);
  const recordError = findRecordError(backup.home);
  if (recordError) return { ok: false, errorCode: 'invalid_record', recordError };
  return { ok: true, backup: { ...backup, home: normalizeNames(backup.home) } };
}
