import fc from 'fast-check';

import * as models from '../../domain/models';
import {
  readBusIncidents,
  readOutages,
  readRailIncidents,
} from './alert-replies';
import { readArrivals, readStops } from './bus-replies';
import { readEntrances, readStations, readTrains } from './rail-replies';

const PLACE = { Name: 'A ST+B ST', Lat: 38.9, Lon: -77 };
const WHEN = '2027-01-07T09:00:00';
const INCIDENT = {
  IncidentID: '1',
  IncidentType: 'Delay',
  Description: 'Late.',
  DateUpdated: WHEN,
};
const STOP = { ...PLACE, StopID: '1', Routes: ['D34*2'] };
const TRAIN = {
  LocationCode: 'A01',
  Line: 'RD',
  Group: '1',
  DestinationCode: 'B11',
  DestinationName: 'Glenmont',
  Car: '8',
  Min: '3',
};

describe.each([
  ['Stops', readStops, models.busStop, STOP],
  [
    'Predictions',
    (json) =>
      readArrivals(json).map(({ predictions }) =>
        predictions.map((bus) => ({ stopName: '', predictions: [bus] }))
      ),
    models.stopArrivals,
    { RouteID: 'D10', DirectionText: 'East to X', Minutes: 2, VehicleID: '1' },
  ],
  ['Trains', readTrains, models.trainPrediction, TRAIN],
  [
    'Stations',
    readStations,
    models.station,
    { ...PLACE, Code: 'A01', StationTogether1: 'C01', LineCode1: 'RD' },
  ],
  [
    'Entrances',
    readEntrances,
    models.entrance,
    { ...PLACE, Description: 'Door.', StationCode1: 'A01', StationCode2: '' },
  ],
  [
    'Incidents',
    readRailIncidents,
    models.incident,
    { ...INCIDENT, LinesAffected: 'RD;' },
  ],
  [
    'BusIncidents',
    readBusIncidents,
    models.incident,
    { ...INCIDENT, RoutesAffected: ['D10'] },
  ],
  [
    'ElevatorIncidents',
    readOutages,
    models.outage,
    {
      StationCode: 'A01',
      UnitType: 'ELEVATOR',
      UnitName: 'X',
      DateOutOfServ: WHEN,
      EstimatedReturnToService: WHEN,
    },
  ],
])('%s', (envelope, read, model, good) => {
  test('any other JSON is a failure', () => {
    fc.assert(
      fc.property(fc.jsonValue(), (json) => {
        expect(read(json).error).toEqual({ kind: 'badReply' });
      })
    );
  });

  test('mangled rows spare a good one, and yield only what can be stored', () => {
    const junk = fc.oneof(
      fc.jsonValue(),
      fc.string(),
      fc.constantFrom('constructor', '__proto__', '0', -1, 1e21)
    );
    const mangled = fc
      .dictionary(fc.constantFrom(...Object.keys(good)), junk, { maxKeys: 2 })
      .map((fields) => ({ ...good, ...fields }));
    const [alone] = read({ [envelope]: [good] }).value;
    fc.assert(
      fc.property(fc.array(fc.oneof(mangled, junk)), (rows) => {
        const { value } = read({ [envelope]: [good, ...rows] });
        expect(value).toContainEqual(alone);
        expect(value.map((row) => model.parse(row))).toEqual(value);
      })
    );
  });
});

test.each([
  ['ARR', 'arriving', 0],
  ['BRD', 'boarding', 0],
  ['12', 'minutes', 12],
  ...['', '---', 'DLY', '-1', null].map((sent) => [sent, 'unknown', null]),
])('a train’s Min of %j is %s', (Min, status, minutes) => {
  expect(readTrains({ Trains: [{ ...TRAIN, Min }] }).value[0]).toMatchObject({
    status,
    minutes,
  });
});

test('stops with no ID are dropped, and variants reduce to their route', () => {
  const Stops = ['0', null, '7'].map((StopID) => ({
    ...STOP,
    StopID,
    Routes: ['D34*2', 'D34', '10Av1', 'Z6/'],
  }));
  expect(readStops({ Stops }).value).toMatchObject([
    { stopId: '7', routes: ['10A', 'D34', 'Z6'] },
  ]);
});
