import { z } from 'zod/v3';
import type { StoreApi } from 'zustand/vanilla';

import { watchReportSchema } from '../../core/link/watchReport';
import { idSchema } from '../../core/model/fields';
import type { SensorAvailability } from '../../core/sensors/samples';
import { createPersistedStore } from '../../services/storage/createPersistedStore';
import type { DocumentStorage } from '../../services/storage/documentStorage';

/** What the watch last observed about the hub and its own sensors. */
const observationsSchema = z.object({
  /** The connection on which the hub answered 401. The watch makes no further request on it. */
  rejectedConnectionId: idSchema.nullable(),
  /** The hub address, while its last status probe has succeeded. */
  reachableBaseUrl: z.string().nullable(),
  sensorAvailability: watchReportSchema.shape.sensorAvailability,
  sampleRateHz: watchReportSchema.shape.sampleRateHz,
});

export type Observations = z.infer<typeof observationsSchema>;

const INITIAL_OBSERVATIONS: Observations = {
  rejectedConnectionId: null,
  reachableBaseUrl: null,
  sensorAvailability: null,
  sampleRateHz: null,
};

export function createObservationStore(documents: DocumentStorage): StoreApi<Observations> {
  return createPersistedStore(
    documents.openDocument('observations', observationsSchema, INITIAL_OBSERVATIONS),
  );
}

export interface SensorReport {
  availability: SensorAvailability;
  /** Null while the rate has not been measured, which keeps the previous measurement. */
  sampleRateHz: number | null;
}

/** A measured rate jitters, and each recorded change costs a write and a message. */
const MIN_SAMPLE_RATE_CHANGE_RATIO = 0.05;

export function recordSensorReport(
  store: StoreApi<Observations>,
  { availability, sampleRateHz }: SensorReport,
): void {
  const previous = store.getState();
  if (availability !== previous.sensorAvailability) {
    store.setState({ sensorAvailability: availability });
  }
  if (sampleRateHz === null) return;
  const changeHz = Math.abs(sampleRateHz - (previous.sampleRateHz ?? 0));
  if (changeHz > sampleRateHz * MIN_SAMPLE_RATE_CHANGE_RATIO) {
    store.setState({ sampleRateHz: Math.round(sampleRateHz) });
  }
}
