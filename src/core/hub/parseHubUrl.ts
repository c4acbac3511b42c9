import type { Result } from '../result';

export type HubUrlErrorCode = 'empty' | 'invalid' | 'unsupported_scheme' | 'has_credentials';

const MAX_INPUT_LENGTH = 2_048;

/** Also matches a scheme whose colon or second slash was mistyped. */
const HTTP_SCHEME_PATTERN = /^(https?)(?::\/{1,2}|\/\/)/i;
const ANY_SCHEME_PATTERN = /^[a-z][a-z0-9+.-]*:\/\//i;
const HOSTNAME_PATTERN = /^(?:\[[0-9a-f:]+\]|[a-z0-9_-]+(?:\.[a-z0-9_-]+)*\.?)$/;

const LOCAL_HOSTNAME_PATTERNS = [
  // One label, such as `homeassistant` or `localhost`.
  /^[a-z0-9_-]+$/,
  /\.(?:local|lan|home|internal|localdomain|localhost|home\.arpa|fritz\.box)\.?$/,
  // Private, loopback and link-local IPv4.
  /^(?:10\.\d+|127\.\d+|192\.168|169\.254|172\.(?:1[6-9]|2\d|3[01]))\.\d+\.\d+$/,
  // 100.64.0.0/10, which VPNs such as Tailscale assign.
  /^100\.(?:6[4-9]|[7-9]\d|1[01]\d|12[0-7])\.\d+\.\d+$/,
  // Loopback, unique local and link-local IPv6.
  /^\[(?:::1\]|f[cd][0-9a-f]{2}:|fe80:)/,
];

function parseUrl(scheme: string, address: string): URL | null {
  try {
    return new URL(`${scheme}://${address}`);
  } catch {
    return null;
  }
}

function inferScheme(address: string): string {
  const hostname = parseUrl('http', address)?.hostname ?? '';
  return LOCAL_HOSTNAME_PATTERNS.some((pattern) => pattern.test(hostname)) ? 'http' : 'https';
}

/**
 * Returns the origin of input. Home Assistant cannot be served below a path, so any path is a page
 * that was copied from the browser. No port is added: the default differs between installations.
 */
export function parseHubUrl(input: string): Result<{ baseUrl: string }, HubUrlErrorCode> {
  const trimmedInput = input.trim();
  if (trimmedInput === '') return { ok: false, errorCode: 'empty' };
  if (trimmedInput.length > MAX_INPUT_LENGTH) return { ok: false, errorCode: 'invalid' };

  const typedScheme = HTTP_SCHEME_PATTERN.exec(trimmedInput)?.[1];
  const address = trimmedInput.replace(HTTP_SCHEME_PATTERN, '');
  if (ANY_SCHEME_PATTERN.test(address)) {
    return { ok: false, errorCode: typedScheme ? 'invalid' : 'unsupported_scheme' };
  }

  const url = parseUrl(typedScheme ?? inferScheme(address), address);
  if (url?.username || url?.password) return { ok: false, errorCode: 'has_credentials' };
  if (!url || !HOSTNAME_PATTERN.test(url.hostname)) return { ok: false, errorCode: 'invalid' };
  return { ok: true, baseUrl: url.origin };
}
