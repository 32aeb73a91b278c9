// Rebuilds the stand-in's bus tables: tsx scripts/demo-network.ts <data folder>
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { metresBetween, nearestFirst } from '../dev/agency/geo';
import type { StopRow } from '../dev/agency/wire';
import { writeTable } from './write-table';

interface PatternFacts {
  readonly route: string;
  readonly direction: keyof typeof COMPASS;
  readonly destination: string;
  readonly stopIds: readonly string[];
}
interface Call extends StopRow {
  readonly pattern: PatternFacts;
  readonly metres: number;
}

const OUT = 'dev/agency/demo';
const DOWNTOWN = { Lat: 38.8977, Lon: -77.0365 };
const DOWNTOWN_STOPS = 146;
const FOURTEENTH_AND_U = ['1001677', '1001691', '1001696', '1001702'];
const METRES_PER_SECOND = 3.3;
const SUBURBAN_HEADWAY_MINUTES = 24;
const COMPASS = { N: 'North', E: 'East', S: 'South', W: 'West' };
/** What the sign calls a last stop that is not a station's bus bay. */
const PLACES: Readonly<Record<string, string>> = {
  '1 St NW+National Rehabilitation Hos': 'Hospital Center',
  '6 St NW+Massachusetts Av NW': 'Mt Vernon Triangle',
  '9 St NW+Constitution Av NW': 'Archives',
  '9 St NW+F St NW': 'Gallery Place',
  '9 St NW+G St NW': 'Gallery Place',
  '10 St NW+Constitution Av NW': 'Federal Triangle',
  '10 St NW+Pennsylvania Av NW': 'Federal Triangle',
  '13 St NW+H St NW': 'Metro Center',
  '15 St+I St NW+K St NW': 'McPherson Square',
  '17 St NW+I St NW': 'Farragut Square',
  '19 St NW+Virginia Av NW': 'Potomac Park',
  '24 St NW+Calvert St NW': 'Woodley Park',
  'Chevy Chase Terminal+Connecticut Av': 'Chevy Chase',
  'D St SW+6 St SW': "L'Enfant Plaza",
  'D St SW+7 St SW': "L'Enfant Plaza",
  'E St NE+Columbus Cir': 'Union Station',
  'F St NW+12 St NW': 'Metro Center',
  'Fort Dr NW+Albemarle St NW': 'Tenleytown',
  'Ft Lincoln Dr NE+33 Pl NE': 'Fort Lincoln',
  'Glen Carlyn Dr+Vista Dr': 'Culmore',
  'H St NW+16 St NW': 'Lafayette Square',
  'Kennedy Ctr Rdwy+Kennedy Ctr': 'Kennedy Center',
  'Loughboro Rd NW+Sibley Hosp': 'Sibley Hospital',
  'M St SW+4 St SW': 'Waterfront',
  'Mt Vernon Hwy+Grist Mill Rd': 'Mt Vernon',
  'Pennsylvania Av NW+22 St NW': 'Washington Circle',
  'Virginia Av NW+E St NW': 'Potomac Park',
};

const folder = process.argv[2];
if (folder === undefined) {
  throw new Error('Name the folder that holds network/ and replies/.');
}
const read = (file: string): string => readFileSync(join(folder, file), 'utf8');

const allStops: readonly StopRow[] = JSON.parse(
  read('replies/bus-stops/2026-04-all.json')
).Stops;
const patterns: readonly PatternFacts[] = JSON.parse(
  read('network/bus-stop-order.json')
);
const headways = new Map(
  read('network/bus-headways.csv')
    .split('\n')
    .map((line) => line.split(','))
    .map(([, route, , , , , mean]) => [route, Math.round(Number(mean))])
);
const stopsById = new Map(allStops.map((stop) => [stop.StopID, stop]));
const stopsOf = (ids: readonly string[]): StopRow[] =>
  ids.flatMap((id) => stopsById.get(id) ?? []);
const demoStops = [
  ...nearestFirst(allStops, DOWNTOWN).slice(0, DOWNTOWN_STOPS),
  ...stopsOf(FOURTEENTH_AND_U),
];

function headsignOf({ direction, destination }: PatternFacts): string {
  const place = PLACES[destination] ?? /^(.+)\+Bay /.exec(destination)?.[1];
  if (place === undefined) throw new Error(`Add "${destination}" to PLACES.`);
  return `${COMPASS[direction]} to ${place}`;
}

/** A bus at its last stop is already signed for the way back. */
function callsOf(pattern: PatternFacts, back?: PatternFacts): Call[] {
  let metres = 0;
  return stopsOf([
    ...(back?.stopIds.slice(-1) ?? []),
    ...pattern.stopIds.slice(0, -1),
  ]).map((stop, index, stops) => {
    metres += metresBetween(stops[index - 1] ?? stop, stop);
    return { ...stop, pattern, metres };
  });
}

/** A stop that the stop order misses comes just after the nearest one in it. */
function callAt(stop: StopRow, calls: readonly Call[]): Call {
  const [nearest] = nearestFirst(calls, stop);
  if (nearest === undefined) throw new Error(`No bus calls at ${stop.StopID}.`);
  const metres = nearest.metres + metresBetween(nearest, stop);
  return { ...stop, pattern: nearest.pattern, metres };
}

function runsOf(route: string): unknown[] {
  const ways = patterns.filter((pattern) => pattern.route === route);
  const everyCall = ways.flatMap((way, index) => callsOf(way, ways[1 - index]));
  const demoCalls = demoStops
    .filter(({ Routes }) => Routes.includes(route))
    .map((stop) => callAt(stop, everyCall))
    .sort((a, b) => a.metres - b.metres);
  return ways
    .map((way) => ({
      route,
      direction: 'NE'.includes(way.direction) ? '0' : '1',
      headsign: headsignOf(way),
      headwayMinutes: headways.get(route) ?? SUBURBAN_HEADWAY_MINUTES,
      calls: demoCalls
        .filter(({ pattern }) => pattern === way)
        .map(({ StopID, metres }) => ({
          stop: StopID,
          seconds: Math.round(metres / METRES_PER_SECOND),
        })),
    }))
    .filter(({ calls }) => calls.length > 0);
}

writeTable(
  `${OUT}/bus-stops.json`,
  demoStops.map(({ StopID, Name, Lat, Lon, Routes }) => ({
    id: StopID,
    name: Name,
    lat: Lat,
    lon: Lon,
    routes: Routes,
  }))
);
writeTable(
  `${OUT}/bus-runs.json`,
  [...new Set(demoStops.flatMap(({ Routes }) => Routes))].sort().flatMap(runsOf)
);
