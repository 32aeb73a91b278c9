import type { IncomingMessage, ServerResponse } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';

import type { Answer } from './answer';
import type { Reply } from './stand-in';

const SHARED_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  // Browsers silently repeat a call that is dropped on a reused connection.
  Connection: 'close',
};
const ANSWER_HEADERS = {
  ...SHARED_HEADERS,
  'Access-Control-Expose-Headers': 'Retry-After',
  'Cache-Control': 'no-cache',
  'Content-Type': 'application/json; charset=utf-8',
};

export function allowPreflight(
  { headers }: IncomingMessage,
  response: ServerResponse
): void {
  response
    .writeHead(204, {
      ...SHARED_HEADERS,
      'Access-Control-Allow-Methods': 'GET',
      'Access-Control-Allow-Headers':
        headers['access-control-request-headers'] ?? 'api_key',
      'Access-Control-Max-Age': '86400',
    })
    .end();
}

/** Sends the answer when and how the reply says; false if it never goes out. */
export async function respond(
  response: ServerResponse,
  { status, body }: Answer,
  reply: Reply
): Promise<boolean> {
  if (reply.hang) return false;
  if (reply.after) await reply.after.catch(() => undefined);
  if (reply.delayMs) await sleep(reply.delayMs, undefined, { ref: false });
  if (reply.drop) response.destroy();
  if (response.destroyed) return false;

  const headers = {
    ...ANSWER_HEADERS,
    ...(status === 429 && { 'Retry-After': '1' }),
    ...reply.headers,
  };
  for (const [name, value] of Object.entries(headers)) {
    response.setHeader(name, value);
  }
  response.statusCode = status;
  response.end(body);
  return true;
}
