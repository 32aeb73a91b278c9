import { type BusBoard, busBoard, type BusRow, type StopRow } from '../wire';
import runs from './bus-runs.json';
import stops from './bus-stops.json';
import { chance, type Service, soonestFirst, tripsDue } from './timetable';

const BUSES_PER_RUN = 20;

export const STOPS: readonly StopRow[] = stops.map((stop) => ({
  StopID: stop.id,
  Name: stop.name,
  Lon: stop.lon,
  Lat: stop.lat,
  Routes: stop.routes,
}));

const RUNS = runs.map((run, index) => {
  const id = `${run.route}/${run.direction}`;
  const headway = run.headwayMinutes * 60;
  const service: Service = {
    id,
    headway,
    phase: chance(id) * headway,
    drift: headway * 0.15,
    dwell: 15,
    horizon: 45 * 60,
  };
  return { ...run, service, firstBus: 4400 + index * 53 };
});

function busesDue(stopId: string, now: number): BusRow[] {
  return RUNS.flatMap((run) =>
    run.calls
      .filter(({ stop }) => stop === stopId)
      .flatMap(({ seconds }) => tripsDue(run.service, seconds, now))
      .map((due) => ({ ...due, run }))
  )
    .sort(soonestFirst)
    .map(({ run, trip, secondsAway }) => ({
      RouteID: run.route,
      DirectionText: run.headsign,
      DirectionNum: run.direction,
      Minutes: Math.max(0, Math.floor(secondsAway / 60)),
      VehicleID: String(run.firstBus + (trip % BUSES_PER_RUN)),
      TripID: String(run.firstBus * 10_000 + (trip % 10_000)),
    }));
}

export function busPredictions(
  stopId: string,
  now: number
): BusBoard | undefined {
  const stop = STOPS.find(({ StopID }) => StopID === stopId);
  return stop && busBoard(stop, busesDue(stopId, now));
}
