import type { Result, ResultAsync } from 'neverthrow';

import type { Failure } from '../failure';
import type { SteadyClock } from '../time/steady-clock';
import { type Attempt, nextDueAt, strikesAfter } from './schedule';

export interface Watch {
  readonly onScreen: readonly string[];
  /** Wanted too, but after what is on screen. */
  readonly offScreen?: readonly string[];
}

export interface Ask {
  readonly key: string;
  /** Every key that is being fetched at this moment. */
  readonly batch: readonly string[];
  readonly onScreen: boolean;
}

/** Decides when the watched keys of one feed are fetched. */
export interface Poller {
  readonly watch: (watch: Watch) => () => void;
  readonly isWatched: (key: string) => boolean;
  /** Fetches what is due and sets the timer for the rest. */
  readonly review: () => void;
  /** Makes the chosen keys due now, whatever their back-off. */
  readonly hurry: (choose: (key: string) => boolean) => void;
}

interface Options<Data> {
  readonly clock: SteadyClock;
  readonly canRun: () => boolean;
  readonly pace: () => Parameters<typeof nextDueAt>[1];
  /** Fetch every watched key when any is due, for keys that share a call. */
  readonly together: boolean;
  readonly attempts: Map<string, Attempt>;
  readonly load: (ask: Ask) => ResultAsync<Data, Failure>;
  readonly onResult: (key: string, result: Result<Data, Failure>) => void;
}

export function createPoller<Data>(options: Options<Data>): Poller {
  const { clock, attempts } = options;
  const watches = new Set<Watch>();
  const hurried = new Set<string>();
  // With one fetch of a key at a time, no reply can overtake a newer one.
  const inFlight = new Set<string>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  const onScreen = (): string[] => [...watches].flatMap((w) => w.onScreen);
  const watched = (): string[] => [
    ...new Set([
      ...onScreen(),
      ...[...watches].flatMap((watch) => watch.offScreen ?? []),
    ]),
  ];
  const idle = (): string[] => watched().filter((key) => !inFlight.has(key));

  function dueAt(key: string): number {
    const attempt = attempts.get(key);
    return attempt && !hurried.has(key)
      ? nextDueAt(attempt, options.pace())
      : -Infinity;
  }

  async function fetchKey(ask: Ask, startedAt: number): Promise<void> {
    const { key } = ask;
    inFlight.add(key);
    const before = attempts.get(key);
    // What is gone stays gone until a reply says otherwise.
    const result = await options
      .load(ask)
      .mapErr((failure) =>
        before?.failure?.kind === 'gone' && failure.kind !== 'cancelled'
          ? before.failure
          : failure
      );
    inFlight.delete(key);
    const failure = result.isErr() ? result.error : undefined;
    if (failure?.kind !== 'cancelled') {
      const strikes = strikesAfter(before?.strikes ?? 0, failure);
      hurried.delete(key);
      attempts.set(key, { startedAt, failure, strikes });
      options.onResult(key, result);
    }
    // Keys that shared the call must all be free before any is asked again.
    await Promise.resolve();
    review();
  }

  function review(): void {
    clearTimeout(timer);
    if (!options.canRun()) return;
    const now = clock.now();
    const due = idle().filter((key) => dueAt(key) <= now);
    const batch = options.together && due.length > 0 ? idle() : due;
    for (const key of batch) {
      void fetchKey({ key, batch, onScreen: onScreen().includes(key) }, now);
    }
    const next = Math.min(...idle().map(dueAt));
    if (next < Infinity) timer = setTimeout(review, next - now);
  }

  /** A screen that has just come into view is drawn before it makes calls. */
  function reviewSoon(): void {
    clearTimeout(timer);
    timer = setTimeout(review);
  }

  return {
    review,
    isWatched: (key) => watched().includes(key),
    watch(watch) {
      watches.add(watch);
      reviewSoon();
      return () => {
        watches.delete(watch);
        reviewSoon();
      };
    },
    hurry(choose) {
      [...attempts.keys()].filter(choose).forEach((key) => hurried.add(key));
      review();
    },
  };
}
