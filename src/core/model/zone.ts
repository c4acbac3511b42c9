import { z } from 'zod/v3';

import { headingDegSchema, pitchDegSchema } from './fields';

export const MIN_ZONE_WIDTH_DEG = 10;
export const MAX_ZONE_WIDTH_DEG = 90;

export function hasValidPitchBand(band: { pitchMinDeg: number; pitchMaxDeg: number }): boolean {
  return band.pitchMinDeg < band.pitchMaxDeg;
}

export const zoneFieldsSchema = z.object({
  /** Null until a bearing is typed or captured. */
  bearingDeg: headingDegSchema.nullable(),
  zoneWidthDeg: z.number().min(MIN_ZONE_WIDTH_DEG).max(MAX_ZONE_WIDTH_DEG),
  pitchMinDeg: pitchDegSchema,
  pitchMaxDeg: pitchDegSchema,
  /** An overhead zone depends on pitch alone, because heading is unreliable near the vertical. */
  isOverhead: z.boolean(),
});

export function checkPitchOrder(
  zone: z.infer<typeof zoneFieldsSchema>,
  context: z.RefinementCtx,
): void {
  if (hasValidPitchBand(zone)) return;
  context.addIssue({
    code: 'custom',
    message: 'pitchMinDeg must be less than pitchMaxDeg',
    path: ['pitchMinDeg'],
  });
}

/** The directions in which pointing selects a device. */
export const zoneSchema = zoneFieldsSchema.superRefine(checkPitchOrder);

export type Zone = z.infer<typeof zoneSchema>;

export const DEFAULT_ZONE: Zone = {
  bearingDeg: null,
  zoneWidthDeg: 30,
  pitchMinDeg: -30,
  pitchMaxDeg: 30,
  isOverhead: false,
};

/** Where the forearm points. headingDeg is clockwise from north; pitchDeg is positive upward. */
export const directionSchema = z.object({
  headingDeg: z.number().min(0).max(360),
  pitchDeg: pitchDegSchema,
});

export type Direction = z.infer<typeof directionSchema>;

export function hasDirection(zone: Zone): boolean {
  return zone.isOverhead || zone.bearingDeg !== null;
}

export function getMiddlePitchDeg({ pitchMinDeg, pitchMaxDeg }: Zone): number {
  return (pitchMinDeg + pitchMaxDeg) / 2;
}
