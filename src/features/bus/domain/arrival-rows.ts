import type { BusPrediction } from '@/transit/domain/models';

const LATER_BUSES = 2;

/** One route in one direction: its next bus and the two after it. */
export interface ArrivalRow {
  readonly routeId: string;
  readonly directionText: string;
  readonly next: number;
  readonly later: readonly number[];
}

export function arrivalRows(
  soonestFirst: readonly BusPrediction[],
  hiddenRoutes: readonly string[] = []
): ArrivalRow[] {
  const rows = new Map<string, ArrivalRow & { later: number[] }>();

  for (const { routeId, directionText, minutes } of soonestFirst) {
    if (hiddenRoutes.includes(routeId)) continue;
    const key = `${routeId} ${directionText}`;
    const row = rows.get(key);
    if (!row)
      rows.set(key, { routeId, directionText, next: minutes, later: [] });
    else if (row.later.length < LATER_BUSES) row.later.push(minutes);
  }
  return [...rows.values()];
}

export interface Direction {
  readonly heading: string | undefined;
  readonly destination: string;
}

/** "East to Southern Av" in its two parts. */
export function splitDirection(directionText: string): Direction {
  const [, heading, destination = directionText] =
    /^([\w-]+) to (.+)$/i.exec(directionText) ?? [];
  return { heading, destination };
}
