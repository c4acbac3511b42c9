import type { HubFailure } from '../hub/hubClient';
import type { ActionMessage, ActionOutcome } from '../model/actionOutcome';

type FailureCode = Exclude<ActionMessage['code'], 'state' | 'sent' | 'hub_rejected'>;

export const OFFLINE_OUTCOME: ActionOutcome = {
  result: 'offline',
  message: { code: 'hub_unreachable' },
};

export function createFailedOutcome(code: FailureCode): ActionOutcome {
  return { result: 'failed', message: { code } };
}

export function getHubFailureOutcome({ errorCode, detail }: HubFailure): ActionOutcome {
  switch (errorCode) {
    case 'unreachable':
      return OFFLINE_OUTCOME;
    case 'unauthorized':
      return createFailedOutcome('check_token');
    case 'forbidden':
      return createFailedOutcome('hub_forbidden');
    case 'bad_gateway':
      return createFailedOutcome('hub_not_responding');
    case 'bad_request':
    case 'server_error':
      return {
        result: 'failed',
        message: { code: 'hub_rejected', detail: detail ?? null },
      };
    default:
      return createFailedOutcome('unexpected_response');
  }
}
