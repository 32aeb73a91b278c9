import isEqual from 'fast-deep-equal';
import type { Result, ResultAsync } from 'neverthrow';
import * as z from 'zod/mini';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Failure } from '../failure';
import { listOf } from '../good-rows';
import { LONGEST_WAIT_MS } from '../http/back-off';
import type { Shelf } from '../storage/shelf';
import type { SteadyClock } from '../time/steady-clock';
import { MINUTE, SECOND } from '../time/units';
import { type Ask, createPoller, type Watch } from './poller';
import { type Freshness, freshnessOf, type Reading } from './reading';
import type { Attempt } from './schedule';

/** The key of a feed that has only one. */
export const WHOLE = 'all';

const GRACE_MS = 15 * SECOND;
/** How long a reading that nobody wants outlasts its interval. */
const LINGER_MS = 5 * MINUTE;

export interface FeedSpec<Data> {
  readonly name: string;
  readonly schema: z.ZodMiniType<Data>;
  readonly load: (ask: Ask, previous?: Data) => ResultAsync<Data, Failure>;
  /** By default, the rider's update rate. */
  readonly intervalMs?: number;
  readonly together?: boolean;
  /** Which keys are kept for good. By default, all. */
  readonly keeps?: (key: string) => boolean;
}

/** Data that is fetched while it is watched, and stored between launches. */
export interface Feed<Data> {
  readonly store: StoreApi<ReadonlyMap<string, Reading<Data>>>;
  /** Reads the stored snapshots. The first watch does so too. */
  readonly restore: () => Promise<void>;
  readonly watch: (watch: Watch) => () => void;
  readonly data: (key?: string) => Data | undefined;
  readonly freshness: (key: string) => Freshness;
  readonly ageMs: (key: string) => number;
  readonly clear: () => void;
}

/** What the engine does to every feed. */
export interface FeedControl {
  readonly review: () => void;
  readonly refreshNow: (options: {
    readonly evenLive: boolean;
    readonly evenGone: boolean;
  }) => void;
  readonly retryFailed: () => void;
}

export interface FeedSurroundings {
  readonly clock: SteadyClock;
  readonly shelf: Shelf;
  readonly isRunning: () => boolean;
  readonly rateMs: () => number;
  /** False when the clock was set back since the last run. */
  readonly trustsStoredTimes: () => Promise<boolean>;
}

export function createFeed<Data>(
  spec: FeedSpec<Data>,
  { clock, shelf, isRunning, rateMs, trustsStoredTimes }: FeedSurroundings
): Feed<Data> & FeedControl {
  const store: Feed<Data>['store'] = createStore(
    (): ReadonlyMap<string, Reading<Data>> => new Map()
  );
  const slot = shelf({
    name: spec.name,
    kind: 'cache',
    schema: listOf(z.tuple([z.string(), z.int(), spec.schema])),
  });
  const attempts = new Map<string, Attempt>();
  let restoring: Promise<void> | undefined;
  let isRestored = false;

  const intervalMs = (): number => spec.intervalMs ?? rateMs();
  /** A table changes rarely: no pull renews it, and it retries at the rate. */
  const isTable = (): boolean => intervalMs() > LONGEST_WAIT_MS;
  const reading = (key: string): Reading<Data> =>
    store.getState().get(key) ?? {};
  const data = (key = WHOLE): Data | undefined => reading(key).snapshot?.data;
  const isGone = (key: string): boolean =>
    reading(key).failure?.kind === 'gone';

  const poller = createPoller({
    clock,
    attempts,
    together: spec.together ?? false,
    canRun: () => isRestored && isRunning(),
    pace: () => ({
      intervalMs: intervalMs(),
      retryMs: isTable() ? rateMs() : intervalMs(),
    }),
    load: (ask) => spec.load(ask, data(ask.key)),
    onResult: record,
  });

  function readingAfter(
    key: string,
    result: Result<Data, Failure>
  ): Reading<Data> {
    if (result.isErr()) {
      return { ...reading(key), failure: result.error, hasFailed: true };
    }
    // An unchanged reply keeps its identity, so that no row is redrawn.
    const old = data(key);
    const isSame = old !== undefined && isEqual(old, result.value);
    return {
      snapshot: {
        data: isSame ? old : result.value,
        fetchedAt: Date.now(),
        steadyAt: clock.now(),
      },
    };
  }

  function record(key: string, result: Result<Data, Failure>): void {
    const next = new Map(store.getState()).set(key, readingAfter(key, result));
    const expired = clock.now() - intervalMs() - LINGER_MS;
    for (const [each, { startedAt }] of attempts) {
      const isWanted = (spec.keeps?.(each) ?? true) || poller.isWatched(each);
      if (isWanted || startedAt > expired) continue;
      next.delete(each);
      attempts.delete(each);
    }
    store.setState(next, true);
    if (result.isErr()) return;
    slot.write(
      [...next].flatMap(([each, { snapshot }]): [string, number, Data][] =>
        snapshot ? [[each, snapshot.fetchedAt, snapshot.data]] : []
      )
    );
  }

  async function readStored(): Promise<void> {
    const [{ value = [] }, isTrusted] = await Promise.all([
      slot.read(),
      trustsStoredTimes(),
    ]);
    const restored = new Map<string, Reading<Data>>();
    for (const [key, fetchedAt, stored] of value) {
      const age = Date.now() - fetchedAt;
      const steadyAt = isTrusted && age >= 0 ? clock.now() - age : -Infinity;
      restored.set(key, { snapshot: { data: stored, fetchedAt, steadyAt } });
      // A launch knows nothing of the network, so it asks for times at once.
      attempts.set(key, {
        startedAt: isTable() ? steadyAt : -Infinity,
        strikes: 0,
      });
    }
    store.setState(restored, true);
    isRestored = true;
    poller.review();
  }
  const restore = (): Promise<void> => (restoring ??= readStored());

  /** An earlier visit's failure says nothing about the network now. */
  function dropFailures(choose: (key: string) => boolean): void {
    for (const [key, { failure, ...rest }] of store.getState()) {
      if (!failure || isGone(key) || !choose(key)) continue;
      store.setState((all) => new Map(all).set(key, rest), true);
    }
  }

  return {
    store,
    restore,
    data,
    review: poller.review,
    ageMs: (key) =>
      clock.now() - (reading(key).snapshot?.steadyAt ?? -Infinity),
    // Nothing is live in the background, so neither is the first frame back.
    freshness: (key) =>
      freshnessOf(
        reading(key),
        isRunning() ? clock.now() - intervalMs() - GRACE_MS : Infinity
      ),
    watch(watch) {
      void restore();
      const longAgo = clock.now() - LONGEST_WAIT_MS - GRACE_MS;
      dropFailures((key) => (attempts.get(key)?.startedAt ?? 0) < longAgo);
      return poller.watch(watch);
    },
    refreshNow: ({ evenLive, evenGone }) =>
      poller.hurry((key) =>
        isGone(key)
          ? evenGone
          : (evenLive && !isTable() && poller.isWatched(key)) ||
            reading(key).hasFailed === true
      ),
    retryFailed() {
      dropFailures(() => true);
      poller.hurry((key) => reading(key).hasFailed === true);
    },
    clear() {
      void restore().then(() => {
        attempts.clear();
        store.setState(new Map(), true);
        slot.write([]);
      });
    },
  };
}
