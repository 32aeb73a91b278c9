import { type Failure, type Trouble, troubleOf } from '../failure';

export interface Snapshot<Data> {
  readonly data: Data;
  /** Wall time, to show and to store. */
  readonly fetchedAt: number;
  /** The same moment on the steady clock, or -Infinity if it is unknown. */
  readonly steadyAt: number;
}

/** What is known of one key of a feed. */
export interface Reading<Data> {
  readonly snapshot?: Snapshot<Data>;
  /** Why the last fetch failed, while that is still news. */
  readonly failure?: Failure;
  /** Set from a failed fetch until the next good one. */
  readonly hasFailed?: boolean;
}

export type Freshness = 'live' | 'updating' | 'gone' | Trouble;

export function freshnessOf(
  { snapshot, failure, hasFailed }: Reading<unknown>,
  liveSince: number
): Freshness {
  if (failure) return failure.kind === 'gone' ? 'gone' : troubleOf(failure);
  const isLive = snapshot && !hasFailed && snapshot.steadyAt >= liveSince;
  return isLive ? 'live' : 'updating';
}

/** The state of a whole screen. `partial` is a failure among good cards. */
export type Summary = Freshness | 'partial';

export function isTrouble(state: Summary): state is Trouble {
  return state === 'offline' || state === 'unavailable';
}

export function summarise(cards: readonly Freshness[]): Summary {
  const worstFirst = ['offline', 'unavailable', 'updating', 'live'] as const;
  const worst = worstFirst.find((state) => cards.includes(state)) ?? 'gone';
  return isTrouble(worst) && cards.includes('live') ? 'partial' : worst;
}
