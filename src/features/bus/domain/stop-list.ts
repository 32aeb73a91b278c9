import isEqual from 'fast-deep-equal';

import { metresBetween, type Point } from '@/core/location/geo';
import type { BusStop } from '@/transit/domain/models';
import { HALF_MILE_M, isInServiceArea } from '@/transit/domain/service-area';

/** The 2025 redesign, the largest cut on record, kept four stops in five. */
const LEAST_SHARE_KEPT = 0.6;
const AREA_STEP_DEG = 0.005;

export function isPlausibleList(
  fresh: readonly BusStop[],
  old: readonly BusStop[] = []
): boolean {
  return fresh.length > old.length * LEAST_SHARE_KEPT;
}

const byId = (stops: readonly BusStop[]): Map<string, BusStop> =>
  new Map(stops.map((stop) => [stop.stopId, stop]));

/** The stops of an area's reply that the list lacks, or has differently. */
export function newsIn(
  reply: readonly BusStop[],
  list: readonly BusStop[]
): BusStop[] {
  const news = byId(reply);
  for (const stop of list) {
    if (isEqual(news.get(stop.stopId), stop)) news.delete(stop.stopId);
  }
  return [...news.values()];
}

/** One row for each stop, the last given winning. */
export function uniqueStops(stops: readonly BusStop[]): BusStop[] {
  return [...byId(stops).values()];
}

/**
 * The rounded area to ask the agency about. There is none near anywhere that
 * the rider has been, since the call would give that place away.
 */
export function areaToFetch(
  centre: Point,
  riderPlaces: readonly Point[]
): string | undefined {
  if (!isInServiceArea(centre)) return undefined;
  if (riderPlaces.some((at) => metresBetween(centre, at) <= HALF_MILE_M)) {
    return undefined;
  }
  return [centre.lat, centre.lon]
    .map((deg) => (Math.round(deg / AREA_STEP_DEG) * AREA_STEP_DEG).toFixed(3))
    .join();
}

export function centreOfArea(area: string): Point {
  const [lat, lon] = area.split(',');
  return { lat: Number(lat), lon: Number(lon) };
}
