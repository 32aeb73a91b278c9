import { type Corner, type Curve, roundCorners } from './curve';
import { heading, move, pairs, type Point, rightOf, turn } from './geometry';
import { type LineCode, type Run, type Station, stationOf } from './network';
import { bendsBetween, laneOf, placeOf } from './plan';
import { SIZE } from './style';

/** Where one line calls at a station. */
export interface Call {
  readonly station: Station;
  readonly line: LineCode;
  readonly at: Point;
  /** At either end of a run, the heading that leads off the track. */
  readonly outward: Point;
}

export interface Track {
  readonly line: LineCode;
  readonly curve: Curve;
  readonly calls: readonly Call[];
}

interface Waypoint {
  readonly at: Point;
  /** How far right of the centre line the track leaves this point. */
  readonly offset: number;
  readonly station?: Station;
}

const TOLERANCE = 1e-6;

function waypointsOf({ line, platforms }: Run): Waypoint[] {
  return platforms.flatMap((platform, index) => {
    const station = stationOf(platform);
    const offset = laneOf(line, platform) * SIZE.lane;
    const previous = platforms[index - 1];
    const bends = previous ? bendsBetween(previous, platform) : [];
    return [
      ...bends.map((at) => ({ at, offset })),
      { at: placeOf(station).at, offset, station },
    ];
  });
}

function octilinearHeading([from, to]: [Waypoint, Waypoint]): Point {
  const way = heading(from.at, to.at);
  const eighths = turn([1, 0], way) / (Math.PI / 4);
  if (Math.abs(eighths - Math.round(eighths)) > TOLERANCE) {
    throw new Error(`The leg from ${from.at} to ${to.at} is off the 45° grid`);
  }
  return way;
}

/** Meets two offset legs, with a radius that keeps parallel bends concentric. */
function cornerAt(
  { at, offset }: Waypoint,
  entryOffset: number,
  entry: Point,
  exit: Point
): Corner {
  const angle = turn(entry, exit);
  const beside = move(at, rightOf(entry), entryOffset);
  if (Math.abs(angle) < TOLERANCE) return { at: beside, radius: 0 };

  const overrun = (entryOffset * Math.cos(angle) - offset) / Math.sin(angle);
  return {
    at: move(beside, entry, overrun),
    radius: SIZE.bendRadius - Math.sign(angle) * entryOffset,
  };
}

export function layTrack(run: Run): Track {
  const { line } = run;
  const waypoints = waypointsOf(run);
  const headings = pairs(waypoints).map(octilinearHeading);
  const corners: Corner[] = [];
  const calls: Call[] = [];

  for (const [index, waypoint] of waypoints.entries()) {
    const entry = headings[index - 1] ?? headings[index];
    if (!entry) throw new Error(`A run of ${line} has only one station`);
    const { offset } = waypoints[index - 1] ?? waypoint;
    const corner = cornerAt(waypoint, offset, entry, headings[index] ?? entry);
    corners.push(corner);
    if (waypoint.station) {
      const outward: Point = index === 0 ? [-entry[0], -entry[1]] : entry;
      calls.push({ station: waypoint.station, line, at: corner.at, outward });
    }
  }
  return { line, curve: roundCorners(corners), calls };
}
