import { useEffect, useState } from 'react';

import { usePhoneRuntime } from '../runtime/PhoneRuntimeContext';

const REFRESH_INTERVAL_MS = 30_000;

/** Returns the time, refreshed often enough for a relative time in minutes. */
export function useCurrentTimeMs(): number {
  const { clock } = usePhoneRuntime().services;
  const [timeMs, setTimeMs] = useState(() => clock.getTimeMs());
  useEffect(
    () => clock.startTimer(() => setTimeMs(clock.getTimeMs()), REFRESH_INTERVAL_MS),
    [clock, timeMs],
  );
  return timeMs;
}
