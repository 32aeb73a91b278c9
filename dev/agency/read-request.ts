import type { IncomingMessage } from 'node:http';
import { unescape } from 'node:querystring';
import { URLSearchParams } from 'node:url';

import type { LoggedRequest } from './stand-in';
import type { Endpoint } from './wire';

const RAIL_PATH = /^\/StationPrediction\.svc\/json\/GetPrediction\/([^/]*)$/;
const PATHS = new Map<string, Endpoint>([
  ['/NextBusService.svc/json/jPredictions', 'busPredictions'],
  ['/Bus.svc/json/jStops', 'busStops'],
  ['/Incidents.svc/json/Incidents', 'railIncidents'],
  ['/Incidents.svc/json/BusIncidents', 'busIncidents'],
  ['/Incidents.svc/json/ElevatorIncidents', 'outages'],
  ['/Rail.svc/json/jStationEntrances', 'entrances'],
  ['/Rail.svc/json/jStations', 'stations'],
]);

export function readRequest(
  { method, url = '/' }: IncomingMessage,
  at: number
): LoggedRequest {
  const [path = ''] = url.split('?');
  const codes = RAIL_PATH.exec(path)?.[1];
  const endpoint = codes === undefined ? PATHS.get(path) : 'railPredictions';
  return {
    endpoint: method === 'GET' && endpoint ? endpoint : null,
    url,
    query: Object.fromEntries(new URLSearchParams(url.slice(path.length))),
    codes: codes ? unescape(codes).split(',') : [],
    at,
    status: null,
  };
}
