import { useEffect, useEffectEvent, useState } from 'react';

import { CAPTURE_TIMEOUT_MS } from '../../core/capture/captureTiming';
import { useWatchRuntime } from '../runtime/WatchRuntimeContext';
import {
  INITIAL_MEASUREMENT_STATE,
  startMeasurement,
  type MeasurementState,
  type MeasurementTask,
} from './measurement';

const RESULT_DISPLAY_MS = 1_500;

interface LocalMeasurement extends MeasurementState {
  isTimedOut: boolean;
  restartMeasurement: () => void;
}

/** Runs a measurement that the user started on the watch. onFinished follows its result screen. */
export function useMeasurement(
  task: MeasurementTask | null,
  onFinished: () => void,
): LocalMeasurement {
  const runtime = useWatchRuntime();
  const [state, setState] = useState(INITIAL_MEASUREMENT_STATE);
  const [isTimedOut, setIsTimedOut] = useState(false);
  const getTask = useEffectEvent(() => task);
  const handleFinished = useEffectEvent(onFinished);
  const { phase } = state;

  useEffect(() => {
    if (isTimedOut) return;
    return startMeasurement(runtime, getTask(), (patch) =>
      setState((previousState) => ({ ...previousState, ...patch })),
    );
  }, [runtime, isTimedOut]);

  useEffect(() => {
    if (isTimedOut || phase === 'paused') return;
    const { clock } = runtime.services;
    if (phase === 'done') return clock.startTimer(() => handleFinished(), RESULT_DISPLAY_MS);
    return clock.startTimer(() => setIsTimedOut(true), CAPTURE_TIMEOUT_MS);
  }, [runtime, isTimedOut, phase]);

  return { ...state, isTimedOut, restartMeasurement: () => setIsTimedOut(false) };
}
