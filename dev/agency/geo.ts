export interface Point {
  readonly Lat: number;
  readonly Lon: number;
}

const EARTH_RADIUS_METRES = 6_371_000;
const RADIANS = Math.PI / 180;

export function metresBetween(a: Point, b: Point): number {
  const haversine =
    Math.sin(((b.Lat - a.Lat) * RADIANS) / 2) ** 2 +
    Math.cos(a.Lat * RADIANS) *
      Math.cos(b.Lat * RADIANS) *
      Math.sin(((b.Lon - a.Lon) * RADIANS) / 2) ** 2;
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.sqrt(haversine));
}

export function nearestFirst<Place extends Point>(
  places: readonly Place[],
  centre: Point,
  radius = Infinity
): Place[] {
  return places
    .map((place) => ({ place, metres: metresBetween(centre, place) }))
    .filter(({ metres }) => metres <= radius)
    .sort((a, b) => a.metres - b.metres)
    .map(({ place }) => place);
}
