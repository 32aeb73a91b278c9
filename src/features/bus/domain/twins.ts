import * as z from 'zod/mini';

import { metresBetween, offsetFrom } from '@/core/location/geo';
import type { BusStop } from '@/transit/domain/models';

const SAME_PLACE_M = 400;

export const twinPlace = z.object({
  axis: z.enum(['north', 'east']),
  /** 0 for the northernmost or easternmost. */
  rank: z.int(),
  of: z.int(),
});
export type TwinPlace = Readonly<z.infer<typeof twinPlace>>;

const nameIndexes = new WeakMap<readonly BusStop[], Map<string, BusStop[]>>();

function namesakes({ name }: BusStop, stops: readonly BusStop[]): BusStop[] {
  let index = nameIndexes.get(stops);
  if (!index) {
    index = new Map();
    for (const stop of stops) {
      if (!index.get(stop.name)?.push(stop)) index.set(stop.name, [stop]);
    }
    nameIndexes.set(stops, index);
  }
  return index.get(name) ?? [];
}

/**
 * Where a stop lies among those that share its name. It says nothing of which
 * way the buses go: positions get that wrong at one stop in fifty.
 */
export function placeAmongTwins(
  stop: BusStop,
  stops: readonly BusStop[]
): TwinPlace | undefined {
  const others = namesakes(stop, stops)
    .filter(
      (other) =>
        other.stopId !== stop.stopId &&
        metresBetween(stop, other) <= SAME_PLACE_M
    )
    .map((other) => offsetFrom(stop, other));
  const spread = (axis: TwinPlace['axis']): number => {
    const along = [0, ...others.map((offset) => offset[axis])];
    return Math.max(...along) - Math.min(...along);
  };
  const axis = spread('north') >= spread('east') ? 'north' : 'east';
  if (spread(axis) === 0) return undefined;
  const rank = others.filter((offset) => offset[axis] > 0).length;
  return { axis, rank, of: others.length + 1 };
}
