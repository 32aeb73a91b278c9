import * as z from 'zod/mini';

import type { BusPrediction, BusStop, StopArrivals } from '../../domain/models';
import { recasePlaceName, tidyPlaceName } from './place-names';
import { needed, position, type Reader, rowsReader, spare } from './wire';

const MINUTES_A_DAY = 1440;

/** `D34*2`, `10Av1` and `Z6/` are variants of D34, 10A and Z6. */
const baseRoute = (variant: string): string =>
  /^[A-Z0-9]+/.exec(variant)?.[0] ?? variant;

export const routeList = z.catch(z.array(spare), []);

export function baseRoutes(variants: readonly string[]): string[] {
  return [...new Set(variants.filter(Boolean).map(baseRoute))].sort();
}

export const readStops = rowsReader(
  'Stops',
  z.object({
    StopID: needed.check(z.regex(/[^0]/)),
    Name: needed,
    ...position,
    Routes: routeList,
  }),
  (row): BusStop => ({
    stopId: row.StopID,
    name: tidyPlaceName(row.Name),
    lat: row.Lat,
    lon: row.Lon,
    routes: baseRoutes(row.Routes),
  })
);

const readPredictions = rowsReader(
  'Predictions',
  z.object({
    RouteID: needed,
    DirectionText: spare,
    Minutes: z.int().check(z.gte(0), z.lte(MINUTES_A_DAY)),
    VehicleID: spare,
  }),
  (row): BusPrediction => ({
    routeId: baseRoute(row.RouteID),
    directionText: tidyPlaceName(row.DirectionText),
    minutes: row.Minutes,
    vehicleId: row.VehicleID,
  })
);

const named = z.object({ StopName: spare });

export const readArrivals: Reader<StopArrivals> = (json) =>
  readPredictions(json).map((predictions) => ({
    stopName: recasePlaceName(named.parse(json).StopName),
    predictions: [...predictions].sort((a, b) => a.minutes - b.minutes),
  }));
