import { z } from 'zod/v3';

import { actionMappingSchema } from '../model/actionMapping';
import { timestampSchema } from '../model/fields';
import { gestureProfileSchema } from '../model/gestureProfile';
import { homeSchema } from '../model/home';
import { MAX_ROOM_COUNT } from '../model/limits';
import { roomSchema } from '../model/room';

export const BACKUP_FORMAT = 'tino-backup';
export const BACKUP_VERSION = 1;

/** Several times the size of a home at the room and device limits. */
export const MAX_BACKUP_MEGABYTES = 20;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

/** Some JSON tools rewrite a timestamp with a UTC offset, or with a space in place of the T. */
const editedTimestampSchema = z
  .string()
  .transform((text) => text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'))
  .pipe(z.string().datetime({ offset: true }))
  .transform((text) => new Date(text).toJSON())
  .pipe(timestampSchema);

export const backupSchema = z.object({
  createdAt: editedTimestampSchema,
  /** True when the devices' entity IDs name simulated entities. */
  demoMode: z.boolean(),
  home: homeSchema.extend({
    rooms: z.array(roomSchema.extend({ createdAt: editedTimestampSchema })).max(MAX_ROOM_COUNT),
    mappings: z.array(actionMappingSchema.extend({ updatedAt: editedTimestampSchema })),
    profiles: z.array(gestureProfileSchema.extend({ trainedAt: editedTimestampSchema })),
  }),
});

export type Backup = z.infer<typeof backupSchema>;

export function formatBackup({ createdAt, demoMode, home }: Backup): string {
  const document = { format: BACKUP_FORMAT, version: BACKUP_VERSION, createdAt, demoMode, home };
  // parseBackup takes an unescaped U+FFFD for a decoding error, but a hub's name can contain one.
  return `${JSON.stringify(document, null, 2).replace(/\ufffd/g, '\\ufffd')}\n`;
}

/** Returns `tino-backup-2027-01-08.json`, with the local date of createdAt. */
export function getBackupFileName(createdAt: string): string {
  const date = new Date(createdAt);
  const dateParts = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  return `${BACKUP_FORMAT}-${dateParts.map((part) => String(part).padStart(2, '0')).join('-')}.json`;
}
