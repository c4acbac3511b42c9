import type { GestureKind } from '../model/trigger';

const NON_SNAP_PROMPTS = ['clap', 'knock', 'wave', 'pick_up', 'type'] as const;
export type NonSnapPrompt = (typeof NON_SNAP_PROMPTS)[number];

export type TrainingPrompt = GestureKind | NonSnapPrompt;

/** A non-snap prompt records for this long, because such a movement has no definite end. */
export const NON_SNAP_DURATION_MS = 3000;
/** Below this quality the app warns that detection may be unreliable. */
export const MIN_RELIABLE_QUALITY = 0.6;
/** Below this accelerometer rate a snap can fall between two samples. */
export const MIN_RELIABLE_SAMPLE_RATE_HZ = 50;

const SNAP_SAMPLE_COUNT = 10;
const OTHER_GESTURE_SAMPLE_COUNT = 8;

/** Returns one prompt for each sample that training records for kind, in order. */
export function listTrainingPrompts(kind: GestureKind): TrainingPrompt[] {
  if (kind !== 'snap') return Array<TrainingPrompt>(OTHER_GESTURE_SAMPLE_COUNT).fill(kind);
  return [
    ...Array<TrainingPrompt>(SNAP_SAMPLE_COUNT).fill(kind),
    ...NON_SNAP_PROMPTS.flatMap((prompt) => [prompt, prompt]),
  ];
}

export function isNonSnapPrompt(prompt: TrainingPrompt): prompt is NonSnapPrompt {
  return NON_SNAP_PROMPTS.some((nonSnapPrompt) => nonSnapPrompt === prompt);
}
