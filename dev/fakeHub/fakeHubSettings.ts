import type { ServiceCall } from '../../src/core/hub/hubClient';
import type { HubEntity } from '../../src/core/hub/hubEntity';

export const FAKE_HUB_TOKEN = 'tino-fake-hub-token';
export const FAKE_HUB_PORT = 8124;

export const HUB_FAULTS = [
  'none',
  /** Answers 401, as for a revoked token. */
  'unauthorized',
  /** Applies each request immediately and replies after 6 s. */
  'slow',
  /** Sends the headers immediately and the body over 6 s. */
  'trickle',
  /** Drops every connection without applying its request. */
  'drop_before',
  /** Applies a service call and then drops the connection. Reads succeed. */
  'drop_after',
  /** Answers a service call with `200 []` and applies it 600 ms later. */
  'late_report',
  /** Answers 200 with a proxy's HTML login page. */
  'login_page',
  /** Answers 400, as to a proxy that is missing from `trusted_proxies`. */
  'untrusted_proxy',
  /** Answers 403, as to a banned IP address. */
  'banned',
  'not_found',
  'bad_gateway',
  'redirect',
  /** Serves REST and refuses WebSocket upgrades, as a misconfigured proxy does. */
  'no_websocket',
] as const;

export type HubFault = (typeof HUB_FAULTS)[number];

/** The body of `GET /control/state`. */
export interface FakeHubState {
  fault: HubFault;
  entities: HubEntity[];
  serviceCalls: ServiceCall[];
}
