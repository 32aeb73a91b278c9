import { MINUTE } from '@/core/time/units';

import type { TrainRow } from './board';

const USABLE_FOR_MS = 30 * MINUTE;

/** Whole minutes to count down by, or Infinity once a snapshot is too old. */
export function minutesElapsed(ageMs: number): number {
  return ageMs > USABLE_FOR_MS
    ? Infinity
    : Math.floor(Math.max(0, ageMs) / MINUTE);
}

/** A number while it is 1 or more, ARR for a minute, then gone. */
export function estimate(
  board: readonly TrainRow[],
  elapsed: number
): TrainRow[] {
  const left = board.flatMap((row): TrainRow[] => {
    if (row.minutes === null) return [row];
    const minutes = row.minutes - elapsed;
    if (minutes < 0) return [];
    return [
      { ...row, minutes, status: minutes === 0 ? 'arriving' : 'minutes' },
    ];
  });
  return left.some(({ minutes }) => minutes !== null) ? left : [];
}
