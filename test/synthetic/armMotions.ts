import type { GestureKind, RotationSign } from '../../src/core/model/trigger';
import { DEGREES_PER_RADIAN } from '../../src/core/pointing/angles';
import type { Vector } from '../../src/core/pointing/vector';
import type { ArmAngles } from './armKinematics';

/** A smooth turn, a vibration of the watch, or both. Motions that overlap in time add up. */
export interface Motion {
  startMs: number;
  durationMs: number;
  turn?: Partial<ArmAngles>;
  /** Returns acceleration in m/s² on the watch's axes. */
  getVibration?(elapsedMs: number): Vector;
}

export interface GestureOptions {
  /** A snap's amplitude in m/s², before the high-pass filter. */
  peakAcceleration?: number;
  /** The exact time between the two snaps of a double snap. */
  gapMs?: number;
  /** The peak angular velocity of a movement's first stroke. */
  peakRadPerS?: number;
  /** The angle of a movement's first stroke. */
  angleDeg?: number;
  /** The return stroke's peak as a share of peakRadPerS; 0 omits the return stroke. */
  returnSpeedRatio?: number;
  /** A movement's turn about each of the other two axes, as a share of angleDeg. */
  offAxisRatio?: number;
  /** The angle of a slower, opposite stroke before a movement. */
  windUpDeg?: number;
  rotationSign?: RotationSign;
}

const SNAP_DURATION_MS = 100;
const SNAP_DECAY_MS = 20;
const SNAP_RESONANCE_HZ = 35;

/** Returns the completed share of motion's turn at timeMs. Its velocity is a raised cosine. */
export function getTurnProgress({ startMs, durationMs }: Motion, timeMs: number): number {
  const phase = Math.min(1, Math.max(0, (timeMs - startMs) / durationMs));
  return phase - Math.sin(2 * Math.PI * phase) / (2 * Math.PI);
}

export function createSnapMotion(startMs: number, peakAcceleration: number): Motion {
  return {
    startMs,
    durationMs: SNAP_DURATION_MS,
    getVibration(elapsedMs) {
      const amplitude = peakAcceleration * Math.exp(-elapsedMs / SNAP_DECAY_MS);
      const phaseRad = (2 * Math.PI * SNAP_RESONANCE_HZ * elapsedMs) / 1000;
      return {
        x: 0.6 * amplitude * Math.cos(phaseRad),
        y: 0.8 * amplitude * Math.sin(phaseRad),
        z: 0.8 * amplitude * Math.cos(phaseRad),
      };
    },
  };
}

function createMovementMotions(
  angleName: keyof ArmAngles,
  sign: number,
  { angleDeg, peakRadPerS }: Required<Pick<GestureOptions, 'angleDeg' | 'peakRadPerS'>>,
  { returnSpeedRatio = 0.8, offAxisRatio = 0, windUpDeg = 0 }: GestureOptions,
): Motion[] {
  const strokes = [
    { strokeDeg: -windUpDeg, speedRatio: Math.sqrt(windUpDeg / angleDeg) },
    { strokeDeg: angleDeg, speedRatio: 1 },
    { strokeDeg: windUpDeg - angleDeg, speedRatio: returnSpeedRatio },
  ].filter(({ speedRatio }) => speedRatio > 0);

  let endMs = 0;
  return strokes.map(({ strokeDeg, speedRatio }) => {
    // The peak of a raised cosine is twice its mean.
    const meanRadPerS = (speedRatio * peakRadPerS) / 2;
    const durationMs = (1000 * Math.abs(strokeDeg)) / DEGREES_PER_RADIAN / meanRadPerS;
    const offAxisDeg = offAxisRatio * strokeDeg;
    const turn = { headingDeg: offAxisDeg, pitchDeg: offAxisDeg, rollDeg: offAxisDeg };
    turn[angleName] = sign * strokeDeg;
    endMs += durationMs;
    return { startMs: endMs - durationMs, durationMs, turn };
  });
}

/** Returns the motions of one gesture, with startMs relative to its onset. */
export function createGestureMotions(kind: GestureKind, options: GestureOptions): Motion[] {
  const { peakAcceleration = 50, gapMs = 300, rotationSign = 1 } = options;
  switch (kind) {
    case 'snap':
      return [createSnapMotion(0, peakAcceleration)];
    case 'double_snap':
      return [createSnapMotion(0, peakAcceleration), createSnapMotion(gapMs, peakAcceleration)];
    case 'flick_up':
    case 'flick_down': {
      const { angleDeg = 40, peakRadPerS = 6 } = options;
      const sign = kind === 'flick_up' ? 1 : -1;
      return createMovementMotions('pitchDeg', sign, { angleDeg, peakRadPerS }, options);
    }
    case 'rotate': {
      const { angleDeg = 100, peakRadPerS = 20 } = options;
      return createMovementMotions('rollDeg', rotationSign, { angleDeg, peakRadPerS }, options);
    }
  }
}

/** Returns a light knock: the hand rises, falls and stops with a dull impact. */
export function createNonSnapMotions(peakAcceleration: number): Motion[] {
  return [
    { startMs: 0, durationMs: 300, turn: { pitchDeg: 8 } },
    { startMs: 300, durationMs: 200, turn: { pitchDeg: -8 } },
    {
      startMs: 470,
      durationMs: 200,
      getVibration: (elapsedMs) => ({
        x: 0,
        y: 0,
        z: peakAcceleration * Math.exp(-elapsedMs / 50) * Math.cos(elapsedMs / 10),
      }),
    },
  ];
}

/** Returns a turn at aiming speed, whose change of pitch is too slow to be a flick. */
export function createAimMotion(headingDeg: number, pitchDeg: number): Motion {
  const durationMs = Math.max(200, 3 * Math.abs(headingDeg), 120 * Math.sqrt(Math.abs(pitchDeg)));
  return { startMs: 0, durationMs, turn: { headingDeg, pitchDeg } };
}

/** Returns a 10 Hz tremor in roll, with a quarter of that amplitude in heading and pitch. */
export function createTremorMotions(peakRadPerS: number, durationMs: number): Motion[] {
  const halfPeriodMs = 50;
  const swingDeg = (peakRadPerS / 2) * (halfPeriodMs / 1000) * DEGREES_PER_RADIAN;
  return Array.from({ length: Math.ceil(durationMs / halfPeriodMs) }, (_, index) => {
    const rollDeg = index % 2 === 0 ? swingDeg : -swingDeg;
    const turn = { rollDeg, headingDeg: rollDeg / 4, pitchDeg: rollDeg / 4 };
    return { startMs: index * halfPeriodMs, durationMs: halfPeriodMs, turn };
  });
}
