import { err, fromThrowable, type Result, ResultAsync } from 'neverthrow';
import PQueue from 'p-queue';

import type { Failure } from '../failure';
import type { SteadyClock } from '../time/steady-clock';
import { SECOND } from '../time/units';
import { backOffMs, LONGEST_WAIT_MS } from './back-off';
import { exchange, type HttpReply } from './exchange';

const CALLS_A_SECOND = 4;
const REFUSALS = [401, 403, 429];

type Outcome = Result<unknown, Failure>;

interface Call {
  readonly outcome: Promise<Outcome>;
  readonly cancel: () => void;
}

/** The one queue that every call goes through. */
export interface PacedClient {
  /** Askers of one path share a call, so a path must have one reader. */
  readonly get: <Data>(
    path: string,
    read: (json: unknown) => Result<Data, Failure>,
    options?: { readonly onScreen: boolean }
  ) => ResultAsync<Data, Failure>;
  readonly cancelAll: () => void;
}

interface Options {
  readonly baseUrl: string;
  readonly headers: Readonly<Record<string, string>>;
  readonly clock: SteadyClock;
  readonly rateMs: () => number;
}

const parseJson = fromThrowable(
  (body: string): unknown => JSON.parse(body),
  (): Failure => ({ kind: 'badReply' })
);

const newQueue = (): PQueue =>
  new PQueue({ intervalCap: CALLS_A_SECOND, interval: SECOND, strict: true });

export function createPacedClient({
  baseUrl,
  headers,
  clock,
  rateMs,
}: Options): PacedClient {
  const calls = new Map<string, Call>();
  let queue = newQueue();
  let queueSetBack = 0;
  let retryAt = 0;
  let refusals = 0;

  function hold({ retryAfter }: HttpReply): Failure {
    // Calls that were in the air together count as one refusal.
    if (clock.now() >= retryAt) refusals += 1;
    const wait = /^\d+$/.test(retryAfter ?? '')
      ? Math.min(LONGEST_WAIT_MS, Number(retryAfter) * SECOND)
      : backOffMs(rateMs(), refusals);
    retryAt = Math.max(retryAt, clock.now() + wait);
    return { kind: 'refused', retryAt };
  }

  function judge(reply: HttpReply): Outcome {
    const { status, body } = reply;
    if (REFUSALS.includes(status)) return err(hold(reply));
    refusals = 0;
    if (status === 400) return err({ kind: 'badRequest', body });
    return status === 200 ? parseJson(body) : err({ kind: 'serverError' });
  }

  function enqueue(
    path: string,
    read: (json: unknown) => Outcome,
    priority: number
  ): Call {
    // p-queue paces by the wall clock, and would sit out a clock set back.
    if (queueSetBack !== clock.setBackMs()) {
      queueSetBack = clock.setBackMs();
      cancelAll();
      queue = newQueue();
    }
    const controller = new AbortController();
    const send = async (): Promise<Outcome> =>
      clock.now() < retryAt
        ? err({ kind: 'held', retryAt })
        : (await exchange(baseUrl + path, headers, controller))
            .andThen(judge)
            .andThen(read);

    let settle: (outcome: Outcome) => void;
    const call: Call = {
      outcome: new Promise((resolve) => (settle = resolve)),
      cancel() {
        settle(err({ kind: 'cancelled' }));
        controller.abort();
      },
    };
    calls.set(path, call);
    void queue
      .add(send, { priority })
      .catch((): Outcome => err({ kind: 'badReply' }))
      .then((outcome) => {
        if (calls.get(path) === call) calls.delete(path);
        settle(outcome);
      });
    return call;
  }

  function cancelAll(): void {
    queue.clear();
    calls.forEach((call) => call.cancel());
    calls.clear();
  }

  return {
    cancelAll,
    get(path, read, { onScreen } = { onScreen: true }) {
      const call = calls.get(path) ?? enqueue(path, read, Number(onScreen));
      return new ResultAsync(call.outcome as Promise<ReturnType<typeof read>>);
    },
  };
}
