import { isHoldRequired } from '../actions/holdPolicy';
import type { Clock } from '../clock';
import type { ActionMapping } from '../model/actionMapping';
import type { ActionOutcome } from '../model/actionOutcome';
import type { Device } from '../model/device';
import type { Home } from '../model/home';
import { findMapping } from '../model/homeQueries';
import type { RotationSign, Trigger } from '../model/trigger';
import { createRestartableTimer } from '../restartableTimer';
import { HOLD_TIMEOUT_MS, type ActionStatus } from './liveState';

const STATUS_DISPLAY_MS = 4_000;

interface TriggerEvent {
  trigger: Trigger;
  deviceId: string;
  rotationSign?: RotationSign;
}

export interface LiveAction {
  device: Device;
  mapping: ActionMapping;
  rotationSign?: RotationSign;
}

export interface ActionRunnerContext {
  clock: Clock;
  getHome(): Home;
  dispatchAction(action: LiveAction): Promise<ActionOutcome>;
}

interface ActionRunner {
  runTrigger(event: TriggerEvent): void;
  /** Dispatches the action behind holdStatus, unless that prompt has expired or been replaced. */
  confirmHold(holdStatus: ActionStatus): void;
  /** Clears the status and discards an unconfirmed action. A sent action still reports. */
  clearStatus(): void;
}

/** Takes a trigger through its mapping and the optional hold to at most one dispatch. */
export function createActionRunner(
  { clock, getHome, dispatchAction }: ActionRunnerContext,
  onStatusChange: (status: ActionStatus | null) => void,
): ActionRunner {
  const statusTimer = createRestartableTimer(clock);
  let pendingHold: { status: ActionStatus; event: TriggerEvent } | null = null;

  function setStatus(status: ActionStatus | null, durationMs?: number): void {
    pendingHold = null;
    statusTimer.cancelTimer();
    if (durationMs !== undefined) statusTimer.startTimer(() => setStatus(null), durationMs);
    onStatusChange(status);
  }

  function findAction({ trigger, deviceId, rotationSign }: TriggerEvent): LiveAction | null {
    const home = getHome();
    const device = home.devices.find(({ id }) => id === deviceId);
    const mapping = findMapping(home, deviceId, trigger);
    return device?.enabled && mapping ? { device, mapping, rotationSign } : null;
  }

  async function sendAction(action: LiveAction): Promise<void> {
    const deviceId = action.device.id;
    setStatus({ type: 'sending', deviceId });
    const outcome = await dispatchAction(action);
    // The hold prompt of a later gesture stays on screen.
    if (!pendingHold) setStatus({ type: 'outcome', deviceId, outcome }, STATUS_DISPLAY_MS);
  }

  function runAction(event: TriggerEvent, isConfirmed: boolean): void {
    const { deviceId } = event;
    const action = findAction(event);
    if (!action) {
      setStatus({ type: 'no_action', deviceId }, STATUS_DISPLAY_MS);
    } else if (isConfirmed || !isHoldRequired(action.device, action.mapping)) {
      void sendAction(action);
    } else {
      const status: ActionStatus = { type: 'hold', deviceId };
      setStatus(status, HOLD_TIMEOUT_MS);
      pendingHold = { status, event };
    }
  }

  return {
    runTrigger(event) {
      // Raising the wrist to the prompt can look like a gesture, which must not replace it.
      if (!pendingHold) runAction(event, false);
    },
    confirmHold(holdStatus) {
      if (pendingHold?.status === holdStatus) runAction(pendingHold.event, true);
    },
    clearStatus: () => setStatus(null),
  };
}
