import { err, ok, type Result } from 'neverthrow';

import type { Failure } from '../failure';
import { SECOND } from '../time/units';

const TIME_OUT_MS = 10 * SECOND;
const LARGEST_REPLY = 20_000_000;

export interface HttpReply {
  readonly status: number;
  readonly retryAfter: string | null;
  readonly body: string;
}

/** One GET, ended by its controller or by the time-out. */
export async function exchange(
  url: string,
  headers: Readonly<Record<string, string>>,
  controller: AbortController
): Promise<Result<HttpReply, Failure>> {
  const { signal } = controller;

  async function read(): Promise<Result<HttpReply, Failure>> {
    // Following a redirect would hand the key to whichever host it names.
    const response = await fetch(url, {
      headers,
      signal,
      credentials: 'omit',
      redirect: 'manual',
    });
    if (Number(response.headers.get('content-length')) > LARGEST_REPLY) {
      return err({ kind: 'badReply' });
    }
    const body = await response.text().catch(() => '');
    if (body.length > LARGEST_REPLY) return err({ kind: 'badReply' });
    const retryAfter = response.headers.get('retry-after');
    return ok({ status: response.status, retryAfter, body });
  }

  const timer = setTimeout(() => controller.abort(), TIME_OUT_MS);
  const result = await new Promise<Result<HttpReply, Failure>>((resolve) => {
    const giveUp = (): void => resolve(err({ kind: 'offline' }));
    signal.addEventListener('abort', giveUp);
    read().then(resolve, giveUp);
  });
  clearTimeout(timer);
  if (result.isErr()) controller.abort();
  return result;
}
