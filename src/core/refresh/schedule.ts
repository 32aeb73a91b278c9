import type { Failure } from '../failure';
import { backOffMs } from '../http/back-off';

/** The last finished fetch of one key. */
export interface Attempt {
  readonly startedAt: number;
  readonly failure?: Failure;
  /** Errors and bad replies since the last success. */
  readonly strikes: number;
}

export function strikesAfter(before: number, failure?: Failure): number {
  if (!failure) return 0;
  return ['offline', 'held'].includes(failure.kind) ? before : before + 1;
}

export function nextDueAt(
  { startedAt, failure, strikes }: Attempt,
  pace: { readonly intervalMs: number; readonly retryMs: number }
): number {
  const backedOff = startedAt + backOffMs(pace.retryMs, strikes);
  switch (failure?.kind) {
    case undefined:
      return startedAt + pace.intervalMs;
    case 'offline':
      return startedAt + pace.retryMs;
    case 'gone':
      return Infinity;
    case 'held':
      return failure.retryAt;
    case 'refused':
      // A short Retry-After, sent again and again, must not speed calls up.
      return Math.max(failure.retryAt, strikes > 1 ? backedOff : 0);
    default:
      return backedOff;
  }
}
