import { HUB_TIMEOUT_MS } from '../../src/core/hub/hubClient';
import { HUB_CREDENTIALS, type RequestFault } from '../fakes/simulatedHub';
import { NO_PROCESS_FAULTS } from '../runtime/appProcess';
import type { LinkedRuntimes } from '../runtime/linkedRuntimes';

const HOUR_MS = 3_600_000;
const LATE_DELAY_MS = 2 * HUB_TIMEOUT_MS;
const HUB_ERROR_CODES = ['unreachable', 'bad_request', 'server_error', 'bad_gateway'] as const;

/** Disturbs the link, the hub and both processes of apps, at random from getRandom. */
export function createFaultInjector(apps: LinkedRuntimes, getRandom: () => number) {
  const { phone, watch, link, hub, clock } = apps;
  const isSelected = (probability: number) => getRandom() < probability;
  const drawInteger = (limit: number) => Math.floor(getRandom() * limit);
  const drawDelayMs = () => drawInteger(isSelected(0.08) ? LATE_DELAY_MS : 120);

  function drawDeliveryDelaysMs(): number[] {
    if (isSelected(0.06)) return [];
    return isSelected(0.1) ? [drawDelayMs(), drawInteger(LATE_DELAY_MS)] : [drawDelayMs()];
  }

  function drawRequestFault(): RequestFault {
    const replyDelayMs = drawDelayMs();
    if (isSelected(0.003)) return { errorCode: 'unauthorized', replyDelayMs };
    if (isSelected(0.08)) {
      return { errorCode: HUB_ERROR_CODES[drawInteger(HUB_ERROR_CODES.length)], replyDelayMs };
    }
    return { isReplyLost: isSelected(0.04), replyDelayMs };
  }

  function sendTruncatedPayload(): void {
    const payload = apps.payloads.at(-1) ?? '';
    const end = isSelected(0.5) ? link.phoneEnd : link.watchEnd;
    void end.sendMessage(payload.slice(0, drawInteger(payload.length)));
  }

  function restartWatch(): void {
    watch.restartProcess();
    watch.runtime.setActive(true);
  }

  const reconnectHub = () => phone.runtime.hubStore.getState().connectHub(HUB_CREDENTIALS);

  /** Each entry is a probability per gesture, and an event that can occur during the action. */
  const events: [number, () => unknown][] = [
    [0.15, () => link.setPeerState(isSelected(0.25) ? 'out_of_reach' : 'reachable')],
    [0.15, () => watch.services.network.setConnected(isSelected(0.5))],
    [0.1, () => apps.renameRoom(`Room ${drawInteger(1_000)}`)],
    [0.05, sendTruncatedPayload],
    [0.08, phone.restartProcess],
    [0.02, restartWatch],
    [0.01, reconnectHub],
    [0.02, () => (phone.faults.remainingWriteCount = drawInteger(3))],
  ];

  return {
    startFaults() {
      apps.setLinkFault(drawDeliveryDelaysMs);
      hub.setFault(drawRequestFault);
      apps.setWatchClockOffset((drawInteger(25) - 12) * HOUR_MS);
    },

    /** Schedules the faults of the next durationMs. */
    scheduleFaults(durationMs: number) {
      if (!phone.isAlive()) phone.restartProcess();
      for (const { faults } of [phone, watch]) {
        const isDiskFull = isSelected(0.01);
        // Without a writable outbox, a killed watch would lose its undelivered log entries.
        faults.isWriteFailing = (key) => isDiskFull && key !== 'logOutbox';
        faults.isKeystoreFailing = isSelected(0.01);
      }
      for (const [probability, runEvent] of events) {
        if (isSelected(probability)) clock.startTimer(runEvent, drawInteger(durationMs));
      }
    },

    /** Ends every fault, waits for the late messages, and lets the devices reconnect once. */
    async recoverFromFaults() {
      apps.setLinkFault(() => [0]);
      hub.setFault({});
      await clock.advanceTime(2 * LATE_DELAY_MS);
      [phone, watch].forEach(({ faults }) => Object.assign(faults, NO_PROCESS_FAULTS));
      if (!phone.isAlive()) phone.restartProcess();
      link.setPeerState('out_of_reach');
      link.setPeerState('reachable');
      await apps.settleMessages();
    },

    /** Acts as the user who sees "Check token". */
    async renewRejectedToken() {
      if (phone.runtime.hubStore.getState().needsToken) await reconnectHub();
      await apps.settleMessages();
    },
  };
}
