import type { Result } from '../result';
import type { Unsubscribe } from '../subscription';

/** The Wearable Data Layer's limit for one message, in UTF-8 bytes. */
export const MAX_PAYLOAD_BYTES = 100_000;

/** The other device: the watch as the phone sees it, or the phone as the watch sees it. */
export type PeerStatus =
  { state: 'none' } | { state: 'app_missing' | 'out_of_reach' | 'reachable'; name: string };

export type SendResult = Result<object, 'unreachable'>;

/** One end of the transport between phone and watch. It can lose, repeat and reorder payloads. */
export interface WatchLink {
  /** Success means that the transport accepted payload; failure does not prove that it was lost. */
  sendMessage(payload: string): Promise<SendResult>;
  /** A closed app is kept running until the promise that listener returns has settled. */
  onMessage(listener: (payload: string) => Promise<void>): Unsubscribe;
  isReachable(): boolean;
  getPeerStatus(): PeerStatus;
  onPeerStatusChange(listener: (status: PeerStatus) => void): Unsubscribe;
}
