import type { GestureProfile } from '../../core/model/gestureProfile';
import { MIN_RELIABLE_QUALITY } from '../../core/training/trainingPlan';

export function isReliableProfile({ quality }: GestureProfile): boolean {
  return quality >= MIN_RELIABLE_QUALITY;
}
