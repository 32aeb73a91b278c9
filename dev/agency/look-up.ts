import { isPlatform } from './demo/stations';
import { nearestFirst, type Point } from './geo';
import type { LoggedRequest } from './stand-in';
import { type Endpoint, ENVELOPES, type Feed } from './wire';

function inCircle(
  places: readonly Point[],
  { Lat, Lon, Radius }: LoggedRequest['query']
): readonly Point[] | undefined {
  const parts = [Lat, Lon, Radius];
  if (parts.every((part) => !part)) return places;
  if (parts.some((part) => !part || Number.isNaN(Number(part))))
    return undefined;
  const centre = { Lat: Number(Lat), Lon: Number(Lon) };
  return nearestFirst(places, centre, Number(Radius));
}

function rowsFor(
  feed: Feed,
  endpoint: Exclude<Endpoint, 'busPredictions'>,
  { query, codes, at }: LoggedRequest
): readonly unknown[] | undefined {
  const { Route, StationCode, LineCode } = query;
  switch (endpoint) {
    case 'railPredictions':
      if (codes.join().toLowerCase() === 'all') return feed.railPredictions(at);
      if (codes.length === 0 || !codes.every(isPlatform)) return undefined;
      return feed
        .railPredictions(at)
        .filter((row) => codes.includes(row.LocationCode));
    case 'busStops':
    case 'entrances':
      return inCircle(feed[endpoint](), query);
    case 'railIncidents':
      return feed.railIncidents(at);
    case 'busIncidents':
      return feed
        .busIncidents(at)
        .filter((row) => !Route || row.RoutesAffected.includes(Route));
    case 'outages':
      if (StationCode && !isPlatform(StationCode)) return undefined;
      return feed
        .outages(at)
        .filter((row) => !StationCode || row.StationCode === StationCode);
    case 'stations':
      return feed
        .stations()
        .filter(
          (row) =>
            !LineCode ||
            [1, 2, 3, 4].some((slot) => row[`LineCode${slot}`] === LineCode)
        );
  }
}

/** The body that a call asks for, or undefined when its parameters are bad. */
export function lookUp(
  feed: Feed,
  endpoint: Endpoint,
  request: LoggedRequest
): object | undefined {
  if (endpoint === 'busPredictions') {
    return feed.busPredictions(request.query.StopID ?? '', request.at);
  }
  const rows = rowsFor(feed, endpoint, request);
  return rows && { [ENVELOPES[endpoint]]: rows };
}
