import { err } from 'neverthrow';

import type { Failure } from '@/core/failure';
import type { PacedClient } from '@/core/http/paced-client';

import { newestFirst } from '../../domain/incidents';
import { HALF_MILE_M } from '../../domain/service-area';
import type { TransitApi } from '../../domain/transit-api';
import {
  readBusIncidents,
  readOutages,
  readRailIncidents,
} from './alert-replies';
import { readArrivals, readStops } from './bus-replies';
import { readEntrances, readStations, readTrains } from './rail-replies';

const TRAINS = '/StationPrediction.svc/json/GetPrediction';
const ARRIVALS = '/NextBusService.svc/json/jPredictions';
const STOPS = '/Bus.svc/json/jStops';
const INCIDENTS = '/Incidents.svc/json';
const RAIL = '/Rail.svc/json';

function asRetiredStop(failure: Failure): Failure {
  const isRetired =
    failure.kind === 'badRequest' &&
    /stop id not specified, invalid/i.test(failure.body);
  return isRetired ? { kind: 'gone' } : failure;
}

export function createWmataApi({ get }: PacedClient): TransitApi {
  /** Lists of codes that drew a 400, so that none is tried a second time. */
  const rejectedCodes = new Set<string>();

  return {
    busArrivals: (StopID, urgency) =>
      get(
        `${ARRIVALS}?${new URLSearchParams({ StopID })}`,
        readArrivals,
        urgency
      ).mapErr(asRetiredStop),
    allStops: (urgency) => get(STOPS, readStops, urgency),
    stopsNear: ({ lat, lon }, urgency) =>
      get(
        `${STOPS}?Lat=${lat}&Lon=${lon}&Radius=${HALF_MILE_M}`,
        readStops,
        urgency
      ),
    busIncidents: (urgency) =>
      get(`${INCIDENTS}/BusIncidents`, readBusIncidents, urgency).map(
        newestFirst
      ),
    railIncidents: (urgency) =>
      get(`${INCIDENTS}/Incidents`, readRailIncidents, urgency).map(
        newestFirst
      ),
    outages: (urgency) =>
      get(`${INCIDENTS}/ElevatorIncidents`, readOutages, urgency),
    stations: (urgency) => get(`${RAIL}/jStations`, readStations, urgency),
    entrances: (urgency) =>
      get(`${RAIL}/jStationEntrances`, readEntrances, urgency),

    trains(platforms, urgency) {
      const codes = [...platforms].sort().join(',');
      const all = (): ReturnType<TransitApi['trains']> =>
        get(`${TRAINS}/All`, readTrains, urgency);
      if (rejectedCodes.has(codes)) return all();
      return get(`${TRAINS}/${codes}`, readTrains, urgency).orElse(
        (failure) => {
          if (failure.kind !== 'badRequest') return err(failure);
          rejectedCodes.add(codes);
          return all();
        }
      );
    },
  };
}
