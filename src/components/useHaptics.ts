import { createContext, useContext } from 'react';

import type { HapticEvent } from '../services/serviceTypes';

type PlayHaptic = (event: HapticEvent) => void;

export const HapticsContext = createContext<PlayHaptic>(() => undefined);

export function useHaptics(): PlayHaptic {
  return useContext(HapticsContext);
}
