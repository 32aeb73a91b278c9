import type { ResultAsync } from 'neverthrow';

import type { Failure } from '@/core/failure';
import type { Point } from '@/core/location/geo';
import { MINUTE } from '@/core/time/units';

import type {
  BusStop,
  Entrance,
  Incident,
  Outage,
  Station,
  StopArrivals,
  TrainPrediction,
} from './models';

export const ALERT_INTERVAL_MS = MINUTE;

/** Calls for what is on screen go first. */
export interface Urgency {
  readonly onScreen: boolean;
}

type Rows<Row> = ResultAsync<readonly Row[], Failure>;

/** Everything that the app asks of the agency. Nothing here throws. */
export interface TransitApi {
  /** Fails as `gone` for an unknown or retired stop. */
  readonly busArrivals: (
    stopId: string,
    urgency: Urgency
  ) => ResultAsync<StopArrivals, Failure>;
  readonly allStops: (urgency: Urgency) => Rows<BusStop>;
  readonly stopsNear: (centre: Point, urgency: Urgency) => Rows<BusStop>;
  readonly busIncidents: (urgency: Urgency) => Rows<Incident>;
  /** The rows may cover more platforms than were asked for. */
  readonly trains: (
    platforms: readonly string[],
    urgency: Urgency
  ) => Rows<TrainPrediction>;
  readonly railIncidents: (urgency: Urgency) => Rows<Incident>;
  readonly outages: (urgency: Urgency) => Rows<Outage>;
  /** One row for each platform. */
  readonly stations: (urgency: Urgency) => Rows<Station>;
  readonly entrances: (urgency: Urgency) => Rows<Entrance>;
}
