import * as z from 'zod/mini';

import type { Entrance, Station, TrainPrediction } from '../../domain/models';
import { squash } from '../../domain/name-search';
import { tidyEntranceName } from './place-names';
import { needed, position, rowsReader, spare } from './wire';

/** Platform-sign spellings that come with no destination code, squashed. */
const SIGN_SPELLINGS = new Map(
  Object.entries({
    A08: 'frndshphts friendshiphgts',
    A11: 'grosvenor',
    A13: 'twinbrk',
    A15: 'shadygrv shadygr',
    B08: 'silvrsprg',
    C08: 'pentcity',
    C10: 'natlairport',
    C15: 'hntingtn hntngton',
    D13: 'newcrlton ncarrollton',
    E01: 'mtvernsq',
    E10: 'grnbelt',
    F11: 'branchav brnchav',
    G05: 'largo',
    J03: 'franconia frnconia',
    N06: 'wiehlerest',
  }).flatMap(([code, forms]) =>
    forms.split(' ').map((form) => [form, code] as const)
  )
);

const SERVICES = new Map<string, TrainPrediction['service']>([
  ['lasttrain', 'last'],
  ['nopassenger', 'noPassengers'],
  ['ssenger', 'noPassengers'],
]);

function readMinutes(
  sent: string
): Pick<TrainPrediction, 'status' | 'minutes'> {
  if (sent === 'BRD') return { status: 'boarding', minutes: 0 };
  if (sent === 'ARR') return { status: 'arriving', minutes: 0 };
  return /^\d{1,3}$/.test(sent)
    ? { status: 'minutes', minutes: Number(sent) }
    : { status: 'unknown', minutes: null };
}

export const readTrains = rowsReader(
  'Trains',
  z.object({
    LocationCode: needed,
    Line: spare,
    Group: spare,
    Destination: spare,
    DestinationCode: spare,
    DestinationName: spare,
    Car: spare,
    Min: spare,
  }),
  (row): TrainPrediction => {
    const destinationName = row.DestinationName || row.Destination;
    const sign = squash(destinationName);
    return {
      stationCode: row.LocationCode,
      line: row.Line,
      group: row.Group,
      service:
        row.Line === 'No' ? 'noPassengers' : (SERVICES.get(sign) ?? 'regular'),
      destinationCode:
        row.DestinationCode || (SIGN_SPELLINGS.get(sign) ?? null),
      destinationName,
      cars: /^[1-9]\d?$/.test(row.Car) ? row.Car : null,
      ...readMinutes(row.Min.toUpperCase()),
    };
  }
);

export const readStations = rowsReader(
  'Stations',
  z.object({
    Code: needed.check(z.regex(/^[A-Z]\d\d$/)),
    Name: needed,
    StationTogether1: spare,
    LineCode1: spare,
    LineCode2: spare,
    LineCode3: spare,
    LineCode4: spare,
    ...position,
  }),
  (row): Station => ({
    code: row.Code,
    together: row.StationTogether1 || null,
    name: row.Name,
    shortName: row.Name,
    lineCodes: [
      row.LineCode1,
      row.LineCode2,
      row.LineCode3,
      row.LineCode4,
    ].filter(Boolean),
    lat: row.Lat,
    lon: row.Lon,
  })
);

export const readEntrances = rowsReader(
  'Entrances',
  z.object({
    Name: needed,
    Description: spare,
    StationCode1: needed,
    StationCode2: spare,
    ...position,
  }),
  (row, index): Entrance => ({
    id: `${row.StationCode1}-${index}`,
    name: tidyEntranceName(row.Name),
    description: row.Description.replace(/\s+/g, ' '),
    corner: null,
    stationCodes: [row.StationCode1, row.StationCode2].filter(Boolean),
    // Elsewhere in a description the word can mean one inside the station.
    isElevator:
      /elevator/i.test(row.Name) || /^elevator entrance/i.test(row.Description),
    lat: row.Lat,
    lon: row.Lon,
  })
);
