import type { ServerResponse } from 'node:http';

import type { HubFault } from './fakeHubSettings';
import { createErrorReply, type HttpReply } from './httpReply';

const SLOW_REPLY_DELAY_MS = 6_000;
const TRICKLE_INTERVAL_MS = 100;

/** The faults that answer every request themselves, before it reaches the hub. */
export const FAULT_REPLIES: Partial<Record<HubFault, HttpReply>> = {
  unauthorized: createErrorReply(401),
  untrusted_proxy: createErrorReply(400),
  banned: createErrorReply(403),
  not_found: createErrorReply(404),
  bad_gateway: createErrorReply(502),
  redirect: { statusCode: 302, headers: { Location: '/login' }, body: '' },
  login_page: {
    statusCode: 200,
    headers: { 'Content-Type': 'text/html' },
    body: '<!doctype html><title>Sign in</title><form method="post"></form>',
  },
};

export function writeReply(response: ServerResponse, reply: HttpReply): void {
  response.writeHead(reply.statusCode, reply.headers).end(reply.body);
}

export function writeSlowReply(response: ServerResponse, reply: HttpReply): void {
  const timerId = setTimeout(() => writeReply(response, reply), SLOW_REPLY_DELAY_MS);
  response.on('close', () => clearTimeout(timerId));
}

/** Leading whitespace keeps the socket active, so an idle timeout alone never ends the request. */
export function writeTricklingReply(response: ServerResponse, reply: HttpReply): void {
  response.writeHead(reply.statusCode, reply.headers);
  const intervalId = setInterval(() => response.write(' '), TRICKLE_INTERVAL_MS);
  const timerId = setTimeout(() => {
    clearInterval(intervalId);
    response.end(reply.body);
  }, SLOW_REPLY_DELAY_MS);
  response.on('close', () => {
    clearInterval(intervalId);
    clearTimeout(timerId);
  });
}
