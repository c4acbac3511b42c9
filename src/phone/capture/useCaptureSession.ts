import { useEffect, useEffectEvent, useRef, useState } from 'react';

import {
  INITIAL_CAPTURE_CLIENT_STATE,
  startCaptureClient,
  type CaptureClient,
  type CaptureClientListener,
  type CaptureClientState,
} from '../../core/capture/captureClient';
import { isCaptureFailure } from '../../core/capture/captureStatus';
import type { RecordingResult } from '../../core/capture/fetchRecording';
import type { CaptureEvent, CaptureRequest, CaptureVerdict } from '../../core/link/captureMessages';
import type { Direction } from '../../core/model/zone';
import { acquireScreenLock } from '../../core/screenLock';
import { usePhoneRuntime } from '../runtime/PhoneRuntimeContext';

export interface CaptureSession extends CaptureClientState {
  /** Starts a new session with the same request. */
  restartSession: () => void;
  endSession: (verdict: CaptureVerdict) => void;
  fetchRecording: () => Promise<RecordingResult>;
}

/** Keeps a capture session open while request is not null. A different request starts a new one. */
export function useCaptureSession(
  request: CaptureRequest | null,
  listener: Omit<CaptureClientListener, 'onStateChange'> = {},
): CaptureSession {
  const { services, messenger } = usePhoneRuntime();
  const clientRef = useRef<CaptureClient | null>(null);
  const [restartCount, setRestartCount] = useState(0);
  const [session, setSession] = useState<{ key: string; state: CaptureClientState } | null>(null);
  // Callers build request on each render, so it is compared by value.
  const sessionKey = request && JSON.stringify([request, restartCount]);
  const state = session?.key === sessionKey ? session.state : INITIAL_CAPTURE_CLIENT_STATE;
  const isRunning = request !== null && state.status !== 'done' && !isCaptureFailure(state.status);

  const handleEvent = useEffectEvent((event: CaptureEvent) => listener.onEvent?.(event));
  const handleDirection = useEffectEvent((direction: Direction) =>
    listener.onDirection?.(direction),
  );
  const getRequest = useEffectEvent(() => request);

  useEffect(() => {
    const currentRequest = getRequest();
    if (sessionKey === null || currentRequest === null) return;
    const client = startCaptureClient({ ...services, messenger }, currentRequest, {
      onStateChange: (nextState) => setSession({ key: sessionKey, state: nextState }),
      onEvent: (event) => handleEvent(event),
      onDirection: (direction) => handleDirection(direction),
    });
    clientRef.current = client;
    return () => {
      client.endSession('cancelled');
      setSession(null);
    };
  }, [sessionKey, services, messenger]);

  // The user reads the phone without touching it for longer than its screen timeout.
  useEffect(() => (isRunning ? acquireScreenLock(services) : undefined), [isRunning, services]);

  return {
    ...state,
    restartSession: () => setRestartCount((count) => count + 1),
    endSession: (verdict) => clientRef.current?.endSession(verdict),
    fetchRecording: async () =>
      clientRef.current?.fetchRecording() ?? { ok: false, errorCode: 'unreachable' },
  };
}
