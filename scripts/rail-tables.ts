// Rebuilds the bundled rail tables: npm run make:tables -- <folder of facts>
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { tidyEntranceName } from '../src/transit/data/wmata/place-names';
import { writeTable } from './write-table';

interface Placed {
  readonly name: string;
  readonly lat: number;
  readonly lon: number;
}
interface PlatformFacts extends Placed {
  readonly code: string;
  readonly shortName: string;
  readonly lineCodes: readonly string[];
  readonly together: string | null;
}
interface EntranceFacts extends Placed {
  readonly description: string;
  readonly stationCodes: readonly string[];
  readonly isElevator: boolean;
}
interface PatternFacts {
  readonly line: string;
  readonly stations: readonly string[];
}

const OUT = 'src/transit/data/bundled';
const LINE_ORDER = ['RD', 'BL', 'OR', 'SV', 'GR', 'YL'];
const SIGN_NAMES: Readonly<Record<string, string>> = {
  C10: 'National Airport',
  E03: 'U Street',
  N10: 'Dulles Airport',
};
/** A name longer than this gives way to its short form on cards. */
const LONGEST_PLAIN_NAME = 17;

const folder = process.argv[2];
if (folder === undefined) {
  throw new Error(
    'Name the folder that holds stations.json, entrances.json and line-patterns.json.'
  );
}
const read = <Row>(file: string): Row[] =>
  JSON.parse(readFileSync(join(folder, file), 'utf8'));
const toMetre = (degrees: number): number => Number(degrees.toFixed(5));

const platforms = read<PlatformFacts>('stations.json');
const stations = platforms
  .filter(({ code, together }) => together === null || code < together)
  .map(({ code, together, name, shortName, lat, lon }) => ({
    code,
    together,
    name,
    shortName:
      SIGN_NAMES[code] ??
      (name.length > LONGEST_PLAIN_NAME
        ? shortName.replace(/\bAv\b/, 'Ave')
        : name),
    lineCodes: LINE_ORDER.filter((line) =>
      platforms.some(
        (platform) =>
          [code, together].includes(platform.code) &&
          platform.lineCodes.includes(line)
      )
    ),
    lat: toMetre(lat),
    lon: toMetre(lon),
  }));

/** The corner counts only where it is a corner of the streets in the name. */
function cornerOf({ name, description }: EntranceFacts): string | null {
  const [, corner, crossing = ''] =
    /((?:north|south)(?:east|west)) corner of ([^,(]{1,50})/.exec(
      description.toLowerCase()
    ) ?? [];
  const streets = name.toLowerCase().split(' & ');
  const named = streets.every((street) =>
    ` ${crossing}`.includes(` ${street.split(' ').slice(0, 2).join(' ')}`)
  );
  return corner !== undefined && streets.length === 2 && named ? corner : null;
}

writeTable(`${OUT}/stations.json`, stations);
writeTable(
  `${OUT}/entrances.json`,
  stations.flatMap(({ code, together }) =>
    read<EntranceFacts>('entrances.json')
      .filter(({ stationCodes }) =>
        stationCodes.some((each) => each === code || each === together)
      )
      .map((entrance) => ({
        station: code,
        name: tidyEntranceName(entrance.name),
        corner: cornerOf(entrance),
        isElevator: entrance.isElevator,
        lat: toMetre(entrance.lat),
        lon: toMetre(entrance.lon),
      }))
  )
);
writeTable(
  `${OUT}/runs.json`,
  read<PatternFacts>('line-patterns.json').map((pattern) => ({
    line: pattern.line,
    platforms: pattern.stations,
  }))
);
