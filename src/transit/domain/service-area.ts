import type { Point } from '@/core/location/geo';
import type { Whereabouts } from '@/core/location/locator';

export const HALF_MILE_M = 805;
export const DOWNTOWN: Point = { lat: 38.8977, lon: -77.0365 };

/** A box some miles wider than the farthest stops and stations. */
export function isInServiceArea({ lat, lon }: Point): boolean {
  return lat > 38.6 && lat < 39.25 && lon > -77.6 && lon < -76.62;
}

/** The rider's position, if it is known and of use here. */
export function riderInArea(whereabouts: Whereabouts): Point | undefined {
  return whereabouts.status === 'found' && isInServiceArea(whereabouts.point)
    ? whereabouts.point
    : undefined;
}
