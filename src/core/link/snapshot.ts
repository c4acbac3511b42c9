import { z } from 'zod/v3';

import { idSchema } from '../model/fields';
import { homeSchema } from '../model/home';
import { temperatureUnitSchema } from '../model/hubConnection';
import { LANGUAGES } from '../model/settings';

/** Everything that the watch takes from the phone, except the token. */
const snapshotSchema = z.object({
  home: homeSchema,
  hub: z
    .object({
      /** Changes each time that the user's connection test passes. */
      connectionId: idSchema,
      baseUrl: z.string().min(1),
      temperatureUnit: temperatureUnitSchema,
      isTokenRejected: z.boolean(),
    })
    .nullable(),
  demoMode: z.boolean(),
  confirmState: z.boolean(),
  instantSnap: z.boolean(),
  language: z.enum(LANGUAGES),
  /** Identifies the last "Delete all data". A new value makes the watch delete its own data. */
  resetId: idSchema.nullable(),
});

export type Snapshot = z.infer<typeof snapshotSchema>;

/** Returns whether the watch's data predates the phone's last "Delete all data". */
export function hasUnappliedReset(
  phoneResetId: string | null,
  watchResetId: string | null,
): boolean {
  return phoneResetId !== null && phoneResetId !== watchResetId;
}

/** revision orders snapshots; checksum tells whether two devices hold the same content. */
export const snapshotVersionSchema = z.object({
  revision: z.number().int().nonnegative(),
  checksum: z.string(),
});

export type SnapshotVersion = z.infer<typeof snapshotVersionSchema>;

/** The version of a device that has no snapshot. */
export const INITIAL_SNAPSHOT_VERSION: SnapshotVersion = { revision: 0, checksum: '' };

export const versionedSnapshotSchema = z.object({
  version: snapshotVersionSchema,
  snapshot: snapshotSchema,
});

export type VersionedSnapshot = z.infer<typeof versionedSnapshotSchema>;
