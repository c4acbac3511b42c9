import { useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { useHaptics } from '../../components/useHaptics';
import type { CaptureSessionStatus } from '../../core/capture/captureStatus';
import { applyGuidedDirection, listGuidedDevices } from '../../core/home/guidedDirections';
import type { RoomLocation } from '../../core/home/positionEdits';
import type { Device } from '../../core/model/device';
import { listRoomDevices } from '../../core/model/homeQueries';
import type { Direction } from '../../core/model/zone';
import { useDirectionCapture } from '../capture/useDirectionCapture';
import type { HomeDraft } from '../homeDraft/useHomeDraft';

export interface GuidedDirections {
  /** The device that the watch asks for; undefined during the review. */
  currentDevice: Device | undefined;
  /** The device that "Redo previous" returns to. */
  previousDevice: Device | undefined;
  /** The number of devices that the sequence has passed. A redo does not change it. */
  stepIndex: number;
  stepCount: number;
  directionsByDeviceId: Record<string, Direction>;
  captureStatus: CaptureSessionStatus;
  liveHeadingDeg: SharedValue<number | null>;
  restartCapture: () => void;
  skipDevice: () => void;
  /** Captures device next, then resumes the sequence or the review. */
  redoDevice: (device: Device) => void;
}

/** Captures the devices of location in turn into draft. Each capture starts the next. */
export function useGuidedDirections(draft: HomeDraft, location: RoomLocation): GuidedDirections {
  const playHaptic = useHaptics();
  const liveHeadingDeg = useSharedValue<number | null>(null);
  const [devices] = useState(() =>
    listGuidedDevices(listRoomDevices(draft.home, location.roomId, location.positionId)),
  );
  const [stepIndex, setStepIndex] = useState(0);
  const [repeatedDevice, setRepeatedDevice] = useState<Device | null>(null);
  const [directionsByDeviceId, setDirectionsByDeviceId] = useState<Record<string, Direction>>({});
  const currentDevice = repeatedDevice ?? devices[stepIndex];
  const step = repeatedDevice ? undefined : { index: stepIndex, count: devices.length };

  function advanceStep(): void {
    liveHeadingDeg.set(null);
    if (repeatedDevice) setRepeatedDevice(null);
    else setStepIndex(stepIndex + 1);
  }

  function handleCaptured(direction: Direction): void {
    if (!currentDevice) return;
    playHaptic('success');
    draft.applyEdit((home) => applyGuidedDirection(home, location, currentDevice.id, direction));
    setDirectionsByDeviceId({ ...directionsByDeviceId, [currentDevice.id]: direction });
    advanceStep();
  }

  const { status, restartSession } = useDirectionCapture(
    currentDevice ? { ...location, label: currentDevice.name, step } : null,
    { onDirection: ({ headingDeg }) => liveHeadingDeg.set(headingDeg), onCaptured: handleCaptured },
  );

  return {
    currentDevice,
    previousDevice: repeatedDevice ? undefined : devices[stepIndex - 1],
    stepIndex,
    stepCount: devices.length,
    directionsByDeviceId,
    captureStatus: status,
    liveHeadingDeg,
    restartCapture: restartSession,
    skipDevice: advanceStep,
    redoDevice: setRepeatedDevice,
  };
}
