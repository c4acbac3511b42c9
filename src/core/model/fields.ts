import { z } from 'zod/v3';

import type { Clock } from '../clock';
import { MAX_BEARING_DEG, MAX_NAME_LENGTH, MAX_PITCH_DEG } from './limits';

export const idSchema = z.string().min(1).max(100);

export const timestampSchema = z.string().datetime();

/** The length counts code points, so an emoji is not counted as two UTF-16 units. */
export const nameSchema = z
  .string()
  .min(1)
  .refine((name) => Array.from(name).length <= MAX_NAME_LENGTH);

export const headingDegSchema = z.number().min(0).max(MAX_BEARING_DEG);

export const pitchDegSchema = z.number().min(-MAX_PITCH_DEG).max(MAX_PITCH_DEG);

/** `<domain>.<object_id>`. The pattern excludes `all` and lists, which address many entities. */
export const ENTITY_ID_PATTERN = /^[a-z0-9_]+\.[a-z0-9_]+$/;

export const entityIdSchema = z.string().regex(ENTITY_ID_PATTERN);

/** Supplies the ID and the timestamp of a new record. */
export interface RecordContext {
  clock: Clock;
  createId(): string;
}
