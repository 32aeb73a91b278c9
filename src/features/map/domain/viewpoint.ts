import { metresBetween, type Point } from '@/core/location/geo';

export interface Viewpoint {
  readonly centre: Point;
  /** Metres to one point of the screen. */
  readonly scale: number;
}

export const SCALE = {
  station: 1,
  stop: 1.6,
  opening: 2.3,
  /** Beyond this, pins would lie in a heap. */
  farthestPins: 4.5,
  /** Beyond this, even one pin a station is too many, and they become dots. */
  stationDots: 12,
} as const;

export function middleOf(points: readonly Point[]): Point | undefined {
  const middle = (values: number[]): number =>
    (Math.min(...values) + Math.max(...values)) / 2;
  if (points.length === 0) return undefined;
  return {
    lat: middle(points.map(({ lat }) => lat)),
    lon: middle(points.map(({ lon }) => lon)),
  };
}

/** True when the two differ by no more than a map's own rounding. */
export function isSameView(a: Viewpoint, b: Viewpoint): boolean {
  return (
    metresBetween(a.centre, b.centre) < a.scale * 4 &&
    Math.abs(a.scale / b.scale - 1) < 0.1
  );
}
