import type { HubErrorCode } from '../../core/hub/hubClient';

export type ConnectErrorCode = HubErrorCode | 'storage_failed';

type AdviceCode =
  ConnectErrorCode | 'unreachable_local_name' | 'unreachable_default_port' | 'unreachable_https';

export function hasMdnsHostname(baseUrl: string): boolean {
  return new URL(baseUrl).hostname.endsWith('.local');
}

export function getFailureOutcome(
  errorCode: ConnectErrorCode,
): 'unauthorized' | 'unreachable' | 'not_saved' {
  if (errorCode === 'storage_failed') return 'not_saved';
  return errorCode === 'unauthorized' || errorCode === 'forbidden' ? 'unauthorized' : 'unreachable';
}

/**
 * React Native reports DNS, TLS and connection failures as one network error, so the advice for
 * `unreachable` names the most likely cause for baseUrl.
 */
export function getAdviceCode(errorCode: ConnectErrorCode, baseUrl: string): AdviceCode {
  if (errorCode !== 'unreachable') return errorCode;
  if (hasMdnsHostname(baseUrl)) return 'unreachable_local_name';
  const { protocol, port } = new URL(baseUrl);
  if (protocol === 'https:') return 'unreachable_https';
  return port === '' ? 'unreachable_default_port' : 'unreachable';
}
