export interface Point {
  readonly lat: number;
  readonly lon: number;
}

/** Metres east and north of some origin. */
export interface Offset {
  readonly east: number;
  readonly north: number;
}

const EARTH_RADIUS_M = 6_371_000;
const RADIAN = Math.PI / 180;
const METRES_A_DEGREE = EARTH_RADIUS_M * RADIAN;
const COMPASS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;

/** The haversine distance. */
export function metresBetween(a: Point, b: Point): number {
  const half =
    Math.sin(((b.lat - a.lat) * RADIAN) / 2) ** 2 +
    Math.cos(a.lat * RADIAN) *
      Math.cos(b.lat * RADIAN) *
      Math.sin(((b.lon - a.lon) * RADIAN) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(half)));
}

/** Flat-earth arithmetic, good across a city. */
export function offsetFrom(origin: Point, to: Point): Offset {
  return {
    east:
      (to.lon - origin.lon) * METRES_A_DEGREE * Math.cos(origin.lat * RADIAN),
    north: (to.lat - origin.lat) * METRES_A_DEGREE,
  };
}

export function movedBy(origin: Point, { east, north }: Offset): Point {
  return {
    lat: origin.lat + north / METRES_A_DEGREE,
    lon: origin.lon + east / METRES_A_DEGREE / Math.cos(origin.lat * RADIAN),
  };
}

export function compassPoint(from: Point, to: Point): string {
  const { east, north } = offsetFrom(from, to);
  const eighth = Math.round(Math.atan2(east, north) / (Math.PI / 4));
  return COMPASS.at(eighth) ?? COMPASS[0];
}

export function nearestFirst<Place extends Point>(
  places: readonly Place[],
  origin: Point,
  withinMetres = Infinity
): Place[] {
  const latReach = withinMetres / METRES_A_DEGREE;
  return places
    .filter((place) => Math.abs(place.lat - origin.lat) <= latReach)
    .map((place) => ({ place, metres: metresBetween(origin, place) }))
    .filter(({ metres }) => metres <= withinMetres)
    .sort((a, b) => a.metres - b.metres)
    .map(({ place }) => place);
}
