import * as z from 'zod/mini';

import type { Activity } from '../activity/activity';
import type { Shelf } from '../storage/shelf';
import type { SteadyClock } from '../time/steady-clock';
import { SECOND } from '../time/units';
import { createFeed, type Feed, type FeedControl, type FeedSpec } from './feed';

const PULLS_APART_MS = 5 * SECOND;

/** Makes the feeds, and tells them all of what happens around them. */
export interface RefreshEngine {
  readonly feed: <Data>(spec: FeedSpec<Data>) => Feed<Data>;
  /** The rider asked for a refresh of the screen that they are on. */
  readonly pull: () => void;
  /** A loss is tested at once, so that the rider is told at once. */
  readonly networkChanged: (change: { readonly isLost: boolean }) => void;
  readonly rateChanged: () => void;
}

interface Options {
  readonly clock: SteadyClock;
  readonly shelf: Shelf;
  readonly activity: Activity;
  readonly rateMs: () => number;
  readonly cancelCalls: () => void;
}

export function createRefreshEngine({
  activity,
  cancelCalls,
  ...shared
}: Options): RefreshEngine {
  const { clock, shelf } = shared;
  const { isRunning } = activity;
  const feeds: FeedControl[] = [];
  let pulledAt = -Infinity;

  const lastRun = shelf({ name: 'last-run', kind: 'cache', schema: z.int() });
  const isClockAhead = lastRun
    .read()
    .then(({ value = 0 }) => Date.now() >= value);
  const trustsStoredTimes = (): Promise<boolean> => isClockAhead;

  activity.store.subscribe(() => {
    if (isRunning()) return feeds.forEach((feed) => feed.retryFailed());
    cancelCalls();
    feeds.forEach((feed) => feed.review());
    lastRun.write(clock.now());
  });

  return {
    feed(spec) {
      const feed = createFeed(spec, {
        ...shared,
        isRunning,
        trustsStoredTimes,
      });
      feeds.push(feed);
      return feed;
    },
    pull() {
      if (clock.now() - pulledAt < PULLS_APART_MS) return;
      pulledAt = clock.now();
      feeds.forEach((feed) =>
        feed.refreshNow({ evenLive: true, evenGone: true })
      );
    },
    networkChanged({ isLost }) {
      // A call begun on the old network would only wait for its time-out.
      cancelCalls();
      feeds.forEach((feed) =>
        feed.refreshNow({ evenLive: isLost, evenGone: false })
      );
    },
    rateChanged: () => feeds.forEach((feed) => feed.review()),
  };
}
