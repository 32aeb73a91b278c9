import type { Point } from '@/core/location/geo';

export const HALF_MILE_M = 805;
export const DOWNTOWN: Point = { lat: 38.8977, lon: -77.0365 };

/** A box some miles wider than the farthest stops and stations. */
export function isInServiceArea({ lat, lon }: Point): boolean {
  return lat > 38.6 && lat < 39.25 && lon > -77.6 && lon < -76.62;
}
