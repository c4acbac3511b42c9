import { systemClock } from '../../src/core/clock';
import {
  HUB_TIMEOUT_MS,
  type HubClient,
  type HubCredentials,
  type HubErrorCode,
  type HubFailure,
  type HubResult,
  type ServiceCall,
} from '../../src/core/hub/hubClient';
import { createInMemoryHub, type InMemoryHubOptions } from '../../src/core/hub/inMemoryHub';
import type { LinkSide } from './fakeWatchLink';

export const HUB_CREDENTIALS = { baseUrl: 'https://hub.example', token: 'first.secret.token' };

const UNREACHABLE: HubFailure = { ok: false, errorCode: 'unreachable' };

export interface HubRequest extends HubCredentials {
  sender: LinkSide;
  method: keyof HubClient;
  /** Present on a POST. */
  call?: ServiceCall;
  timeMs: number;
  isAccepted: boolean;
}

export interface RequestFault {
  /** Refuses the request without applying it. */
  errorCode?: HubErrorCode;
  /** Delays the reply. The hub applies the request at once. */
  replyDelayMs?: number;
  isReplyLost?: boolean;
}

/** A test can mark a call with `data.traceId`, which the hub would refuse as an unknown key. */
function omitTraceId({ data: { traceId, ...data }, ...call }: ServiceCall): ServiceCall {
  return { ...call, data };
}

/** Returns the in-memory hub behind a simulated network, which records and disturbs requests. */
export function createSimulatedHub({ clock = systemClock, ...hubOptions }: InMemoryHubOptions) {
  const hub = createInMemoryHub({ ...hubOptions, clock });
  const requests: HubRequest[] = [];
  let getFault: (request: HubRequest) => RequestFault = () => ({});

  function createClient(sender: LinkSide, credentials: HubCredentials): HubClient {
    async function sendRequest<Value extends object>(
      details: Pick<HubRequest, 'method' | 'call'>,
      applyRequest: () => Promise<HubResult<Value>>,
      timeoutMs = HUB_TIMEOUT_MS,
    ): Promise<HubResult<Value>> {
      const request = {
        ...credentials,
        ...details,
        sender,
        timeMs: clock.getTimeMs(),
        isAccepted: false,
      };
      requests.push(request);
      const { errorCode, replyDelayMs = 0, isReplyLost } = getFault(request);
      const result: HubResult<Value> = errorCode ? { ok: false, errorCode } : await applyRequest();
      request.isAccepted = result.ok;

      if (replyDelayMs > 0) {
        await new Promise<void>((resolve) =>
          clock.startTimer(resolve, Math.min(replyDelayMs, timeoutMs)),
        );
      }
      return isReplyLost || replyDelayMs > timeoutMs ? UNREACHABLE : result;
    }

    return {
      getStatus: () => sendRequest({ method: 'getStatus' }, hub.getStatus),
      getTemperatureUnit: () =>
        sendRequest({ method: 'getTemperatureUnit' }, hub.getTemperatureUnit),
      listEntities: () => sendRequest({ method: 'listEntities' }, hub.listEntities),
      listAreas: () => sendRequest({ method: 'listAreas' }, hub.listAreas),
      getEntityState: (entityId, options) =>
        sendRequest(
          { method: 'getEntityState' },
          () => hub.getEntityState(entityId),
          options?.timeoutMs,
        ),
      callService: (call, options) =>
        sendRequest(
          { method: 'callService', call },
          () => hub.callService(omitTraceId(call)),
          options?.timeoutMs,
        ),
    };
  }

  return {
    requests,
    createClient,
    getEntities: hub.getEntities,
    setEntities: hub.setEntities,
    listPosts: () => requests.filter(({ method }) => method === 'callService'),
    /** Returns the call of every POST, whether or not the hub applied it. */
    listServiceCalls: () => requests.flatMap(({ call }) => call ?? []),
    /** Applies fault to every later request, or selects one for each. */
    setFault(fault: RequestFault | typeof getFault) {
      getFault = typeof fault === 'function' ? fault : () => fault;
    },
  };
}
