import type { Point } from './geo';

/** The named fields, among others that the stand-in only passes on. */
type Row<Fields = unknown> = Readonly<Fields & Record<string, unknown>>;

export type TrainRow = Row<{ LocationCode: string }>;
export type BusRow = Row;
export type RailIncidentRow = Row;
export type BusIncidentRow = Row<{ RoutesAffected: readonly string[] }>;
export type OutageRow = Row<{ StationCode: string }>;
export type EntranceRow = Row<Point>;
export type StationRow = Row<Point & { Code: string; Name: string }>;
export interface StopRow extends Point {
  readonly StopID: string;
  readonly Name: string;
  readonly Routes: readonly string[];
}
export interface BusBoard {
  readonly StopName: string;
  readonly Predictions: readonly BusRow[];
}

/** Everything that the agency knows at one moment, before any filter. */
export interface Feed {
  railPredictions(now: number): readonly TrainRow[];
  /** Undefined for a stop that does not exist. */
  busPredictions(stopId: string, now: number): BusBoard | undefined;
  busStops(): readonly StopRow[];
  railIncidents(now: number): readonly RailIncidentRow[];
  busIncidents(now: number): readonly BusIncidentRow[];
  outages(now: number): readonly OutageRow[];
  entrances(): readonly EntranceRow[];
  stations(): readonly StationRow[];
}

export type Endpoint = keyof Feed;

/** The field of each reply that holds its rows. */
export const ENVELOPES: Readonly<Record<Endpoint, string>> = {
  railPredictions: 'Trains',
  busPredictions: 'Predictions',
  busStops: 'Stops',
  railIncidents: 'Incidents',
  busIncidents: 'BusIncidents',
  outages: 'ElevatorIncidents',
  entrances: 'Entrances',
  stations: 'Stations',
};

/** Cases the stop's name as badly as the agency does: `H St Nw+madison Pl Nw`. */
export function busBoard(stop: StopRow, buses: readonly BusRow[]): BusBoard {
  return {
    StopName: stop.Name.toLowerCase().replace(/(^| )[a-z]/g, (initial) =>
      initial.toUpperCase()
    ),
    Predictions: buses,
  };
}
