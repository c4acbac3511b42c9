import type { Direction } from '../model/zone';
import {
  findCandidateDevice,
  getDistanceInZoneDeg,
  type PointingTarget,
} from './findCandidateDevice';

export const DWELL_MS = 300;
/** A longer interval between two samples of one stream is a gap in the data. */
export const MAX_SAMPLE_INTERVAL_MS = 250;
const RETENTION_MS = 1500;
const HYSTERESIS_DEG = 2;

export interface Engagement {
  /** The device that is engaged after the dwell. It equals engagedDeviceId from then on. */
  candidateDeviceId: string | null;
  engagedDeviceId: string | null;
}

export const NO_ENGAGEMENT: Engagement = { candidateDeviceId: null, engagedDeviceId: null };

export interface PointingTracker {
  /** Must be called at least every MAX_SAMPLE_INTERVAL_MS, also while direction is unchanged. */
  addDirection(direction: Direction, timeMs: number): void;
  /** Takes effect at the next direction. */
  setDevices(devices: readonly PointingTarget[]): void;
  /** Lets deviceId engage without the dwell for RETENTION_MS after timeMs. */
  retainDevice(deviceId: string, timeMs: number): void;
  getEngagement(): Engagement;
  resetState(): void;
}

export function createPointingTracker(
  initialDevices: readonly PointingTarget[],
  onEngagementChange: (engagement: Engagement) => void,
): PointingTracker {
  let devices = initialDevices;
  let engagement = NO_ENGAGEMENT;
  let dwellStartMs = 0;
  let previousTimeMs = -Infinity;
  let retainedDeviceId: string | null = null;
  let retentionEndMs = -Infinity;

  function setEngagement(candidateDeviceId: string | null, engagedDeviceId: string | null): void {
    if (
      candidateDeviceId === engagement.candidateDeviceId &&
      engagedDeviceId === engagement.engagedDeviceId
    ) {
      return;
    }
    engagement = { candidateDeviceId, engagedDeviceId };
    onEngagementChange(engagement);
  }

  /** Returns the engaged device's ID while direction is within the hysteresis of its zone. */
  function getHeldDeviceId(direction: Direction): string | null {
    if (engagement.engagedDeviceId === null) return null;
    const device = devices.find(({ id }) => id === engagement.engagedDeviceId);
    if (!device?.enabled) return null;
    return getDistanceInZoneDeg(device, direction, HYSTERESIS_DEG) === null ? null : device.id;
  }

  function addDirection(direction: Direction, timeMs: number): void {
    if (Math.abs(timeMs - previousTimeMs) > MAX_SAMPLE_INTERVAL_MS) setEngagement(null, null);
    previousTimeMs = timeMs;

    const closestDeviceId = findCandidateDevice(devices, direction)?.id ?? null;
    if (closestDeviceId === engagement.engagedDeviceId) {
      setEngagement(closestDeviceId, closestDeviceId);
      return;
    }

    const heldDeviceId = getHeldDeviceId(direction);
    const candidateDeviceId = closestDeviceId ?? heldDeviceId;
    if (candidateDeviceId !== engagement.candidateDeviceId) dwellStartMs = timeMs;
    const isRetained = candidateDeviceId === retainedDeviceId && timeMs <= retentionEndMs;
    const isDwellComplete = isRetained || timeMs - dwellStartMs >= DWELL_MS;
    setEngagement(candidateDeviceId, isDwellComplete ? candidateDeviceId : heldDeviceId);
  }

  return {
    addDirection,
    setDevices(nextDevices) {
      devices = nextDevices;
    },
    retainDevice(deviceId, timeMs) {
      retainedDeviceId = deviceId;
      retentionEndMs = timeMs + RETENTION_MS;
    },
    getEngagement: () => engagement,
    resetState() {
      previousTimeMs = -Infinity;
      retentionEndMs = -Infinity;
      setEngagement(null, null);
    },
  };
}
