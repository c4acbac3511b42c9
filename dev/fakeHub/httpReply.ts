import { STATUS_CODES } from 'node:http';

export interface HttpRequest {
  method: string;
  path: string;
  /** The parsed JSON body; undefined when it is absent or malformed. */
  body: unknown;
}

export interface HttpReply {
  statusCode: number;
  headers: Record<string, string>;
  body: string;
}

export function createJsonReply(value: unknown, statusCode = 200): HttpReply {
  return {
    statusCode,
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(value),
  };
}

/** Returns Home Assistant's plain-text error, such as "404: Not Found". */
export function createErrorReply(statusCode: number): HttpReply {
  return {
    statusCode,
    headers: { 'Content-Type': 'text/plain' },
    body: `${statusCode}: ${STATUS_CODES[statusCode]}`,
  };
}
