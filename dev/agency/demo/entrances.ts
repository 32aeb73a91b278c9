import entrances from '../../../src/transit/data/bundled/entrances.json';
import type { EntranceRow } from '../wire';
import { platform } from './stations';

type Facts = (typeof entrances)[number];

const SIDE = /\((NORTH|SOUTH|EAST|WEST)\)$/;

function nameOf({ name, isElevator }: Facts): string {
  const capitals = name.toUpperCase();
  if (!isElevator || capitals.includes('ELEVATOR')) return capitals;
  return SIDE.test(capitals)
    ? capitals.replace(SIDE, '($1 ELEVATOR)')
    : `${capitals} (ELEVATOR)`;
}

function descriptionOf({ station, corner, isElevator }: Facts): string {
  const kind = isElevator ? 'Elevator entrance' : 'Entrance';
  return corner === null
    ? `${kind} to ${platform(station).Name}.`
    : `${kind} on the ${corner} corner.`;
}

export const ENTRANCES: readonly EntranceRow[] = entrances.map(
  (facts, index) => ({
    ID: String(index + 1),
    Name: nameOf(facts),
    StationCode1: facts.station,
    StationCode2: platform(facts.station).StationTogether1,
    Description: descriptionOf(facts),
    Lat: facts.lat,
    Lon: facts.lon,
  })
);
