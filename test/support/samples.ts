import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { demoFeed } from '../../dev/agency/demo/feed';

export const LIVE = /Updated \d+s ago/;
export const WHITE_HOUSE = { latitude: 38.8977, longitude: -77.0365 };

/** The agency's recorded replies, which its terms keep out of the repository. */
export const RECORDINGS = process.env.WMATA_RECORDINGS ?? '';
export const hasRecordings = existsSync(RECORDINGS);
export const recording = (name) =>
  JSON.parse(readFileSync(join(RECORDINGS, `${name}.json`), 'utf8'));

const stop = (stopId, name, lat, lon, routes) => ({
  stopId,
  name,
  lat,
  lon,
  routes: routes.split(' '),
});
export const MADISON = stop(
  '1001141',
  'H St NW & Madison Pl NW',
  38.900131,
  -77.035377,
  'D10 D20 D72 D80 D94 F19'
);
export const H_AND_16 = stop(
  '1003702',
  'H St NW & 16 St NW',
  38.90013,
  -77.0359,
  'D72'
);
export const G_AND_14 = stop(
  '1001076',
  '14 St NW & G St NW',
  38.898372,
  -77.032019,
  'D50 F19'
);
export const RETIRED = stop(
  '1009999',
  'K St NW & 15 St NW',
  38.9025,
  -77.0345,
  'D20'
);

export const someStops = (count) =>
  demoFeed
    .busStops()
    .slice(0, count)
    .map(({ StopID, Name, Lat, Lon, Routes }) =>
      stop(StopID, Name, Lat, Lon, Routes.join(' '))
    );

export const TWENTY_STATIONS =
  'A01 A02 A03 A04 A05 B01 B02 B03 B06 C02 C03 C04 C05 D01 D02 D03 E02 E03 F04 K01'.split(
    ' '
  );

/** Storage entries for a rider who has used the app before. */
export function storedAs({
  stops,
  stations,
  choices,
  settings,
  raw = {},
} = {}) {
  const records = {
    'favourite-stops': stops,
    'favourite-stations': stations?.map((stationCode) => ({
      stationCode,
      addedAt: '2027-01-01T12:00:00.000Z',
    })),
    'stop-choices': choices,
    settings,
  };
  return Object.entries(records)
    .filter(([, value]) => value)
    .map(([name, value]) => [
      `curbclock.${name}`,
      JSON.stringify({ version: 1, value }),
    ])
    .concat(Object.entries(raw));
}

/** Replies in the agency's wire format. */
export const wire = {
  trains: (...rows) => ({
    json: {
      Trains: rows.map((row) => ({
        LocationCode: 'A03',
        Line: 'RD',
        Group: '1',
        Car: '8',
        DestinationName: 'Glenmont',
        ...row,
      })),
    },
  }),
  buses: (...rows) => ({
    json: {
      StopName: 'H St Nw+madison Pl Nw',
      Predictions: rows.map((row) => ({
        RouteID: 'D10',
        DirectionText: 'East to Southern Av',
        VehicleID: '6530',
        ...row,
      })),
    },
  }),
  stopsNorthOf: ({ latitude, longitude }, ...metres) => ({
    json: {
      Stops: metres.map((away) => ({
        StopID: String(2000000 + away),
        Name: `Main St+${away} St`,
        Lat: latitude + away / 111_195,
        Lon: longitude,
        Routes: ['D50'],
      })),
    },
  }),
  outages: (...rows) => ({
    json: {
      ElevatorIncidents: rows.map((row) => ({
        UnitName: `${row.StationCode}X01`,
        UnitType: 'ELEVATOR',
        LocationDescription: 'Between street and mezzanine',
        SymptomDescription: 'Minor Repair',
        DateOutOfServ: '2027-01-05T06:00:00',
        EstimatedReturnToService: null,
        ...row,
      })),
    },
  }),
  incidents: (envelope, ...rows) => ({
    json: {
      [envelope]: rows.map((row, index) => ({
        IncidentID: `incident-${index}`,
        IncidentType: 'Alert',
        Description:
          'Expect a longer wait than usual while crews finish their work.',
        DateUpdated: '2027-01-06T09:00:00',
        ...row,
      })),
    },
  }),
};

export const callsTo = (agency, endpoint) =>
  agency.requests.filter((request) => request.endpoint === endpoint);
