import axios, { type AxiosResponse } from 'axios';
import { z } from 'zod/v3';

import {
  HUB_TIMEOUT_MS,
  type HubCredentials,
  type HubErrorCode,
  type HubRequestOptions,
  type HubResult,
} from '../../core/hub/hubClient';
import { parseJson } from '../../core/text/parseJson';

const MAX_DETAIL_LENGTH = 200;

const errorBodySchema = z.object({ message: z.string() });

interface HubRequest extends HubRequestOptions {
  method: 'GET' | 'POST';
  path: string;
  body?: object;
}

function getErrorCode(statusCode: number): HubErrorCode {
  if (statusCode >= 300 && statusCode < 400) return 'redirected';
  if (statusCode === 400) return 'bad_request';
  if (statusCode === 401) return 'unauthorized';
  if (statusCode === 403) return 'forbidden';
  if (statusCode === 404) return 'not_found';
  // A proxy reports a hub that is down as 502 to 504; Cloudflare uses 520 to 530.
  if (statusCode >= 502) return 'bad_gateway';
  return statusCode >= 500 ? 'server_error' : 'unexpected_response';
}

/** Resolves to null on a network error or a timeout. */
async function fetchResponse(
  { baseUrl, token }: HubCredentials,
  { method, path, body, timeoutMs = HUB_TIMEOUT_MS }: HubRequest,
): Promise<AxiosResponse<string> | null> {
  if (timeoutMs <= 0) return null;

  // The abort timer also ends a body that trickles in. The axios timeout is native on Android, so
  // it still applies while JavaScript timers are paused.
  const abortController = new AbortController();
  const timerId = setTimeout(() => abortController.abort(), timeoutMs);
  try {
    return await axios.request<string>({
      method,
      url: baseUrl + path,
      data: body,
      headers: { Authorization: `Bearer ${token}` },
      responseType: 'text',
      signal: abortController.signal,
      timeout: Math.ceil(timeoutMs),
      // On Android, modules/http-client disables redirects.
      maxRedirects: 0,
      proxy: false,
      // React Native's default, true, loads the WebView cookie store, which Wear OS lacks.
      withCredentials: false,
      validateStatus: null,
    });
  } catch {
    // The error is discarded because its request configuration contains the token.
    return null;
  } finally {
    clearTimeout(timerId);
  }
}

/** Sends request once. body is undefined when a successful response is not JSON. */
export async function sendHubRequest(
  credentials: HubCredentials,
  request: HubRequest,
): Promise<HubResult<{ body: unknown }>> {
  const response = await fetchResponse(credentials, request);
  if (!response?.status) return { ok: false, errorCode: 'unreachable' };

  const body = parseJson(response.data);
  if (response.status === 200) return { ok: true, body };

  const detail = errorBodySchema
    .safeParse(body)
    .data?.message.replaceAll(credentials.token, '…')
    .slice(0, MAX_DETAIL_LENGTH);
  return { ok: false, errorCode: getErrorCode(response.status), detail };
}
