import {
  INITIAL_CAPTURE_CLIENT_STATE,
  startCaptureClient,
} from '../src/core/capture/captureClient';
import type { CaptureRequest } from '../src/core/link/captureMessages';
import type { Direction } from '../src/core/model/zone';
import { createCaptureHost } from '../src/watch/capture/captureHost';
import { ROOM_ID } from './factories';
import { createConfiguredRuntimes } from './runtime/linkedRuntimes';
import { createArmDriver } from './synthetic/armDriver';
import { createSyntheticArm } from './synthetic/syntheticArm';

const DIRECTION_REQUEST: CaptureRequest = {
  mode: 'direction',
  label: 'Floor lamp',
  roomId: ROOM_ID,
  positionId: null,
};

/** Covers the countdown and the still second. */
export const DIRECTION_CAPTURE_MS = 4_200;

/** Returns both ends of the capture protocol, with the arm pointing at the lamp. */
export async function createCaptureFixture() {
  const apps = await createConfiguredRuntimes();
  apps.watch.runtime.preferencesStore.getState().updatePreferences({ forearmAxisSign: 1 });
  const arm = createSyntheticArm({ direction: { headingDeg: 90, pitchDeg: 0 } });
  const host = createCaptureHost(apps.watch.runtime);
  const stopHost = host.start();

  function startSession(request: CaptureRequest = DIRECTION_REQUEST) {
    const directions: Direction[] = [];
    let state = INITIAL_CAPTURE_CLIENT_STATE;
    const context = { ...apps.phone.services, messenger: apps.phone.runtime.messenger };
    const client = startCaptureClient(context, request, {
      onStateChange: (nextState) => (state = nextState),
      onDirection: (direction) => directions.push(direction),
    });
    return { ...client, directions, getState: () => state };
  }

  return {
    ...apps,
    ...createArmDriver(arm, apps.clock, apps.watch.services.sensors.input),
    host,
    stopHost,
    startSession,
  };
}
